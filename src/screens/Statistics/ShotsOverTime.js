import { t } from '@lingui/core/macro';
import uniq from 'lodash/uniq';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { useTextSize } from '@/components/theme/textSize';
import { TOUCH } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { usePaneWidth } from '@/components/ui/Panes';
import { Segments } from '@/components/ui/Segments';
import { describePeriod, formatDay } from '@/redux/model/display/dateText';
import { periodsUpTo, spanOf } from '@/redux/model/display/periods';
import { addDays } from '@/redux/model/values/time';
import { Bars } from './Bars';

/** @import { PeriodUnit } from '@/redux/model/display/periods' */
/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */

/** @param {{ days: Record<string, number>, filter: HistoryFilter, onOpen: (filter: Partial<HistoryFilter>) => void }} props */
export function ShotsOverTime({ days, filter, onOpen }) {
  const span = useMemo(() => spanOf(days), [days]);
  const [unit, setUnit] = useState(span.unit);
  // The last day of each page that the user has turned back to.
  const [pages, setPages] = useState(/** @type {string[]} */ ([]));
  const { forText } = useTextSize();
  const most = Math.max(2, Math.floor((usePaneWidth() - 14) / forText(TOUCH)));
  const periods = periodsUpTo(days, { ...span, unit, most, lastDay: pages.at(-1) ?? span.lastDay }, filter);
  if (periods.length === 0 && pages.length > 0) setPages([]);
  const [fromDay, toDay] = [periods[0]?.fromDay ?? span.firstDay, periods.at(-1)?.toDay ?? span.lastDay];

  const units = /** @type {{ value: PeriodUnit, label: string }[]} */ ([
    { value: 'day', label: t`Day` },
    { value: 'week', label: t`Week` },
    { value: 'month', label: t`Month` },
  ]);

  return (
    <Section title={t`Shots over time`}>
      <Segments
        label={t`Shots by`}
        options={units}
        value={unit}
        onChange={(chosen) => {
          setUnit(chosen);
          setPages([]);
        }}
      />
      <Bars
        label={t`Shots from ${{ from: formatDay(fromDay) }} to ${{ to: formatDay(toDay) }}`}
        bars={periods.map((period) => ({
          ...describePeriod(period, unit),
          count: period.count,
          onPress: () => onOpen({ fromDay: period.fromDay, toDay: period.toDay }),
        }))}
      />
      {(fromDay > span.firstDay || pages.length > 0) && (
        <View style={[layout.spread, { marginHorizontal: -12, marginVertical: -6 }]}>
          <Button
            kind="plain"
            label={t`Earlier`}
            disabled={fromDay <= span.firstDay}
            onPress={() => setPages([...pages, addDays(fromDay, -1)])}
          />
          <Footnote text={uniq([fromDay, toDay].map((day) => day.slice(0, 4))).join('–')} />
          <Button
            kind="plain"
            label={t`Later`}
            disabled={pages.length === 0}
            onPress={() => setPages(pages.slice(0, -1))}
          />
        </View>
      )}
    </Section>
  );
}
