import { t } from '@lingui/core/macro';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/theme/Icon';
import { layout } from '@/components/theme/layout';
import { makeStyles, RADIUS, TOUCH } from '@/components/theme/theme';
import { Card, Section } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { Later } from '@/components/ui/Later';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { FIELD, fieldValue, keysOf, RATING_VALUES, RATINGS } from '@/redux/model/records/fields';
import { joinFacts } from '@/redux/model/values/text';
import { useShownFields } from './useShownFields';

/** @import { ReactNode } from 'react' */
/** @import { Field } from '@/redux/model/records/fields' */
/** @import { Preferences } from '@/redux/model/records/preferences' */
/** @import { Shot } from '@/redux/model/records/records' */

/** Names the two ends of the scale, above the numbers 1 and 5. */
function ScaleEnds() {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={t`1 is low, and 5 is high`} style={styles.ends}>
      <Text variant="caption" style={styles.end}>
        {t({ message: 'Low', comment: 'Above the 1 of a rating' })}
      </Text>
      <Text variant="caption" style={styles.end}>
        {t({ message: 'High', comment: 'Above the 5 of a rating' })}
      </Text>
    </View>
  );
}

/**
 * 1 to 5. Tapping the chosen number clears it.
 * @param {{ label: string, name?: string, value: number | null, namesEnds?: boolean, onChange: (value: number | null) => void }} props
 */
export function RatingField({ label, name = label, value, namesEnds, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={name} style={styles.field}>
      <Text style={[styles.label, namesEnds && styles.besideNumbers]}>{label}</Text>
      <View style={styles.scale}>
        {namesEnds && <ScaleEnds />}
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
    </View>
  );
}

const TASTES = RATINGS.filter((field) => field !== FIELD.overall);

/**
 * Whether a shot has any rating besides Overall.
 * @param {Shot} shot
 */
export const hasTasteRatings = (shot) => TASTES.some((field) => fieldValue(field, shot) !== null);

/**
 * Ratings as a line of text. A tap brings up their buttons.
 * @param {{ fields: Field[], shot: Partial<Shot>, onUnfold: () => void }} props
 */
function FoldedRatings({ fields, shot, onUnfold }) {
  const styles = useStyles();
  const ratings = joinFacts(
    ...fields.map((field) => [field.label(), fieldValue(field, shot)].filter(Boolean).join('\u00a0')),
  );
  return (
    <Tappable aria-expanded={false} onPress={onUnfold} style={[layout.row, styles.folded]}>
      <View style={layout.fill}>
        <Text>{t`More ratings`}</Text>
        <Footnote text={ratings} />
      </View>
      <Icon name="chevron-down" />
    </Tappable>
  );
}

/**
 * A shot's ratings. One that Settings hides still shows while the shot has it.
 * @param {object} props
 * @param {Partial<Shot>} props.shot
 * @param {Preferences['editorFields']} props.editorFields
 * @param {(change: Partial<Shot>) => void} props.onChange
 * @param {boolean} [props.startsFolded] Only Overall has its buttons at first.
 * @param {ReactNode} [props.children] One more cell.
 */
function RatingsSection({ shot, editorFields, onChange, startsFolded, children }) {
  const tastes = useShownFields(TASTES, editorFields, shot);
  const [isFolded, setFolded] = useState(startsFolded);
  /** @param {Field} field */
  const buttonsOf = (field) => (
    <RatingField
      label={field.label()}
      value={fieldValue(field, shot)}
      namesEnds={field === FIELD.overall}
      onChange={(value) => onChange({ [field.key]: value })}
    />
  );
  return (
    <Section title={t`Taste`} action={<Footnote text={t`Tap a number again to clear it`} style={layout.shrink} />}>
      <Card>
        {buttonsOf(FIELD.overall)}
        {isFolded
          ? tastes.length > 0 && <FoldedRatings fields={tastes} shot={shot} onUnfold={() => setFolded(false)} />
          : tastes.map((field) => (
              <Later key={field.key} leastHeight={TOUCH}>
                {buttonsOf(field)}
              </Later>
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
  ends: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: 6 },
  end: { minWidth: '20%', paddingHorizontal: 4, textAlign: 'center' },
  folded: { minHeight: TOUCH, paddingHorizontal: 14, paddingVertical: 8 },
  field: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: 2 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: forText(104), paddingLeft: 12, paddingVertical: 4 },
  // The names of the ends push the numbers down, and the label goes with them.
  besideNumbers: { alignSelf: 'flex-end', paddingTop: 8, paddingBottom: 13 },
  scale: { flexGrow: 1 },
  choices: { flexDirection: 'row' },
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
