// Events that repeat. Those of one name on one piece of equipment are a series, and its latest says whether it goes on.
import orderBy from 'lodash/orderBy';
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';

import { valueKey } from './coffees';
import { REPEAT_KEYS } from './fields';
import { EQUIPMENT_KINDS, REFERENCE_KEYS } from './records';

/** @import { EquipmentEvent } from './records' */

/** @param {EquipmentEvent} event */
const seriesOf = (event) =>
  [...EQUIPMENT_KINDS.map((kind) => event[REFERENCE_KEYS[kind]]), valueKey(event.name)].join();

/**
 * The latest event of each series that repeats.
 * @template {EquipmentEvent} T
 * @param {T[]} events
 */
export const repeatingEvents = (events) =>
  uniqBy(orderBy(events, ['happenedAt', 'createdAt'], ['desc', 'desc']), seriesOf).filter((event) =>
    REPEAT_KEYS.some((key) => event[key] !== null),
  );

/**
 * The interval that a new event takes over from its series. Without it, recording the event again would end the series.
 * @param {EquipmentEvent} event
 * @param {EquipmentEvent[]} events
 * @returns {Partial<EquipmentEvent>}
 */
export const repeatOfSeries = (event, events) =>
  pick(
    repeatingEvents(events).find((other) => seriesOf(other) === seriesOf(event)),
    REPEAT_KEYS,
  );
