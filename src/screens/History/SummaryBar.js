import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { forText, makeStyles, TOUCH } from '../../components/theme';
import { describeError } from '../../redux/model/errors';
import { FIELD, RATING_KEYS } from '../../redux/model/fields';
import { formatAmount, formatRatio, formatValue } from '../../redux/model/format';
import { formatNumber } from '../../redux/model/numbers';
import { countOf, formatCount, joinFacts, MISSING } from '../../redux/model/text';

/** @import { Summary } from '../../redux/history/historySql' */
/** @import { Display } from '../../redux/model/format' */

const COLUMNS = ['Mean', 'Min', 'Max', 'n'];

/**
 * @param {Summary} summary
 * @param {Display} display
 * @returns {string[][]} Each a label, then a cell for each of the columns.
 */
function rowsOf(summary, display) {
  /** @param {string} label @param {Summary['ratio']} spread @param {(value: number | null) => string} format */
  const row = (label, { mean, min, max, n }, format) => [label, ...[mean, min, max].map(format), formatCount(n)];
  return [
    .../** @type {const} */ (['doseG', 'yieldG', 'timeS']).map((key) =>
      row(`${FIELD[key].label} (${FIELD[key].unit})`, summary[key], (value) =>
        formatAmount(FIELD[key], value, display),
      ),
    ),
    row('Ratio', summary.ratio, (ratio) => formatRatio(ratio)),
    ...RATING_KEYS.map((key) => {
      const { mean, n } = summary[key];
      return [
        FIELD[key].label,
        mean === null ? MISSING : formatNumber(mean, Math.max(display.decimals, 1)),
        '',
        '',
        formatCount(n),
      ];
    }),
  ];
}

/** @param {{ summary: Summary, display: Display }} props */
function SummaryTable({ summary, display }) {
  const styles = useStyles();
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        <View style={styles.cells}>
          {COLUMNS.map((column) => (
            <Text key={column} variant="small" tone="muted" style={styles.cell}>
              {column}
            </Text>
          ))}
        </View>
      </View>
      {rowsOf(summary, display).map(([label, ...cells]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${cells.flatMap((cell, index) => (cell ? `${COLUMNS[index]} ${cell}` : [])).join(', ')}`}
          style={styles.row}
        >
          <Text variant="cell" style={styles.label}>
            {label}
          </Text>
          <View style={styles.cells}>
            {cells.map((cell, index) => (
              <Text key={COLUMNS[index]} variant={index === 0 ? 'control' : 'cell'} style={styles.cell}>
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
 * @param {{ summary: Summary | undefined, error: unknown, display: Display }} props
 */
export function SummaryBar({ summary, error, display }) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  if (error) return <Notice isError text={describeError(error)} />;
  if (summary?.count === 0) return null;

  const means =
    summary &&
    joinFacts(
      `Mean ${formatAmount(FIELD.doseG, summary.doseG.mean, display)} → ${formatValue(FIELD.yieldG, summary.yieldG.mean, display)}`,
      formatValue(FIELD.timeS, summary.timeS.mean, display),
      formatRatio(summary.ratio.mean),
    );
  return (
    <Card>
      <Tappable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={[layout.row, styles.bar]}>
        <View style={layout.fill}>
          <Text variant="heading">{summary ? countOf(summary.count, 'shot') : 'Counting…'}</Text>
          <Text variant="small" tone="muted">
            {means ?? ' '}
          </Text>
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Tappable>
      {isOpen && summary && <SummaryTable summary={summary} display={display} />}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { minHeight: TOUCH, paddingHorizontal: 14, paddingVertical: 7, backgroundColor: colors.tint },
  table: { paddingHorizontal: 14, paddingVertical: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 3 },
  label: { flexBasis: forText(80), flexShrink: 1 },
  cells: { flexDirection: 'row', flexWrap: 'wrap', flexGrow: 1, flexShrink: 1, flexBasis: forText(176), minWidth: 0 },
  cell: { flexGrow: 1, flexBasis: 0, minWidth: forText(44), textAlign: 'right' },
}));
