// Two devices edit, mark and merge in any order, through backups and through CSV files. manyDevices.test.js has the rest.
import fc from 'fast-check';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';

import { ENTITIES } from '@/redux/model/records/records';
import { addShot } from '@/redux/shots/shotSql';
import { freshApps } from '@/testing/freshApps';
import { edit, editItem, exportCsv, mark, merge, tickingClock } from '@/testing/mergeSteps';
import { aBean, aShot } from '@/testing/records';

const { openApp } = freshApps();
tickingClock();

const on = (day) => `2026-11-1${day}T08:00:00.000Z`;
const shotOn = (day, beanId) =>
  aShot({ id: `shot-${day}`, beanId, pulledAt: on(day), createdAt: on(day), updatedAt: on(day) });
const START = {
  beans: [aBean({ id: 'kenya', origin: 'Kenya' }), aBean({ id: 'brazil', name: 'Cerrado', bagWeightG: 250 })],
  shots: [
    { ...shotOn(0, 'kenya'), isPersonalBest: true },
    shotOn(1, 'kenya'),
    shotOn(2, 'brazil'),
    shotOn(3, 'brazil'),
  ],
};

const ACTIONS = ['weigh', 'weigh', 'weigh', 'bean', 'add', 'mark', 'mark', 'backup', 'csv', 'merge', 'merge', 'send'];
const action = fc.record({ kind: fc.constantFrom(...ACTIONS), device: fc.nat(1), pick: fc.nat(11) });

const contentOf = (record) => omit(record, 'createdAt', 'updatedAt', 'fieldTimes', 'isPersonalBest');
const everyRecord = (log) => ENTITIES.flatMap((entity) => log[entity]);
const bestsByBean = ({ shots }) => shots.filter((shot) => shot.isPersonalBest).map(({ beanId, id }) => [beanId, id]);

/** Merges a file, and checks that against `edits`: for each record, the turn of the edit that a log holds. */
async function checkedMerge({ app, edits }, file) {
  const before = await app.records();
  const { differences } = await merge(app, file.content);
  const after = await app.records();

  expect(bestsByBean(after)).toEqual(expect.arrayContaining(bestsByBean(before)));
  expect(Object.keys(Object.fromEntries(bestsByBean(after)))).toHaveLength(bestsByBean(after).length);
  for (const old of everyRecord(before)) {
    const now = everyRecord(after).find(({ id }) => id === old.id);
    const theirs = everyRecord(file.log).find(({ id }) => id === old.id);
    const isLater = (file.edits[old.id] ?? 0) > (edits[old.id] ?? 0);
    expect(contentOf(now)).toEqual(contentOf(isLater ? theirs : old));
    if (isEqual(omit(now, 'updatedAt', 'fieldTimes'), omit(old, 'updatedAt', 'fieldTimes'))) continue;
    expect(differences).toContainEqual(
      expect.objectContaining({ local: old, result: { ...now, updatedAt: expect.any(String) } }),
    );
  }
  expect(after.shots.map(({ id }) => id)).toEqual(expect.arrayContaining(file.log.shots.map(({ id }) => id)));
  for (const [id, turn] of Object.entries(file.edits)) edits[id] = Math.max(edits[id] ?? 0, turn);

  await merge(app, file.content);
  expect(await app.records()).toEqual(after);
  expect(await app.quarantine()).toEqual([]);
}

async function exported({ app, edits }, isCsv) {
  const log = await app.records();
  if (!isCsv) return { content: await app.backup(), log, edits: { ...edits } };
  // A table says nothing of a bean's details.
  return { content: await exportCsv(app), log, edits: omit(edits, ['kenya', 'brazil']), isCsv };
}

test('a best stays, an edit goes only for a later one that the preview showed, and merging again changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 6, maxLength: 16 }), async (actions) => {
      const devices = [
        { app: await openApp(START), edits: {} },
        { app: await openApp(START), edits: {} },
      ];
      const files = [];
      for (const [index, { kind, device, pick }] of actions.entries()) {
        const [here, turn] = [devices[device], index + 1];
        const { beans, shots } = await here.app.records();
        const [shot, bean] = [shots[pick % shots.length], beans[pick % 2]];
        const changes = kind === 'weigh' && { doseG: turn };
        if (changes) await edit(here.app, shot.id, changes);
        if (kind === 'bean') await editItem(here.app, 'beans', bean.id, { process: `turn ${turn}` });
        if (changes || kind === 'bean') here.edits[changes ? shot.id : bean.id] = turn;
        if (kind === 'mark') await mark(here.app, shot.id);
        if (kind === 'add') {
          const now = new Date(Date.now()).toISOString();
          const added = aShot({ id: `new-${turn}`, beanId: bean.id, pulledAt: now, createdAt: now, updatedAt: now });
          await here.app.database.write((sql) => addShot(sql, { shot: added }));
        }
        if (kind === 'backup' || kind === 'csv') files.push(await exported(here, kind === 'csv'));
        if (kind === 'merge' && files.length > 0) await checkedMerge(here, files[pick % files.length]);
        if (kind === 'send') await checkedMerge(devices[1 - device], await exported(here));
      }

      await checkedMerge(devices[0], await exported(devices[1]));
      await checkedMerge(devices[1], await exported(devices[0]));
      const [a, b] = await Promise.all(devices.map(async ({ app }) => everyRecord(await app.records()).map(contentOf)));
      expect(a).toEqual(b);
    }),
    { numRuns: 30 },
  );
});
