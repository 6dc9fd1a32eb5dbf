import { t } from '@lingui/core/macro';
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';

import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { LinkRow } from '@/components/ui/Rows';
import { searchTextOf } from '@/redux/model/display/itemText';
import { coffeeKey, followingBag, valuesInUse } from '@/redux/model/records/coffees';
import { FIELD } from '@/redux/model/records/fields';
import { toFormValues } from '@/redux/model/records/form';
import { foldForSearch, hasWords, searchWords } from '@/redux/model/values/search';
import { joinFacts } from '@/redux/model/values/text';

/** @import { Field } from '@/redux/model/records/fields' */
/** @import { FormValues } from '@/redux/model/records/form' */
/** @import { Bean } from '@/redux/model/records/records' */

const MOST_OFFERS = 4;
const OFFERED_KEYS = /** @type {const} */ (['roaster', 'origin', 'process']);

/**
 * What the log already has for the field of a bean that is being typed. Choosing a coffee makes the bean a new bag of it.
 * @param {{ field: Field, text: string, beans: Bean[], offersCoffees: boolean, onChange: (values: FormValues) => void }} props
 */
export function Offers({ field, text, beans, offersCoffees, onChange }) {
  const words = searchWords(text);
  const key = OFFERED_KEYS.find((each) => each === field.key);
  if (key) {
    const values = valuesInUse(beans, key).filter((value) => value !== text && hasWords(foldForSearch(value), words));
    return (
      values.length > 0 && (
        <ChipRow label={t`Already in your log`}>
          {values.slice(0, MOST_OFFERS).map((value) => (
            <Chip key={value} label={value} name={t`Use ${value}`} onPress={() => onChange({ [key]: value })} />
          ))}
        </ChipRow>
      )
    );
  }

  if (field !== FIELD.name || !offersCoffees || words.length === 0) return null;
  // The library has the newest bag first.
  const coffees = uniqBy(
    beans.filter((bean) => hasWords(searchTextOf(bean), words)),
    coffeeKey,
  ).slice(0, MOST_OFFERS);
  /** @param {Bean} bag */
  const follow = (bag) =>
    onChange(pick(toFormValues('beans', { ...bag, ...followingBag(bag) }, 'C'), Object.keys(followingBag(bag))));
  return (
    coffees.length > 0 && (
      <Card>
        {coffees.map((bag) => (
          <LinkRow
            key={bag.id}
            icon="plus"
            title={t`New bag of ${{ name: bag.name }}`}
            detail={joinFacts(bag.roaster, bag.origin)}
            onPress={() => follow(bag)}
          />
        ))}
      </Card>
    )
  );
}
