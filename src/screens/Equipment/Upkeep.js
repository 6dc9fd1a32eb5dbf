import { t } from '@lingui/core/macro';
import sortBy from 'lodash/sortBy';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { useTextSize } from '@/components/theme/textSize';
import { makeStyles } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { openEventEditor } from '@/hooks/routes';
import { useAppSelector } from '@/hooks/useStore';
import { listUpkeepCounts } from '@/redux/model/display/upkeepText';
import { repeatingEvents } from '@/redux/model/records/upkeep';

/** @import { EquipmentKey } from '@/redux/library/equipmentSql' */
/** @import { EquipmentEvent } from '@/redux/model/records/records' */

/**
 * The events that repeat, each with its count since the last time.
 * @param {EquipmentKey & { events: (EquipmentEvent & { shots: number })[] }} props
 */
export function Upkeep({ kind, id, events }) {
  const styles = useStyles();
  const { forText } = useTextSize();
  const today = useAppSelector((state) => state.today);
  const repeating = sortBy(repeatingEvents(events), 'name');
  if (repeating.length === 0) return null;
  return (
    <Section title={t`Upkeep`}>
      <Card>
        {repeating.map((event) => {
          const counts = listUpkeepCounts(event, today);
          const furthest = Math.max(...counts.map(({ share }) => share));
          return (
            <View key={event.id} style={styles.cell}>
              <View style={[layout.spread, { rowGap: 6 }]}>
                <View accessible style={[layout.shrink, { flexGrow: 1, flexBasis: forText(130) }]}>
                  <Text variant="strong">{event.name}</Text>
                  {counts.map(({ text }) => (
                    <Text key={text} variant="cell">
                      {text}
                    </Text>
                  ))}
                </View>
                <Button
                  label={t`Record`}
                  name={t`Record ${{ name: event.name }} again`}
                  icon="check"
                  onPress={() => openEventEditor({ kind, itemId: id, again: event.id })}
                />
              </View>
              <View style={styles.track}>
                <View style={[styles.counted, { width: `${100 * Math.min(furthest, 1)}%` }]} />
              </View>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  cell: { gap: 10, paddingHorizontal: 14, paddingVertical: 12 },
  track: { height: 4, backgroundColor: colors.rule },
  counted: { height: 4, backgroundColor: colors.accent },
}));
