import { t } from '@lingui/core/macro';
import sumBy from 'lodash/sumBy';
import { memo } from 'react';
import { TextInput } from 'react-native-paper';

import { useTextSize } from '@/components/theme/textSize';
import { textWidth } from '@/components/theme/textWidth';
import { makeStyles, TOUCH } from '@/components/theme/theme';
import { Footnote } from '@/components/ui/Footnote';
import { FieldFrame } from './FieldFrame';
import { selectOnFocus } from './selectOnFocus';

/**
 * @typedef {Omit<import('react-native').TextInputProps, 'onChange' | 'selectionColor' | 'cursorColor'> & {
 *   label: string,
 *   value: string,
 *   onChange: (text: string) => void,
 *   unit?: string,
 *   hint?: string | null,
 *   error?: string,
 *   large?: boolean,
 *   selectsOnFocus?: boolean,
 *   next?: { current: import('react-native').TextInput | null },
 *   ref?: import('react').Ref<any>,
 * }} TextFieldProps
 */

/**
 * The keyboard's Next key moves on to the next field, and leaves the keyboard open.
 * iOS's number pad has no such key. It gets a button above it, which is in English unless it is given a label.
 * @param {TextFieldProps['next']} next
 * @returns {Pick<TextFieldProps, 'enterKeyHint' | 'inputAccessoryViewButtonLabel' | 'submitBehavior' | 'blurOnSubmit' | 'onSubmitEditing'>}
 */
const keyboardKey = (next) =>
  next
    ? {
        enterKeyHint: 'next',
        inputAccessoryViewButtonLabel: t`Next`,
        submitBehavior: 'submit',
        blurOnSubmit: false,
        onSubmitEditing: () => next.current?.focus(),
      }
    : { enterKeyHint: 'done', inputAccessoryViewButtonLabel: t`Done` };

/**
 * A longer value takes smaller type, and so stays whole.
 * @param {string} value
 */
const variantFor = ({ length }) =>
  length <= 4 ? 'figure' : length <= 5 ? 'title' : length <= 7 ? 'heading' : 'number';

/**
 * On a phone a text area grows with its text. A browser has to be told how many rows to show.
 * @param {string} text
 */
const rowsFor = (text) =>
  process.env.EXPO_OS === 'web'
    ? {
        rows: Math.min(
          sumBy(text.split('\n'), ({ length }) => 1 + Math.floor(length / 36)),
          20,
        ),
      }
    : {};

/** @param {TextFieldProps} props */
function LabelledInput({ label, unit, hint, error, large, selectsOnFocus, next, onChange, ...input }) {
  const styles = useStyles();
  const { type } = useTextSize();
  const name = unit ? `${label} (${unit})` : label;
  return (
    <FieldFrame label={label} unit={unit} hint={large ? null : hint} error={error}>
      <TextInput
        mode="outlined"
        aria-label={name}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        onChangeText={onChange}
        style={input.multiline ? styles.multiline : large ? styles.large : styles.single}
        contentStyle={[
          type[large ? variantFor(input.value) : 'body'],
          styles.content,
          large && styles.largeContent,
          input.multiline ? styles.multilineContent : styles.singleContent,
        ]}
        autoComplete="off"
        allowFontScaling={false}
        // iOS brings a text area above the keyboard only when the area does not scroll by itself.
        {...(input.multiline ? { scrollEnabled: false, ...rowsFor(input.value) } : keyboardKey(next))}
        {...input}
        {...(selectsOnFocus && selectOnFocus(input.onFocus))}
      />
      {large && <Footnote text={hint} />}
    </FieldFrame>
  );
}

/** A keystroke redraws its own field alone. */
export const TextField = memo(LabelledInput);

/**
 * Holds text, not a number, so that "18." and "18,5" stay as typed.
 * @param {TextFieldProps} props
 */
export const NumberField = (props) => <TextField inputMode="decimal" selectsOnFocus {...props} />;

/**
 * For `Columns`: a label on two lines would set its field lower than the one beside it.
 * @param {TextFieldProps} props
 * @param {import('@/components/theme/textSize').TextSize['type']} type
 */
NumberField.leastWidth = ({ label, unit }, type) =>
  textWidth(label.toUpperCase() + (unit ? ` (${unit})` : ''), type.caption);

const useStyles = makeStyles((_, { forText }) => ({
  single: { height: Math.max(TOUCH + 2, forText(34)) },
  large: { height: TOUCH + 2 },
  largeContent: { paddingHorizontal: 10 },
  multiline: { minHeight: forText(68) },
  content: { paddingHorizontal: 12, minWidth: 0, width: '100%' },
  // With a line height, iOS sets a single line too low and cuts it off.
  singleContent: { lineHeight: undefined },
  multilineContent: { paddingTop: 12, paddingBottom: 12, minHeight: forText(68) },
}));
