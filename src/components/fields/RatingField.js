import { t } from '@lingui/core/macro';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { memo } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { makeStyles, RADIUS, TOUCH } from '@/components/theme/theme';
import { Card, Section } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { FIELD, fieldValue, keysOf, RATING_VALUES, RATINGS } from '@/redux/model/records/fields';
import { useShownFields } from './useShownFields';

/** @import { ReactNode } from 'react' */
/** @import { Preferences } from '@/redux/model/records/preferences' */
/** @import { Shot } from '@/redux/model/records/records' */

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

/** Overall is rated most often, and so comes first. */
const OVERALL_FIRST = [...new Set([FIELD.overall, ...RATINGS])];

/**
 * A shot's ratings. One that Settings hides still shows while the shot has it.
 * @param {object} props
 * @param {Partial<Shot>} props.shot
 * @param {Preferences['editorFields']} props.editorFields
 * @param {(change: Partial<Shot>) => void} props.onChange
 * @param {ReactNode} [props.children] One more cell.
 */
function RatingsSection({ shot, editorFields, onChange, children }) {
  const fields = useShownFields(OVERALL_FIRST, editorFields, shot);
  return (
    <Section title={t`Taste`} action={<Footnote text={t`Tap a number again to clear it`} style={layout.shrink} />}>
      <Card>
        {fields.map((field) => (
          <RatingField
            key={field.key}
            label={field.label()}
            value={fieldValue(field, shot)}
            onChange={(value) => onChange({ [field.key]: value })}
          />
        ))}
        {children}
      </Card>
    </Section>
  );
}

/** A keystroke elsewhere in the form does not redraw these. */
export const Ratings = memo(
  RatingsSection,
  ({ shot: before, ...propsBefore }, { shot: after, ...props }) =>
    isEqual(pick(before, keysOf(RATINGS)), pick(after, keysOf(RATINGS))) &&
    propsBefore.onChange === props.onChange &&
    propsBefore.editorFields === props.editorFields &&
    propsBefore.children === props.children,
);

const useStyles = makeStyles((colors, { forText }) => ({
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
