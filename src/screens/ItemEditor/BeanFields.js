import { t } from '@lingui/core/macro';
import difference from 'lodash/difference';
import partition from 'lodash/partition';
import { useState } from 'react';
import { View } from 'react-native';

import { RecipeInputs } from '@/components/fields/RecipeInputs';
import { hasControl, RecordField } from '@/components/fields/RecordField';
import { layout } from '@/components/theme/layout';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/Rows';
import { useDisplay } from '@/hooks/useDisplay';
import { describeRecipe } from '@/redux/model/display/bagRecipe';
import { ENTITY_FIELDS, FIELD, keysOf, RECIPE_KEYS } from '@/redux/model/records/fields';
import { withMarks } from '@/redux/model/values/numbers';
import { joinFacts } from '@/redux/model/values/text';
import { Fold } from './Fold';
import { Offers } from './Offers';

/** @import { Bean } from '@/redux/model/records/records' */
/** @typedef {keyof Bean & keyof typeof FIELD} Key */

/** @type {Key[]} */
const FIRST_KEYS = ['name', 'roaster', 'roastDate'];

/** @type {Key[]} */
const COFFEE_KEYS = ['region', 'variety', 'flavours', 'link', 'isDecaf', 'buyAgain'];

/** A bag is weighed on its page. */
const KEYS_SET_ELSEWHERE = ['weighedG'];

const DETAIL_KEYS = /** @type {Key[]} */ (
  difference(keysOf(ENTITY_FIELDS.beans.filter(hasControl)), FIRST_KEYS, COFFEE_KEYS, RECIPE_KEYS, KEYS_SET_ELSEWHERE)
);

/** @param {Bean} bean */
const describeDetails = ({ origin, process, bagWeightG }) =>
  joinFacts(origin, process, bagWeightG !== null && `${withMarks(bagWeightG)} g`);

/** @param {Bean} bean */
const describeCoffee = ({ region, variety, flavours, isDecaf, buyAgain }) =>
  joinFacts(region, variety, flavours, isDecaf && FIELD.isDecaf.label(), buyAgain && FIELD.buyAgain.label());

/**
 * What is printed on the front of a bag comes first, and the rest is folded.
 * @param {object} props
 * @param {ReturnType<typeof import('@/hooks/useForm').useForm<'beans'>>} props.form
 * @param {Bean[]} props.beans
 * @param {boolean} props.focusesName
 * @param {boolean} props.offersCoffees
 */
export function BeanFields({ form, beans, focusesName, offersCoffees }) {
  const display = useDisplay();
  const [typedKey, setTypedKey] = useState('');
  const [wasFrozen] = useState(form.valid.frozenDate !== null);

  /** @param {Key} key */
  const control = (key) => (
    <View key={key} style={layout.tight}>
      <RecordField
        field={FIELD[key]}
        autoFocus={key === 'name' && focusesName}
        {...form.field(key)}
        onFocus={() => setTypedKey(key)}
      />
      {typedKey === key && FIELD[key].kind === 'text' && (
        <Offers
          field={FIELD[key]}
          text={form.values[key]}
          beans={beans}
          offersCoffees={offersCoffees}
          onChange={form.change}
        />
      )}
      {key === 'thawedDate' && wasFrozen && form.changedKeys.includes('frozenDate') && (
        <Notice
          text={t`The age of this bag’s shots follows these dates. To freeze it a second time, use Freeze on its page.`}
        />
      )}
    </View>
  );
  const [flagKeys, textKeys] = partition(COFFEE_KEYS, (key) => FIELD[key].kind === 'flag');
  /** @param {readonly Key[]} keys */
  const foldOf = (keys) => ({
    startsOpen: keys.some((key) => form.changedKeys.includes(key)),
    hasError: keys.some((key) => form.field(key).error),
  });

  return (
    <>
      {FIRST_KEYS.map(control)}
      <View>
        <Fold
          title={t`More details`}
          summary={describeDetails(form.valid) || t`Origin, roast level, weight, price, freezing and notes`}
          {...foldOf(DETAIL_KEYS)}
        >
          {DETAIL_KEYS.map(control)}
        </Fold>
        <Fold
          title={t`About the coffee`}
          summary={describeCoffee(form.valid) || t`Farm, variety, flavours, link, decaf and “Buy again”`}
          {...foldOf(COFFEE_KEYS)}
        >
          {textKeys.map(control)}
          <Card>
            {flagKeys.map((key) => (
              <SwitchRow key={key} title={FIELD[key].label()} {...form.field(key)} />
            ))}
          </Card>
        </Fold>
        <Fold
          title={t`Recipe`}
          summary={describeRecipe(form.valid, display) || t`The dose, yield and time that you aim for`}
          {...foldOf(RECIPE_KEYS)}
        >
          <RecipeInputs recipe={form.valid} field={form.field} onChange={form.change} />
        </Fold>
      </View>
    </>
  );
}
