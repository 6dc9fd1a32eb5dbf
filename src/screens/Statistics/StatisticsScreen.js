import { plural, t } from '@lingui/core/macro';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { Panes } from '@/components/ui/Panes';
import { Screen } from '@/components/ui/Screen';
import { Unloaded } from '@/components/ui/Unloaded';
import { goBack, openExport, openRecovery } from '@/hooks/routes';
import { useOpenShots } from '@/hooks/useOpenShots';
import { useAppSelector } from '@/hooks/useStore';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useStatisticsQuery } from '@/redux/history/statisticsApi';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { listFilter } from '@/redux/model/display/filterText';
import { RATING_VALUES } from '@/redux/model/records/fields';
import { isFiltering } from '@/redux/model/records/historyFilter';
import { joinFacts } from '@/redux/model/values/text';
import { Bars } from './Bars';
import { ShotsOverTime } from './ShotsOverTime';
import { Tables } from './Tables';
import { TagMeans } from './TagMeans';
import { Totals } from './Totals';

/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */

export default function StatisticsScreen() {
  const listShots = useOpenShots();
  const filter = useAppSelector((state) => state.filter);
  const library = useLibraryQuery().data;
  const query = useStatisticsQuery(filter, useWhileFocused());
  const statistics = query.error ? undefined : query.data;

  /** @param {Partial<HistoryFilter>} narrower */
  const openShots = (narrower) => listShots({ ...filter, ...narrower });

  function content() {
    if (!statistics)
      return query.error ? <Unloaded query={query} onOpenRecovery={openRecovery} /> : <Footnote text={t`Counting…`} />;
    if (statistics.count === 0)
      return <EmptyState icon="chart-line" title={isFiltering(filter) ? t`No shots match filters` : t`No shots yet`} />;
    return (
      <Panes>
        <>
          <Totals statistics={statistics} title={joinFacts(...listFilter(filter, library)) || t`All shots`} />
          <ShotsOverTime days={statistics.days} filter={filter} onOpen={openShots} />
          <Section title={t`Overall ratings`}>
            <Bars
              label={t`Shots by overall rating`}
              bars={RATING_VALUES.map((rating, index) => ({
                lines: [`${rating}`],
                name: t`Rated ${rating}`,
                count: statistics.ratings[index],
                onPress: () => openShots({ minRating: rating, maxRating: rating }),
              }))}
            />
            {statistics.unrated > 0 && (
              <Button
                kind="plain"
                label={plural({ count: statistics.unrated }, { one: '# unrated shot', other: '# unrated shots' })}
                onPress={() => openShots({ unrated: true })}
              />
            )}
          </Section>
        </>
        <>
          <Tables tables={statistics.tables} onOpen={openShots} />
          <TagMeans comparisons={statistics.byTag} filter={filter} onOpen={openShots} />
        </>
      </Panes>
    );
  }

  return (
    <Screen
      widens
      title={t`Statistics`}
      onBack={goBack}
      footer={
        Boolean(statistics?.count) && (
          <Button kind="main" icon="tray-arrow-up" label={t`Export a report`} onPress={() => openExport('report')} />
        )
      }
    >
      {content()}
    </Screen>
  );
}
