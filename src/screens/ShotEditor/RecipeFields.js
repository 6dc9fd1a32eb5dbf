import { useRef } from 'react';
import { View } from 'react-native';

import { Columns } from '../../components/Columns';
import { layout } from '../../components/layout';
import { SELECT_ON_FOCUS } from '../../components/selectOnFocus';
import { Text } from '../../components/Text';
import { NumberField, TextField } from '../../components/TextField';
import { makeStyles } from '../../components/theme';
import { useDisplay } from '../../hooks/useDisplay';
import { FIELD } from '../../redux/model/fields';
import { formatRatio, formatValue } from '../../redux/model/format';
import { ratioOf } from '../../redux/model/numbers';
import { scaleOf } from '../../redux/model/units';

/** @typedef {{ current: import('react-native').TextInput | null }} InputRef */

/**
 * The numbers of a shot. The four that change while dialling in fit above the keyboard.
 * @param {object} props
 * @param {ReturnType<typeof import('../../hooks/useForm').useForm<'shots'>>} props.form
 * @param {Partial<import('../../redux/model/records').Shot>} [props.last]
 * @param {import('../../redux/model/units').TempUnit} props.tempUnit
 */
export function RecipeFields({ form, last, tempUnit }) {
  const styles = useStyles();
  const display = useDisplay();
  const dose = /** @type {InputRef} */ (useRef(null));
  const yielded = /** @type {InputRef} */ (useRef(null));
  const time = /** @type {InputRef} */ (useRef(null));
  const preinfusion = /** @type {InputRef} */ (useRef(null));

  /** @param {'doseG' | 'yieldG' | 'timeS' | 'tempC' | 'preinfusionS' | 'grindSetting'} key */
  const propsOf = (key) => ({ label: FIELD[key].label, unit: scaleOf(FIELD[key], tempUnit).unit, ...form.field(key) });

  /** @param {'yieldG' | 'timeS'} key */
  const hintOf = (key) =>
    typeof last?.[key] === 'number' ? `Last: ${formatValue(FIELD[key], last[key], display)}` : null;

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
        <Text variant="caption">Ratio</Text>
        <Text variant="heading">{formatRatio(ratioOf(form.valid))}</Text>
      </View>
      <Columns>
        <NumberField next={preinfusion} {...propsOf('tempC')} />
        <NumberField ref={preinfusion} {...propsOf('preinfusionS')} />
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
