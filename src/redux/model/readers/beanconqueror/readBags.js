import { t } from '@lingui/core/macro';

import { placeItem } from '@/redux/model/readers/foreign/foreignRecords';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { byId } from '@/redux/model/values/ids';
import { asReadEarlier, toBean, toPortion } from './beanRecords';

/** @import { ReadContext } from '@/redux/model/readers/reading' */

/**
 * Places each bag in the library, and makes portions of its tubes.
 * @param {import('./bags').Bag[]} bags
 * @param {number | null} ratingScale
 * @param {Parameters<typeof placeItem>[3] & ReadContext} reading
 */
export async function readBags(bags, ratingScale, { matcher, notices, library, pause }) {
  const stored = byId(library.beans);
  const read = {
    /** By the id of a bean or a tube in the file, its bag's. @type {Map<string, string>} */
    beanIds: new Map(),
    /** By the id of a tube. @type {Map<string, import('@/redux/model/records/records').Portion>} */
    portions: new Map(),
    earlierBeans: new Map(),
  };
  await eachWithPauses(bags, pause, ({ whole, beans, tubes }) => {
    const id = placeItem('beans', whole.id, (noticesIfNew) => toBean(whole, ratingScale, noticesIfNew), {
      matcher,
      notices,
    });
    for (const bean of beans) read.beanIds.set(bean.id, id);
    read.earlierBeans.set(whole.id, asReadEarlier(beans[0]));
    if (tubes.length === 0) return;
    const bag = { ...toBean(whole, ratingScale, null), id };
    for (const tube of tubes) {
      read.portions.set(tube.id, toPortion(tube, bag, ratingScale, notices));
      if (tube.id !== id && stored.has(tube.id))
        notices.count(
          'beans',
          t`An earlier import made a bean of this tube. It becomes a portion of its bag, and its shots go along.`,
        );
    }
  });
  return read;
}
