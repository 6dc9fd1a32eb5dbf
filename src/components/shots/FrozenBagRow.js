import { t } from '@lingui/core/macro';

import { describeFrozen, describeFrozenSince, nameNextToThaw } from '@/redux/model/display/freezerText';
import { bagNameOf } from '@/redux/model/display/itemText';
import { nextToThaw } from '@/redux/model/records/stock';
import { joinFacts, joinLines } from '@/redux/model/values/text';
import { ThawRow } from './ThawRow';

/** @import { Bean } from '@/redux/model/records/records' */

/**
 * What one bag has in the freezer. The button thaws the next of it.
 * @param {object} props
 * @param {{ bean: Bean, stock: import('@/redux/model/records/stock').Stock }} props.bag
 * @param {import('@/redux/model/display/format').Display} props.display
 * @param {(bean: Bean) => void} props.onOpen
 * @param {(beanId: string, portionId: string | null) => void} props.onThaw
 */
export function FrozenBagRow({ bag: { bean, stock }, display, onOpen, onThaw }) {
  const name = bagNameOf({ beanId: bean.id, beanName: bean.name }, display);
  const next = nextToThaw(stock);
  const nextName = next && nameNextToThaw(next);
  const facts = joinFacts(nextName && t`Next: ${{ portion: nextName }}`, bean.archived && t`Archived`);
  return (
    <ThawRow
      title={name}
      detail={joinLines(describeFrozen([stock]), describeFrozenSince(stock), facts)}
      what={joinFacts(name, nextName)}
      onOpen={() => onOpen(bean)}
      onThaw={() => onThaw(bean.id, next?.id ?? null)}
    />
  );
}
