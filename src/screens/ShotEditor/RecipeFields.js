import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { View } from 'react-native';

import { SELECT_ON_FOCUS } from '@/components/fields/selectOnFocus';
import { NumberField, TextField } from '@/components/fields/TextField';
import { layout } from '@/components/theme/layout';
import { makeStyles } from '@/components/theme/theme';
import { Columns } from '@/components/ui/Columns';
import { Text } from '@/components/ui/Text';
import { useDisplay } from '@/hooks/useDisplay';
import { formatField, formatValue } from '@/redux/model/display/format';
import { FIELD, keysOf, MEASURES } from '@/redux/model/records/fields';
import { scaleOf } from '@/redux/model/values/units';

/** @import { Shot } from '@/redux/model/records/records' */
/** @typedef {{ current: import('react-native').TextInput | null }} InputRef */

/**
 * The numbers of a shot. The four that change while dialling in fit above the keyboard.
 * @param {object} props
 * @param {ReturnType<typeof import('@/hooks/useForm').useForm<'shots'>>} props.form
 * @param {Partial<import('@/redux/model/records/records').Shot>} [props.last]
 * @param {import('@/redux/model/values/units').TempUnit} props.tempUnit
 */
export function RecipeFields({ form, last, tempUnit }) {
  const styles = useStyles();
  const display = useDisplay();
  const dose = /** @type {InputRef} */ (useRef(null));
  const yielded = /** @type {InputRef} */ (useRef(null));
  const time = /** @type {InputRef} */ (useRef(null));

  /** @param {keyof typeof FIELD & keyof Shot} key */
  const propsOf = (key) => ({
    label: FIELD[key].label(),
    unit: scaleOf(FIELD[key], tempUnit).unit,
    ...form.field(key),
  });

  /** @param {'yieldG' | 'timeS'} key */
  const hintOf = (key) =>
    typeof last?.[key] === 'number' ? t`Last: ${{ value: formatValue(FIELD[key], last[key], display) }}` : null;

  return (
    <View style={layout.stack}>
      <Columns>
        <TextField
          large
          {...SELECT_ON_FOCUS}
          autoCapitalize="none"
          autoCorrect={false}
          {...GRIND_KEYBOARD}
          next={dose}
          {...propsOf('grindSetting')}
        />
        <NumberField large ref={dose} next={yielded} {...propsOf('doseG')} />
      </Columns>
      <Columns>
        <NumberField large ref={yielded} next={time} hint={hintOf('yieldG')} {...propsOf('yieldG')} />
        <NumberField large ref={time} hint={hintOf('timeS')} {...propsOf('timeS')} />
      </Columns>
      <View accessible style={[layout.spread, styles.ratio]}>
        <Text variant="caption">{t`Ratio`}</Text>
        <Text variant="heading">{formatField(FIELD.ratio, form.valid, display)}</Text>
      </View>
      <Columns>
        {keysOf(MEASURES.filter(({ range, headline }) => range && !headline)).map((key) => (
          <NumberField key={key} {...propsOf(key)} />
        ))}
      </Columns>
    </View>
  );
}

/** Grind is text, and mostly digits. Only iOS has a full keyboard that opens on them. */
const GRIND_KEYBOARD =
  process.env.EXPO_OS === 'ios' ? { keyboardType: /** @type {const} */ ('numbers-and-punctuation') } : {};

const useStyles = makeStyles((colors) => ({
  ratio: { paddingVertical: 6, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.edge },
}));
