import { withChanges } from '@/redux/model/records/edits';
import { freshApps } from '@/testing/freshApps';
import { seededLog } from '@/testing/seededLog';
import { updateRecords, upsertRecords } from './tables';

const { openApp } = freshApps();
const LOG = seededLog({ shots: 20, beans: 2 });

test.each([
  ['a reference', () => ({ grinderId: LOG.grinders[1].id })],
  ['a searched field', () => ({ grindSetting: 'Très fin' })],
  ['a field that all of them lose', () => ({ doseG: null })],
  ['another field of each', (at) => (at % 2 ? { notes: null } : { yieldG: 0.1 + 0.2, utcOffsetMinutes: -720 })],
  ['nothing', () => ({})],
])('an update of %s leaves the rows that writing them whole does', async (_, changesAt) => {
  const versions = LOG.shots.slice(5).map((stored, at) => ({ stored, changed: withChanges(stored, changesAt(at)) }));
  const records = versions.map(({ changed }) => changed);
  async function rowsAfter(write) {
    const { database, connection } = await openApp(LOG);
    await database.write(write);
    return connection.prepare('SELECT * FROM shots').all();
  }
  expect(await rowsAfter((sql) => updateRecords(sql, 'shots', versions))).toEqual(
    await rowsAfter((sql) => upsertRecords(sql, 'shots', records)),
  );
});
