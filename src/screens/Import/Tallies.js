import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { kindsToName } from '@/redux/model/records/counts';
import { countOf } from '@/redux/model/values/countOf';
import { describeTally, sizeOf } from './outcomeText';

/** @import { Outcome, Tally } from '@/redux/model/readers/plan/outcome' */
/** @import { Entity } from '@/redux/model/records/records' */

const CELL = { paddingHorizontal: 14, paddingVertical: 8 };

/** @param {{ entity: Entity, tally: Tally }} props */
function TallyRow({ entity, tally }) {
  return (
    <View accessible style={[layout.spread, CELL]}>
      <Text variant="number">{countOf(sizeOf(tally), entity)}</Text>
      <Text variant="cell" tone="muted" style={layout.shrink}>
        {describeTally(tally)}
      </Text>
    </View>
  );
}

/**
 * How many records of each kind the file holds, and what becomes of them.
 * @param {{ outcome: Outcome }} props
 */
export const Tallies = ({ outcome }) => (
  <Card>
    {kindsToName((entity) => sizeOf(outcome.tallies[entity])).map((entity) => (
      <TallyRow key={entity} entity={entity} tally={outcome.tallies[entity]} />
    ))}
  </Card>
);
