import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { JobStatus } from '@/components/ui/JobStatus';
import { FactRow, OptionRow } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Unloaded } from '@/components/ui/Unloaded';
import { goBack, openRecovery } from '@/hooks/routes';
import { describeExported, useExport } from '@/hooks/useExport';
import { useLastBackupLine } from '@/hooks/useLastBackupLine';
import { useAppSelector } from '@/hooks/useStore';
import { listCounts } from '@/redux/model/records/counts';
import { isFiltering, NO_FILTER } from '@/redux/model/records/historyFilter';
import { countOf } from '@/redux/model/values/countOf';
import { useCountsQuery } from '@/redux/transfer/export/exportApi';
import { FilterOption } from './FilterOption';
import { RadioCard } from './RadioCard';

/** @import { Exported } from '@/redux/transfer/export/exportThunks' */

const formats = () =>
  /** @type {const} */ ([
    { value: 'backup', title: t`JSON backup`, detail: t`The whole log, for safekeeping` },
    { value: 'csv', title: t`CSV`, detail: t`A row for each shot, for a spreadsheet` },
    { value: 'text', title: t`Text`, detail: t`Shots as plain text, to read or send` },
    { value: 'report', title: t`Report`, detail: t`Totals and each day’s settings, to print or share` },
  ]);

export default function ExportScreen() {
  const filter = useAppSelector((state) => state.filter);
  const query = useCountsQuery();
  const lastBackup = useLastBackupLine();
  const params = useLocalSearchParams();
  const asked = formats().find(({ value }) => value === params.format)?.value;
  const [format, setFormat] = useState(asked ?? 'backup');
  const [wantsFilter, setWantsFilter] = useState(Boolean(asked));
  const [exported, setExported] = useState(/** @type {Exported} */ (null));
  const { job, exportFile, question } = useExport(setExported);
  const counts = query.data;

  if (!counts || query.error) {
    return (
      <Screen onBack={goBack} title={t`Export`}>
        <Unloaded query={query} onOpenRecovery={openRecovery} />
      </Screen>
    );
  }

  const usesFilter = wantsFilter && isFiltering(filter);
  function start() {
    setExported(null);
    exportFile({ format, filter: usesFilter ? filter : NO_FILTER });
  }

  const footer = (
    <>
      <JobStatus
        progress={job.progress}
        error={job.error && t`The file was not exported. ${{ cause: job.error }}`}
        result={exported && describeExported(exported)}
      />
      <Button kind="main" icon="tray-arrow-up" label={t`Export file`} busy={job.isBusy} onPress={start} />
      {question}
    </>
  );

  return (
    <Screen onBack={goBack} title={t`Export`} footer={footer}>
      <RadioCard title={t`Format`}>
        {formats().map(({ value, ...titles }) => (
          <OptionRow
            key={value}
            {...titles}
            checked={value === format}
            onPress={() => {
              setFormat(value);
              setExported(null);
            }}
          />
        ))}
      </RadioCard>
      {format === 'backup' ? (
        <Section title={t`In the file`}>
          <Card>
            {listCounts(counts).map(([label, value]) => (
              <FactRow key={label} label={label} value={value} />
            ))}
            <Footnote
              text={t`A backup always contains everything, including your settings. Your log is not part of the system’s cloud backup, so use this file to move it to a new phone.`}
              style={{ padding: 14 }}
            />
          </Card>
          <Footnote text={lastBackup} />
        </Section>
      ) : (
        <>
          <RadioCard title={t`In the file`}>
            <OptionRow
              title={t`Everything`}
              detail={countOf(counts.shots, 'shots')}
              checked={!usesFilter}
              onPress={() => setWantsFilter(false)}
            />
            {isFiltering(filter) && (
              <FilterOption filter={filter} checked={usesFilter} onPress={() => setWantsFilter(true)} />
            )}
          </RadioCard>
          <Footnote text={!isFiltering(filter) && t`To export only some shots, set a filter in History first.`} />
        </>
      )}
    </Screen>
  );
}
