import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/theme/Icon';
import { layout } from '@/components/theme/layout';
import { useTextSize } from '@/components/theme/textSize';
import { makeStyles, TOUCH } from '@/components/theme/theme';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { Notice } from '@/components/ui/Notice';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { openExport } from '@/hooks/routes';
import { formatAmount, formatRecipe, formatValue, labelWithUnit } from '@/redux/model/display/format';
import { formatMean } from '@/redux/model/display/statisticsText';
import { describeError } from '@/redux/model/problems/errors';
import { FIELD, SUMMARISED } from '@/redux/model/records/fields';
import { countOf } from '@/redux/model/values/countOf';
import { formatCount, joinFacts } from '@/redux/model/values/text';
import { GrindUse } from './GrindUse';
import { useSummary } from './useFigures';

/** @import { Summary } from '@/redux/history/historySql' */
/** @import { Display } from '@/redux/model/display/format' */
/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */

/**
 * @param {Summary} summary
 * @param {Display} display
 * @returns {string[][]} Each a label, then a cell for each of the columns.
 */
function rowsOf(summary, display) {
  return SUMMARISED.filter(({ key, rare }) => !rare || summary[key].n > 0).map((field) => {
    const { mean, min, max, n } = summary[field.key];
    const isRating = field.kind === 'rating';
    const range = [min, max].map((value) => (isRating ? '' : formatAmount(field, value, display)));
    return [labelWithUnit(field, display), formatMean(field, mean, display), ...range, formatCount(n)];
  });
}

/** @param {{ filter: HistoryFilter, display: Display }} props */
function SummaryTable({ filter, display }) {
  const styles = useStyles();
  const { roomFor } = useTextSize();
  const { summary, error } = useSummary(filter);
  if (error) return <Notice isError text={describeError(error)} />;
  if (!summary) return null;

  const columns = [t`Mean`, t`Min`, t`Max`, t({ message: 'n', comment: 'How many shots a mean is of' })];
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        <View style={styles.cells}>
          {columns.map((column) => (
            <Footnote key={column} text={column} style={styles.cell} />
          ))}
        </View>
      </View>
      {rowsOf(summary, display).map(([label, ...cells]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${cells.flatMap((cell, index) => (cell ? `${columns[index]} ${cell}` : [])).join(', ')}`}
          style={styles.row}
        >
          <Text variant="cell" style={styles.label}>
            {label}
          </Text>
          <View style={styles.cells}>
            {cells.map((cell, index) => (
              <Text
                key={columns[index]}
                variant={index === 0 ? 'control' : 'cell'}
                style={[styles.cell, roomFor(cell.padEnd(4, '0'))]}
              >
                {cell}
              </Text>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

/**
 * Figures over every matching shot, not only those that are loaded.
 * @param {{ filter: HistoryFilter, summary: Summary | undefined, error: unknown, display: Display }} props
 */
export function SummaryBar({ filter, summary, error, display }) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  if (error) return <Notice isError text={describeError(error)} />;
  if (summary?.count === 0) return null;

  const means =
    summary &&
    joinFacts(
      t`Mean ${{ recipe: formatRecipe({ doseG: summary.doseG.mean, yieldG: summary.yieldG.mean, timeS: summary.timeS.mean }, display) }}`,
      formatValue(FIELD.ratio, summary.ratio.mean, display),
    );
  return (
    <Card>
      <View style={styles.bar}>
        <Tappable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.figures}>
          <View style={layout.row}>
            <Text variant="heading" style={layout.shrink}>
              {summary ? countOf(summary.count, 'shots') : t`Counting…`}
            </Text>
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
          </View>
          <Footnote text={means ?? ' '} />
        </Tappable>
        <IconButton icon="chart-line" name={t`Statistics`} onPress={() => router.navigate('/statistics')} />
        <IconButton icon="tray-arrow-up" name={t`Export`} onPress={() => openExport('csv')} />
      </View>
      {isOpen && summary && <SummaryTable filter={filter} display={display} />}
      {isOpen && summary && <GrindUse filter={filter} />}
    </Card>
  );
}

const useStyles = makeStyles((colors, { forText }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.tint,
  },
  figures: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: forText(150),
    minHeight: TOUCH,
    paddingLeft: 14,
    paddingVertical: 5,
  },
  table: { paddingHorizontal: 14, paddingVertical: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 3 },
  label: { flexBasis: forText(78), flexShrink: 1 },
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: forText(178),
    minWidth: 0,
    columnGap: 4,
  },
  cell: { flexGrow: 1, flexBasis: 0, minWidth: forText(35), textAlign: 'right' },
}));
