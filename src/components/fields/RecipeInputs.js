import { t } from '@lingui/core/macro';
import round from 'lodash/round';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { Columns } from '@/components/ui/Columns';
import { Footnote } from '@/components/ui/Footnote';
import { FIELD, shortLabelOf } from '@/redux/model/records/fields';
import { ratioOfRecipe, yieldAt } from '@/redux/model/records/recipes';
import { asTyped } from '@/redux/model/values/numbers';
import { NumberField, TextField } from './TextField';

/** @import { FormValues } from '@/redux/model/records/form' */
/** @import { Recipe } from '@/redux/model/records/records' */

/** @param {number | null} value */
const placeholderOf = (value) => (value === null ? undefined : asTyped(round(value, 2)));

/**
 * The fields of a bag's recipe. Typing a yield clears the ratio, and the other way round.
 * @param {object} props
 * @param {Recipe} props.recipe What the form holds now.
 * @param {(key: keyof Recipe) => { value: string, error?: string, onChange: (text: string) => void }} props.field
 * @param {(values: FormValues) => void} props.onChange
 */
export function RecipeInputs({ recipe, field, onChange }) {
  /** @param {keyof Recipe} key */
  const propsOf = (key) => ({ label: shortLabelOf(FIELD[key]), unit: FIELD[key].unit, ...field(key) });
  return (
    <>
      <View style={layout.tight}>
        <Columns least={82} gap={8}>
          <NumberField {...propsOf('recipeDoseG')} />
          <NumberField
            {...propsOf('recipeYieldG')}
            placeholder={placeholderOf(yieldAt(recipe.recipeRatio, recipe.recipeDoseG))}
            onChange={(recipeYieldG) => onChange({ recipeYieldG, recipeRatio: '' })}
          />
          <NumberField
            {...propsOf('recipeRatio')}
            unit="1:x"
            placeholder={placeholderOf(ratioOfRecipe(recipe))}
            onChange={(recipeRatio) => onChange({ recipeRatio, recipeYieldG: '' })}
          />
        </Columns>
        <Footnote text={t`Enter a yield or a ratio. The other is worked out from the dose.`} />
      </View>
      <Columns gap={8}>
        <NumberField {...propsOf('recipeMinTimeS')} />
        <NumberField {...propsOf('recipeMaxTimeS')} />
      </Columns>
      <TextField {...propsOf('recipeText')} />
    </>
  );
}
