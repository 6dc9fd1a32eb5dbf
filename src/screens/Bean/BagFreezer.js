import { t } from '@lingui/core/macro';

import { ThawRow } from '@/components/shots/ThawRow';
import { LinkRow } from '@/components/ui/Rows';
import { ShortList } from '@/components/ui/ShortList';
import { openItemEditor, openPortionEditor } from '@/hooks/routes';
import { useThaw } from '@/hooks/useThaw';
import { describeFreeze, describeFrozen, describePortion, namePortion } from '@/redux/model/display/freezerText';
import { ownFreezeOf } from '@/redux/model/records/portions';
import { hasFrozen, portionsThatAre } from '@/redux/model/records/stock';
import { joinLines } from '@/redux/model/values/text';

/** @import { Bean, Portion } from '@/redux/model/records/records' */
/** @import { Stock } from '@/redux/model/records/stock' */

/** @param {Portion} portion @param {string} facts */
const rowOf = (portion, facts) => ({
  key: portion.id,
  title: namePortion(portion),
  detail: joinLines(facts, portion.notes),
  onOpen: () => openPortionEditor(portion),
});

/**
 * What is in use comes first, then what is frozen, and then the past. `thaws` is there for what is frozen.
 * @param {Bean} bean
 * @param {Stock} stock
 * @returns {(ReturnType<typeof rowOf> & { thaws?: string | null })[]}
 */
function listRows(bean, stock) {
  /** @param {Parameters<typeof portionsThatAre>[1]} state */
  const portions = (state) =>
    portionsThatAre(stock, state).map((portion) => ({
      ...rowOf(portion, describePortion(portion)),
      ...(state === 'frozen' && { thaws: portion.id }),
    }));
  const ofBag = [
    ...ownFreezeOf(bean).map((freeze) => ({
      key: bean.id,
      title: t`Whole bag`,
      detail: describeFreeze(freeze),
      onOpen: () => openItemEditor('beans', { id: bean.id }),
      ...(stock.isFrozenByOwnDates && { thaws: null }),
    })),
    ...stock.bagFreezes.map((freeze) => ({
      ...rowOf(freeze, describeFreeze(freeze)),
      ...(!freeze.thawedDate && { thaws: null }),
    })),
  ];
  return [
    ...portions('thawed'),
    ...ofBag.filter((row) => 'thaws' in row),
    ...portions('frozen'),
    ...ofBag.filter((row) => !('thaws' in row)),
    ...portions('usedUp'),
  ];
}

/**
 * A bag's portions, and the times that the bag itself was frozen.
 * @param {{ bean: Bean, stock: Stock }} props
 */
export function BagFreezer({ bean, stock }) {
  const thaw = useThaw();
  return (
    <ShortList
      title={t`Freezer`}
      summary={hasFrozen(stock) && describeFrozen([stock])}
      items={listRows(bean, stock)}
      shownAtFirst={4}
      renderRow={({ key, thaws, onOpen, ...titles }) =>
        thaws === undefined ? (
          <LinkRow key={key} {...titles} onPress={onOpen} />
        ) : (
          <ThawRow key={key} {...titles} onOpen={onOpen} onThaw={() => thaw(bean.id, thaws)} />
        )
      }
    />
  );
}
