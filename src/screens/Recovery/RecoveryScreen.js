import { router } from 'expo-router';

import { View } from 'react-native';

import { Button } from '../../components/Button';
import { List, ListCell } from '../../components/List';
import { JobStatus } from '../../components/JobStatus';
import { Notice } from '../../components/Notice';
import { LinkRow } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { GUTTER } from '../../components/theme';
import { useDataJob } from '../../hooks/useDataJob';
import { useDisplay } from '../../hooks/useDisplay';
import { useLoadedPages } from '../../hooks/useLoadedPages';
import { useAppDispatch } from '../../hooks/useStore';
import { takeManualSnapshot } from '../../redux/dataJobs';
import { formatInstant } from '../../redux/model/dateText';
import { describeError } from '../../redux/model/errors';
import { joinFacts } from '../../redux/model/text';
import { isDay } from '../../redux/model/time';
import {
  useLogFaultQuery,
  useQuarantineCountQuery,
  useQuarantineInfiniteQuery,
} from '../../redux/recovery/recoveryApi';
import { toastShown } from '../../redux/toast/toastSlice';
import { LogFault } from './LogFault';
import { QuarantineHeader } from './QuarantineHeader';
import { titleOf } from './quarantineText';
import { Snapshots } from './Snapshots';

/** @param {{ item: import('../../redux/recovery/recoverySql').ListedItem, index: number }} props */
function ItemRow({ item, index }) {
  const display = useDisplay();
  const { name, pulledAt } = item;
  const isDated = typeof pulledAt === 'string' && isDay(pulledAt.slice(0, 10)) && !Number.isNaN(Date.parse(pulledAt));
  return (
    <ListCell isFirst={index === 0}>
      <LinkRow
        title={joinFacts(titleOf(item), name, isDated && formatInstant(pulledAt, display))}
        detail={`${item.reason}\nFrom ${item.sourceFile}`}
        onPress={() => router.navigate(`/quarantine/${item.id}`)}
      />
    </ListCell>
  );
}

export function RecoveryScreen() {
  const dispatch = useAppDispatch();
  const job = useDataJob();
  const fault = useLogFaultQuery().data;
  const count = useQuarantineCountQuery().data;
  const quarantine = useQuarantineInfiniteQuery();
  const { rows: items, loadMore } = useLoadedPages(quarantine);

  const takeSnapshot = () =>
    job.run(async (onProgress) => {
      await dispatch(takeManualSnapshot(onProgress));
      dispatch(toastShown('Snapshot taken'));
    });

  const header = (
    <View style={{ gap: GUTTER, paddingTop: 2, paddingBottom: 8 }}>
      {fault && <LogFault fault={fault} job={job} />}
      <Snapshots job={job} canRestore={!fault || fault.isUnreadable} isUnreadable={Boolean(fault?.isUnreadable)} />
      {count !== undefined && <QuarantineHeader count={count} job={job} />}
      {fault === null && quarantine.error && <Notice isError text={describeError(quarantine.error)} />}
    </View>
  );
  const footer = (
    <>
      <JobStatus progress={job.progress} error={job.error} />
      <Button
        kind="main"

        label="Take snapshot"
        disabled={job.isBusy || Boolean(fault)}
        onPress={takeSnapshot}
      />
    </>
  );

  return (
    <Screen title="Recovery" scrolls={false} footer={footer}>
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
