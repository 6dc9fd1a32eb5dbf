// Values that a form accepts, but that are most likely a slip. The user is asked before they are saved.
import { plural, t } from '@lingui/core/macro';

import { ENTITY_FIELDS } from '@/redux/model/records/fields';
import { asTyped } from '@/redux/model/values/numbers';
import { daysBetween, today } from '@/redux/model/values/time';
import { formatDay } from './dateText';

/** @import { Entity } from '@/redux/model/records/records' */
/** @typedef {Record<string, any>} AnyRecord */

/** A bag can be ordered before it is roasted, and a thaw can be planned. */
const LIKELY_DAYS_AHEAD = 14;

/** @type {(entity: Entity, before: AnyRecord, after: AnyRecord) => string[]} */
const describeDaysFarAhead = (entity, before, after) =>
  ENTITY_FIELDS[entity]
    .filter(({ key, kind }) => kind === 'day' && after[key] !== null && after[key] !== before[key])
    .flatMap((field) => {
      const [label, day, days] = [field.label(), formatDay(after[field.key]), daysBetween(today(), after[field.key])];
      return days > LIKELY_DAYS_AHEAD
        ? plural(days, { one: `${label}: ${day} is # day from now.`, other: `${label}: ${day} is # days from now.` })
        : [];
    });

/** @type {(before: AnyRecord, after: AnyRecord) => string[]} */
function describeLateDrip(before, { firstDripS = null, timeS = null }) {
  const isChanged = firstDripS !== before.firstDripS || timeS !== before.timeS;
  if (!isChanged || firstDripS === null || timeS === null || firstDripS <= timeS) return [];
  const [drip, time] = [asTyped(firstDripS), asTyped(timeS)];
  return [t`The first drip is at ${drip} s, after the shot’s time of ${time} s.`];
}

/**
 * What is unlikely in the values that a form has changed, in sentences. Empty when nothing is.
 * @type {(entity: Entity, before: AnyRecord, after: AnyRecord) => string}
 */
export const describeUnlikelyValues = (entity, before, after) =>
  [...describeDaysFarAhead(entity, before, after), ...describeLateDrip(before, after)].join('\n');
