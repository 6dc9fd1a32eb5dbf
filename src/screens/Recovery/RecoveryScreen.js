import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { GUTTER } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { JobStatus } from '@/components/ui/JobStatus';
import { List, ListCell } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { LinkRow } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/hooks/routes';
import { useDataJob } from '@/hooks/useDataJob';
import { useDisplay } from '@/hooks/useDisplay';
import { useLoadedPages } from '@/hooks/useLoadedPages';
import { useAppDispatch } from '@/hooks/useStore';
import { toastShown } from '@/redux/app/toastSlice';
import { formatInstant } from '@/redux/model/display/dateText';
import { describeError } from '@/redux/model/problems/errors';
import { joinFacts } from '@/redux/model/values/text';
import { isDay } from '@/redux/model/values/time';
import { useLogFaultQuery, useQuarantineCountQuery, useQuarantineInfiniteQuery } from '@/redux/transfer/recoveryApi';
import { EarlierLogs } from './EarlierLogs';
import { LogFault } from './LogFault';
import { QuarantineHeader } from './QuarantineHeader';
import { reasonOf, titleOf } from './quarantineText';
import { RecentChanges } from './RecentChanges';
import { RecoveryReport } from './RecoveryReport';
import { AutomaticCopies, Snapshots } from './Snapshots';

/** @import { Findings } from '@/redux/transfer/recovery/faultThunks' */

/** @param {{ item: import('@/redux/transfer/quarantine/listSql').ListedItem, index: number }} props */
function ItemRow({ item, index }) {
  const display = useDisplay();
  const { name, pulledAt } = item;
  const isDated = typeof pulledAt === 'string' && isDay(pulledAt.slice(0, 10)) && !Number.isNaN(Date.parse(pulledAt));
  return (
    <ListCell isFirst={index === 0}>
      <LinkRow
        title={joinFacts(titleOf(item), name, isDated && formatInstant(pulledAt, display))}
        detail={`${reasonOf(item)}\n${t`From ${{ file: item.sourceFile }}`}`}
        onPress={() => router.navigate(`/quarantine/${item.id}`)}
      />
    </ListCell>
  );
}

export function RecoveryScreen() {
  const dispatch = useAppDispatch();
  const job = useDataJob();
  const { data: fault, isFetching, refetch } = useLogFaultQuery();
  const [findings, setFindings] = useState(/** @type {Findings | null} */ (null));
  const count = useQuarantineCountQuery().data;
  const quarantine = useQuarantineInfiniteQuery();
  const { rows: items, loadMore } = useLoadedPages(quarantine);

  const takeSnapshot = () =>
    job.run(async (jobs, onProgress) => {
      await dispatch(jobs.takeManualSnapshot(onProgress));
      dispatch(toastShown(t`Snapshot taken`));
    });

  const restoring = { job, canRestore: !fault || fault.isUnreadable };
  const header = (
    <View style={{ gap: GUTTER, paddingTop: 2, paddingBottom: 8 }}>
      {fault && (
        <LogFault fault={fault} job={job} retry={{ busy: isFetching, onPress: refetch }} onRecovered={setFindings} />
      )}
      {findings && !fault && <RecoveryReport findings={findings} />}
      <RecentChanges />
      <AutomaticCopies {...restoring} />
      <Snapshots {...restoring} />
      <EarlierLogs job={job} canMerge={!fault} />
      {count !== undefined && <QuarantineHeader count={count} job={job} />}
      {fault === null && quarantine.error && <Notice isError text={describeError(quarantine.error)} />}
    </View>
  );
  const footer = (
    <>
      <JobStatus progress={job.progress} error={job.error} />
      <Button kind="main" label={t`Take snapshot`} disabled={job.isBusy || Boolean(fault)} onPress={takeSnapshot} />
    </>
  );

  return (
    <Screen onBack={goBack} title={t`Recovery`} scrolls={false} footer={footer}>
      <List
        data={items ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => <ItemRow item={item} index={index} />}
        ListHeaderComponent={header}
        onEndReached={loadMore}
      />
    </Screen>
  );
}
