import { View } from 'react-native';

import { FIELD } from '@/redux/model/records/fields';
import { MISSING } from '@/redux/model/values/text';
import { Columns } from './Columns';
import { Text } from './Text';

/** The width of the longest word of a label, "Temperature". */
const LONGEST_CAPTION = 104;

/** @param {{ label: string, value: string | null }} props */
const Fact = ({ label, value }) => (
  <View accessible>
    <Text variant="caption">{label}</Text>
    <Text selectable variant="cell">
      {value ?? MISSING}
    </Text>
  </View>
);

/**
 * A cell of a Card, with labelled values in columns and notes below them.
 * @param {{ facts: [label: string, value: string | null][], notes?: string | null, least: number }} props
 */
export const Facts = ({ facts, notes, least }) => (
  <View style={{ padding: 14, gap: 10 }}>
    <Columns least={Math.max(least, LONGEST_CAPTION)} gap={10}>
      {facts.map(([label, value]) => (
        <Fact key={label} label={label} value={value} />
      ))}
    </Columns>
    {notes ? <Fact label={FIELD.notes.label()} value={notes} /> : null}
  </View>
);
