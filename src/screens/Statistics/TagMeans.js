import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { TagPicker } from '@/components/fields/TagPicker';
import { layout } from '@/components/theme/layout';
import { makeStyles, TOUCH } from '@/components/theme/theme';
import { Card, Section } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Footnote } from '@/components/ui/Footnote';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useDisplay } from '@/hooks/useDisplay';
import { describeWithTag } from '@/redux/model/display/filterText';
import { labelWithUnit } from '@/redux/model/display/format';
import { AVERAGED } from '@/redux/model/display/statistics';
import { formatMean } from '@/redux/model/display/statisticsText';
import { withTagFilter } from '@/redux/model/records/historyFilter';
import { countOf } from '@/redux/model/values/countOf';
import { formatCount } from '@/redux/model/values/text';

/** @import { TagComparison } from '@/redux/model/display/tagStatistics' */
/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */

/** More tags than this are chosen from a list. */
const MOST_CHIPS = 8;

/** @param {{ field: import('@/redux/model/records/fields').Field, comparison: TagComparison }} props */
function MeanRow({ field, comparison: { tag, sides } }) {
  const styles = useStyles();
  const display = useDisplay();
  const label = labelWithUnit(field, display);
  const cells = sides.map(({ means }) => ({
    mean: formatMean(field, means[field.key].mean, display),
    n: t`n = ${{ count: formatCount(means[field.key].n) }}`,
  }));
  const spoken = cells.map(({ mean, n }, index) => `${describeWithTag(tag.name, index === 0)}: ${mean}, ${n}`);
  return (
    <View accessible role="group" aria-label={[label, ...spoken].join('. ')} style={styles.row}>
      <Text variant="cell" style={styles.label}>
        {label}
      </Text>
      <View style={styles.sides}>
        {cells.map(({ mean, n }, index) => (
          <View key={index} style={styles.cell}>
            <Text variant="number">{mean}</Text>
            <Text variant="hint" tone="muted">
              {n}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/**
 * The means with and without one tag.
 * @param {{ comparisons: TagComparison[], filter: HistoryFilter, onOpen: (filter: Partial<HistoryFilter>) => void }} props
 */
export function TagMeans({ comparisons, filter, onOpen }) {
  const styles = useStyles();
  const [chosenId, setChosenId] = useState('');
  const comparison = comparisons.find(({ tag }) => tag.id === chosenId) ?? comparisons[0];
  if (!comparison) return null;
  const { tag, sides } = comparison;
  const tags = comparisons.map((each) => each.tag);
  return (
    <Section title={t`With and without a tag`}>
      {tags.length > MOST_CHIPS ? (
        <TagPicker label={t`Tag`} tags={tags} value={tag.id} onChange={setChosenId} />
      ) : (
        <ChipRow label={t`Tags`}>
          {tags.map(({ id, name }) => (
            <Chip key={id} label={name} isChosen={id === tag.id} onPress={() => setChosenId(id)} />
          ))}
        </ChipRow>
      )}
      <Card>
        <View style={styles.row}>
          <View style={styles.label} />
          <View style={styles.sides}>
            {sides.map(({ count }, index) => (
              <Tappable
                key={index}
                aria-label={`${describeWithTag(tag.name, index === 0)}: ${countOf(count, 'shots')}`}
                onPress={() => onOpen(withTagFilter(filter, tag.id, index === 0))}
                style={[styles.cell, styles.head]}
              >
                <Text variant="caption">{index === 0 ? t`With` : t`Without`}</Text>
                <Text variant="control" tone="accent" style={layout.shrink}>
                  {countOf(count, 'shots')}
                </Text>
              </Tappable>
            ))}
          </View>
        </View>
        {AVERAGED.map((field) => (
          <MeanRow key={field.key} field={field} comparison={comparison} />
        ))}
      </Card>
      <Footnote text={t`Each mean is of the n shots that have that value. They can differ in other ways too.`} />
    </Section>
  );
}

const useStyles = makeStyles((_, { forText }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingHorizontal: 14, paddingVertical: 5 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: forText(80) },
  // With large text, the two go under their label together.
  sides: { flexDirection: 'row', flexGrow: 2, flexShrink: 1, flexBasis: forText(168) },
  cell: { flex: 1, minWidth: 0, alignItems: 'flex-end' },
  head: { minHeight: TOUCH, justifyContent: 'center' },
}));
