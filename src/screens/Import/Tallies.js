import { View } from 'react-native';

import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { SHOTS_FIRST } from '../../redux/model/counts';
import { ENTITY_NAMES } from '../../redux/model/records';
import { countOf } from '../../redux/model/text';
import { describeTally, sizeOf } from './outcomeText';

/** @import { Outcome, Tally } from '../../redux/model/importing/plan' */

const CELL = { paddingHorizontal: 14, paddingVertical: 8 };

/** @param {{ noun: string, tally: Tally }} props */
function TallyRow({ noun, tally }) {
  return (
    <View accessible style={[layout.spread, CELL]}>
      <Text variant="number">{countOf(sizeOf(tally), noun)}</Text>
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
    {SHOTS_FIRST.filter((entity) => entity === 'shots' || sizeOf(outcome.tallies[entity]) > 0).map((entity) => (
      <TallyRow key={entity} noun={ENTITY_NAMES[entity].one} tally={outcome.tallies[entity]} />
    ))}
  </Card>
);
