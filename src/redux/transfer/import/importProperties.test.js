import fc from 'fast-check';
import isEqual from 'lodash/isEqual';

import { UserError } from '@/redux/model/problems/errors';
import { changedKeys } from '@/redux/model/records/edits';
import { isBlank } from '@/redux/model/records/fields';
import { ENTITIES } from '@/redux/model/records/records';
import { deleteAllData } from '@/redux/transfer/recovery/deleteThunks';
import { arbitraryLog } from '@/testing/arbitraryLog';
import { backupOf } from '@/testing/backupOf';
import { byId } from '@/testing/dataApp';
import { freshApps } from '@/testing/freshApps';
import { contentOf } from '@/testing/records';
import { applyImport, previewImport } from './importThunks';

const { openApp } = freshApps();

/** A file that was edited by hand: some records are broken, repeated, missing or marked as best. */
const untidyLog = fc
  .tuple(
    arbitraryLog,
    fc.array(
      fc.tuple(fc.constantFrom(...ENTITIES, 'shots', 'shots'), fc.nat(), fc.nat(4), fc.jsonValue({ maxDepth: 1 })),
      { maxLength: 5 },
    ),
  )
  .map(([log, edits]) => {
    const lists = JSON.parse(JSON.stringify(log));
    for (const [entity, position, kind, junk] of edits) {
      const list = lists[entity];
      const index = position % Math.max(list.length, 1);
      const record = list[index] ?? {};
      const replacements = [
        [],
        [junk],
        [record, record],
        [{ ...record, notes: junk }],
        [{ ...record, isPersonalBest: true }],
      ];
      list.splice(index, 1, ...replacements[kind]);
    }
    return lists;
  });

/** A preview in which each question that has no usual answer is answered. */
async function answered(app, file) {
  const open = (await app.preview(file)).merge.differences.filter(({ offer }) => offer?.choice === null);
  return app.preview(file, Object.fromEntries(open.map(({ offer }) => [offer.id, 'local'])));
}

test('export, wipe and Replace give back every field exactly', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryLog, async (log) => {
      const app = await openApp(log);
      const file = await app.backup();
      await app.dispatch(deleteAllData());
      expect(await app.records()).toEqual(byId({}));
      await app.import(file, 'replace');
      expect(await app.records()).toEqual(byId(log));
    }),
    { numRuns: 60 },
  );
});

test('merging twice equals merging once, and loses nothing local', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryLog, untidyLog, async (local, incoming) => {
      const app = await openApp(local);
      await app.dispatch(applyImport(await answered(app, backupOf(incoming)), 'merge'));
      const once = [await app.records(), await app.quarantine()];
      await app.import(backupOf(incoming));
      expect([await app.records(), await app.quarantine()]).toEqual(once);

      for (const entity of ENTITIES) {
        for (const before of local[entity]) {
          const after = once[0][entity].find(({ id }) => id === before.id);
          // A blank can be filled, and a bean without a best takes the file's, which is no edit.
          const replaced = changedKeys(before, after).filter((key) => !isBlank(before[key]));
          expect(after.updatedAt > before.updatedAt || replaced.length === 0).toBe(true);
        }
      }
    }),
    { numRuns: 60 },
  );
});

test("the preview's counts are what the import then does", async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryLog, untidyLog, fc.constantFrom('merge', 'replace'), async (local, incoming, mode) => {
      const app = await openApp(local);
      const preview = await answered(app, backupOf(incoming));
      expect(await app.dispatch(applyImport(preview, mode))).toEqual(preview[mode].outcome);

      const [stored, quarantine] = [await app.records(), await app.quarantine()];
      for (const entity of ENTITIES) {
        const before = new Map(mode === 'merge' ? local[entity].map((record) => [record.id, record]) : []);
        const added = stored[entity].length - before.size;
        const updated = stored[entity].filter(
          (record) => before.has(record.id) && !isEqual(contentOf(before.get(record.id)), contentOf(record)),
        ).length;
        const quarantined = quarantine.filter((item) => item.entity === entity).length;
        const unchanged = incoming[entity].length - added - updated - quarantined;
        expect(preview[mode].outcome.tallies[entity]).toEqual({ added, updated, unchanged, quarantined });
      }
    }),
    { numRuns: 60 },
  );
});

test('a damaged backup never crashes the reader, changes nothing, and replaces only with its true content', async () => {
  const [local] = fc.sample(arbitraryLog, 1);
  const app = await openApp(local);
  const damage = fc.record({
    at: fc.nat(),
    cut: fc.oneof(fc.nat(40), fc.constant(Infinity)),
    put: fc.uint8Array({ maxLength: 2 }),
  });
  const endings = new Set();
  await fc.assert(
    fc.asyncProperty(arbitraryLog, damage, async (log, { at, cut, put }) => {
      const whole = Buffer.from(backupOf(log));
      const start = at % whole.length;
      const bytes = Buffer.concat([whole.subarray(0, start), put, whole.subarray(start + cut)]);
      const file = await app.open(bytes).catch((error) => {
        expect(error).toBeInstanceOf(UserError);
      });
      const preview = file?.source && (await app.dispatch(previewImport(file, {})));
      if (preview?.replace) expect(byId(preview.replace.writes)).toEqual(byId(log));
      endings.add(preview ? preview.backup?.checksum : file ? 'damaged' : 'refused');
    }),
    { numRuns: 300 },
  );
  expect([...endings]).toEqual(expect.arrayContaining(['damaged', 'invalid']));
  expect(await app.records()).toEqual(byId(local));
  expect(await app.quarantine()).toEqual([]);
  expect(await app.snapshots()).toEqual([]);
});
