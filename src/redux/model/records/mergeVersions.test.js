import fc from 'fast-check';

import { aBean } from '@/testing/records';
import { withChanges } from './edits';
import { FIELD_GROUPS } from './fieldGroups';
import { timeOf } from './fieldTimes';
import { mergeVersions } from './mergeVersions';
import { validateRecord } from './validation';

// So few times that many changes tie, and some lie before the record was made.
const anyTime = fc.constantFrom('2025-01-01', '2026-12-01', '2026-12-02').map((day) => `${day}T08:00:00.000Z`);
const anyDay = fc.constantFrom('2026-11-02', '2026-11-04', '2026-11-06');
const anyChange = fc.oneof(
  fc.record({ origin: fc.constantFrom(null, 'Kenya', 'Peru') }),
  fc.record({ notes: fc.constantFrom(null, 'Plum', 'Thin', 'Plum\nSour') }),
  fc.record({ archived: fc.boolean() }),
  anyDay.map((day) => ({ frozenDate: day, thawedDate: null })),
  anyDay.map((day) => ({ frozenDate: '2026-11-02', thawedDate: day })),
);
const anyVersion = fc
  .array(fc.tuple(anyChange, anyTime), { maxLength: 4 })
  .map((changes) =>
    changes.reduce((bean, [values, at]) => withChanges(bean, values, { at }), aBean({ frozenDate: '2026-11-02' })),
  );
const merge = (a, b) => mergeVersions('beans', a, b).merged;

test('a merge is the same whichever version comes first, and however often it is done', () => {
  fc.assert(
    fc.property(anyVersion, anyVersion, (a, b) => {
      const merged = merge(a, b);
      expect([merge(b, a), merge(merged, a), merge(b, merged), merge(merged, merged)]).toEqual(Array(4).fill(merged));
    }),
    { numRuns: 2000 },
  );
});

test('its result is a record that the editor accepts, and that a backup carries whole', () => {
  fc.assert(
    fc.property(anyVersion, anyVersion, (a, b) => {
      const merged = merge(a, b);
      expect(FIELD_GROUPS.flatMap(({ rules }) => rules).filter(({ isBroken }) => isBroken(merged))).toEqual([]);
      expect(validateRecord('beans', JSON.parse(JSON.stringify(merged))).record).toEqual(merged);
    }),
    { numRuns: 1000 },
  );
});

test('a change gives a later time to the fields that it changes, and to no other, whatever the clock says', () => {
  fc.assert(
    fc.property(anyVersion, anyChange, anyTime, (before, values, at) => {
      const after = withChanges(before, values, { at });
      for (const key of ['origin', 'notes', 'archived', 'frozenDate', 'thawedDate']) {
        const order = timeOf(after, key).localeCompare(timeOf(before, key));
        expect(order).toBe(after[key] === before[key] ? 0 : 1);
      }
    }),
  );
});
