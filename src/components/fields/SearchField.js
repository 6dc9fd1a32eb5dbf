import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { makeStyles, useColors } from '@/components/theme/theme';
import { IconButton } from '@/components/ui/Button';
import { LIMITS } from '@/redux/model/values/limits';
import { useFieldBox } from './FieldFrame';

/**
 * Not Paper's field, whose first drawing would take as long as that of the list below it.
 * @param {{ value: string, onChange: (text: string) => void, placeholder?: string }} props
 */
export function SearchField({ value, onChange, placeholder = t`Search` }) {
  const { box } = useFieldBox();
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  const input = useRef(/** @type {TextInput | null} */ (null));
  function erase() {
    onChange('');
    input.current?.focus();
  }
  return (
    <View style={[layout.row, { gap: 0 }]}>
      <TextInput
        ref={input}
        aria-label={t`Search`}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={LIMITS.nameLength}
        allowFontScaling={false}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[box, styles.input, isFocused && styles.focused]}
      />
      {value !== '' && <IconButton icon="close" name={t`Erase text`} onPress={erase} />}
    </View>
  );
}

const useStyles = makeStyles((colors, { forText, type }) => ({
  // With a line height, iOS sets a single line too low and cuts it off.
  input: {
    flex: 1,
    minWidth: 0,
    height: forText(34),
    paddingHorizontal: 11,
    fontSize: type.body.fontSize,
    color: colors.ink,
  },
  focused: { borderWidth: 2, paddingHorizontal: 10, borderColor: colors.accent, outlineWidth: 0 },
}));
