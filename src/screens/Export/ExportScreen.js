import { useEffect, useState } from 'react';

import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { JobStatus } from '../../components/JobStatus';
import { FactRow, OptionRow } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Unloaded } from '../../components/Unloaded';
import { useDataJob } from '../../hooks/useDataJob';
import { useLastBackupLine } from '../../hooks/useLastBackupLine';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { exportBackup, exportShots, preloadDataJobs } from '../../redux/dataJobs';
import { useCountsQuery } from '../../redux/exports/exportsApi';
import { listCounts } from '../../redux/model/counts';
import { isFiltering, NO_FILTER } from '../../redux/model/historyFilter';
import { countOf } from '../../redux/model/text';
import { FilterOption } from './FilterOption';
import { RadioCard } from './RadioCard';

/** @import { Exported } from '../../redux/exports/exportThunks' */

const FORMATS = /** @type {const} */ ([
  { value: 'backup', title: 'JSON backup', detail: 'The whole log, for safe keeping' },
  { value: 'csv', title: 'CSV', detail: 'A row for each shot, for a spreadsheet' },
  { value: 'text', title: 'Text', detail: 'Shots in plain words, to read or send' },
]);

const PAST_LIMITS = 'This backup is larger than Import accepts. Snapshots in Recovery have no such limit.';

export default function ExportScreen() {
  const dispatch = useAppDispatch();
  const filter = useAppSelector((state) => state.filter);
  const query = useCountsQuery();
  const lastBackup = useLastBackupLine();
  const job = useDataJob();
  const [format, setFormat] = useState(/** @type {typeof FORMATS[number]['value']} */ ('backup'));
  const [wantsFilter, setWantsFilter] = useState(false);
  const [exported, setExported] = useState(/** @type {Exported} */ (null));
  const counts = query.data;
  useEffect(preloadDataJobs, []);

  if (!counts || query.error) {
    return (
      <Screen title="Export">
        <Unloaded query={query} />
      </Screen>
    );
  }

  const usesFilter = wantsFilter && isFiltering(filter);
  const exportFile = () =>
    job.run(async (onProgress) => {
      setExported(null);
      const shots = usesFilter ? filter : NO_FILTER;
      setExported(
        await dispatch(format === 'backup' ? exportBackup(onProgress) : exportShots(format, shots, onProgress)),
      );
    });

  const footer = (
    <>
      <JobStatus
        progress={job.progress}
        error={exported?.isPastLimits ? PAST_LIMITS : job.error && `The file was not exported. ${job.error}`}
        result={exported && `Exported ${countOf(exported.shots, 'shot')} to ${exported.name}`}
      />
      <Button kind="main" icon="tray-arrow-up" label="Export file" busy={job.isBusy} onPress={exportFile} />
    </>
  );

  return (
    <Screen title="Export" footer={footer}>
      <RadioCard title="Format">
        {FORMATS.map(({ value, ...titles }) => (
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
        <Section title="In the file">
          <Card>
            {listCounts(counts).map(([label, value]) => (
              <FactRow key={label} label={label} value={value} />
            ))}
            <Text variant="small" tone="muted" style={{ padding: 14 }}>
              A backup always holds everything, with your settings. Your log is kept out of the system’s cloud backup,
              so this file is the way to a new phone.
            </Text>
          </Card>
          <Footnote text={lastBackup} />
        </Section>
      ) : (
        <>
          <RadioCard title="In the file">
            <OptionRow
              title="Everything"
              detail={countOf(counts.shots, 'shot')}
              checked={!usesFilter}
              onPress={() => setWantsFilter(false)}
            />
            {isFiltering(filter) && (
              <FilterOption filter={filter} checked={usesFilter} onPress={() => setWantsFilter(true)} />
            )}
          </RadioCard>
          <Footnote text={!isFiltering(filter) && 'To export only some shots, set a filter in History first.'} />
        </>
      )}
    </Screen>
  );
}
