import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { View } from 'react-native';

import { NumberField } from '@/components/fields/TextField';
import { layout } from '@/components/theme/layout';
import { makeStyles } from '@/components/theme/theme';
import { Columns } from '@/components/ui/Columns';
import { Footnote } from '@/components/ui/Footnote';
import { Text } from '@/components/ui/Text';
import { useDisplay } from '@/hooks/useDisplay';
import { listRecipeFigures } from '@/redux/model/display/bagRecipe';
import { formatField } from '@/redux/model/display/format';
import { appliesTo, FIELD, MEASURES } from '@/redux/model/records/fields';
import { hasRecipe } from '@/redux/model/records/recipes';
import { joinFacts } from '@/redux/model/values/text';
import { hintsOf, referencesOf } from './guideText';

/** @import { Guide } from '@/redux/shots/editor/startSql' */
/** @import { InputRef } from './useGrindTools' */
/** @import { Form } from './useShotForm' */

/**
 * The numbers that change while dialling in. With the grind, they fit above the keyboard.
 * @param {{ form: Form, guide: Guide, doseInput: InputRef, yieldInput: InputRef, onFocus: () => void }} props
 */
export function RecipeFields({ form, guide, doseInput, yieldInput, onFocus }) {
  const styles = useStyles();
  const display = useDisplay();
  const timeInput = /** @type {InputRef} */ (useRef(null));
  const bean = display.bags?.get(form.values.beanId)?.bean;

  /** @param {'doseG' | 'yieldG' | 'timeS'} key */
  const propsOf = (key) => ({
    label: FIELD[key].label(),
    unit: FIELD[key].unit,
    hint: hintsOf(FIELD[key], guide, form.valid, display).join('\n'),
    onFocus,
    ...form.field(key),
  });

  return (
    <>
      <Columns least={82} gap={8}>
        <NumberField large ref={doseInput} next={yieldInput} {...propsOf('doseG')} />
        <NumberField large ref={yieldInput} next={timeInput} {...propsOf('yieldG')} />
        <NumberField large ref={timeInput} {...propsOf('timeS')} />
      </Columns>
      <Footnote text={referencesOf(guide, form.values.beanId).source} />
      <View style={styles.derived}>
        {MEASURES.filter((field) => field.derive && appliesTo(field, [form.valid])).map((field) => (
          <View key={field.key} accessible style={layout.spread}>
            <Text variant="caption">{field.label()}</Text>
            <Text variant="heading">{formatField(field, form.valid, display)}</Text>
          </View>
        ))}
        {bean && hasRecipe(bean) && (
          <View accessible style={styles.recipe}>
            <View style={layout.spread}>
              <Text variant="caption">{t`Recipe`}</Text>
              <Text variant="control" style={layout.shrink}>
                {joinFacts(...listRecipeFigures(bean, display, form.valid.doseG))}
              </Text>
            </View>
            <Footnote text={bean.recipeText} />
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  derived: { paddingVertical: 6, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.edge },
  recipe: { marginTop: 6, paddingTop: 6, borderTopWidth: 1, borderColor: colors.rule },
}));
