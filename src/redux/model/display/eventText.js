import { plural, t } from '@lingui/core/macro';
import sortBy from 'lodash/sortBy';

import { EQUIPMENT_KINDS, NAME_KEYS, REFERENCE_KEYS } from '@/redux/model/records/records';

/** @import { NamedShot } from '@/redux/model/records/records' */
/** @import { Display } from './format' */

const MOST_NAMED = 3;

/**
 * "Flat 64: Burrs changed", for the latest events between two shots on equipment that either of them used.
 * @param {NamedShot[]} shots
 * @param {Display} display
 */
export function listEventsBetween(shots, { events = [] }) {
  const [from, to] = shots.map(({ pulledAt }) => pulledAt).sort();
  const between = events.filter(({ happenedAt }) => happenedAt > from && happenedAt <= to);
  const named = sortBy(between, 'happenedAt').flatMap((event) =>
    EQUIPMENT_KINDS.flatMap((kind) => {
      const key = REFERENCE_KEYS[kind];
      const equipment = event[key] && shots.find((shot) => shot[key] === event[key])?.[NAME_KEYS[kind]];
      return equipment ? t`${equipment}: ${{ event: event.name }}` : [];
    }),
  );
  const earlier = named.length - MOST_NAMED;
  return earlier > 0
    ? [plural(earlier, { one: '# earlier event', other: '# earlier events' }), ...named.slice(earlier)]
    : named;
}
