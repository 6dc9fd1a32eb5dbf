import { memo } from 'react';
import { View } from 'react-native';

import { FIELD, RATING_KEYS, RATING_VALUES } from '../redux/model/fields';
import { Card, Section } from './Card';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { forText, makeStyles, RADIUS, TOUCH } from './theme';

/**
 * 1 to 5. Tapping the chosen number clears it.
 * @param {{ label: string, name?: string, value: number | null, onChange: (value: number | null) => void }} props
 */
export function RatingField({ label, name = label, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={name} style={styles.field}>
      <Text style={styles.label}>{label}</Text>
      <View style={styles.choices}>
        {RATING_VALUES.map((rating) => (
          <Tappable
            key={rating}
            role="radio"
            aria-label={`${name} ${rating}`}
            aria-checked={rating === value}
            onPress={() => onChange(rating === value ? null : rating)}
            style={[styles.choice, rating === value && styles.chosen]}
          >
            <Text variant="heading" tone={rating === value ? 'onAction' : 'muted'}>
              {rating}
            </Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

/** @typedef {(typeof RATING_KEYS)[number]} RatingKey */

/**
 * A shot's ratings, each as a prop of its own.
 * @param {Record<RatingKey, number | null> & {
 *   keys?: readonly RatingKey[],
 *   onChange: (change: Partial<Record<RatingKey, number | null>>) => void,
 * }} props
 */
const RatingsSection = ({ keys = RATING_KEYS, onChange, ...ratings }) => (
  <Section
    title="Taste"
    action={
      <Text variant="small" tone="muted" style={layout.shrink}>
        Tap a number again to clear it
      </Text>
    }
  >
    <Card>
      {keys.map((key) => (
        <RatingField
          key={key}
          label={FIELD[key].label}
          value={ratings[key]}
          onChange={(value) => onChange({ [key]: value })}
        />
      ))}
    </Card>
  </Section>
);

export const Ratings = memo(RatingsSection);

const useStyles = makeStyles((colors) => ({
  field: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: 2 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: forText(104), paddingLeft: 12, paddingVertical: 4 },
  choices: { flexDirection: 'row', flexGrow: 1 },
  choice: {
    flexGrow: 1,
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  chosen: { backgroundColor: colors.action },
}));
