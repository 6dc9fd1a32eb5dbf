import { preferencesChanged } from '@/redux/app/preferencesSlice';
import { RECORDS_PER_PAGE } from '@/redux/transfer/job/paging';
import { backupOf } from '@/testing/backupOf';
import { byId } from '@/testing/dataApp';
import { freshApps } from '@/testing/freshApps';
import { sample } from '@/testing/readLog';
import { aBean, aShot } from '@/testing/records';
import { seededLog } from '@/testing/seededLog';
import { applyImport, keepDamagedFile } from './importThunks';

const { openApp } = freshApps();

const [EARLIER, LATER] = ['2026-10-01T08:00:00.000Z', '2026-12-01T08:00:00.000Z'];
const beans = [aBean()];
const bestsOf = async (app) => (await app.records()).shots.filter((shot) => shot.isPersonalBest).map(({ id }) => id);

describe('the samples', () => {
  test('a shot with an unknown bean goes to quarantine, the rest import, and a snapshot exists', async () => {
    const app = await openApp();
    await app.import(sample('backup-unknown-bean.json'));
    const counts = Object.entries(await app.records()).flatMap(([kind, { length }]) =>
      length ? [[kind, length]] : [],
    );
    expect(Object.fromEntries(counts)).toEqual({ beans: 2, machines: 1, grinders: 1, baskets: 1, shots: 3 });
    expect(await app.quarantine()).toMatchObject([
      { entity: 'shots', sourceFile: 'file.json', reason: 'Its bean is not in the library.' },
    ]);
    expect(await app.snapshots()).toMatchObject([{ reason: 'before_merge', counts: { shots: 0 } }]);
  });

  test.each([
    ['as it is', (text) => text],
    ['re-indented', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
    ['with CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['with a byte-order mark', (text) => `\ufeff${text}`],
    ['with escaped letters', (text) => text.replace('é', '\\u00e9')],
  ])('backup.json has a valid checksum %s', async (_, change) => {
    const { backup } = await (await openApp()).preview(change(sample('backup.json').toString()));
    expect(backup).toMatchObject({ checksum: 'valid', schemaVersion: 1, replaceBlocker: null });
  });
});

test.each([
  [/checksum does not match/, backupOf({ beans }).replace('Nyeri', 'Nyari')],
  [/no checksum/, backupOf({ beans }, { checksumSha256: undefined })],
  [/does not know the schema/, backupOf({ beans }, { schemaVersion: 2 })],
  [/no list of shots/, backupOf({ beans, shots: undefined })],
  [/no list of shots/, backupOf({ beans, shots: 'none' })],
])('Replace is blocked and Merge takes the valid records: %s', async (reason, file) => {
  const app = await openApp({ beans: [aBean({ id: 'local' })] });
  await expect(app.import(file, 'replace')).rejects.toThrow(reason);
  await app.import(file);
  expect((await app.records()).beans.map(({ id }) => id)).toEqual(['bean', 'local']);
});

describe('Merge', () => {
  test('takes the newer record, and keeps the local one on a tie', async () => {
    const app = await openApp({ beans, shots: ['a', 'b', 'c'].map((id) => aShot({ id, notes: 'local' })) });
    const shots = [{ id: 'a', updatedAt: LATER }, { id: 'b' }, { id: 'c', updatedAt: EARLIER }, { id: 'd' }];
    const outcome = await app.import(backupOf({ shots: shots.map((shot) => aShot({ ...shot, notes: 'file' })) }));
    expect((await app.records()).shots.map(({ notes }) => notes)).toEqual(['file', 'local', 'local', 'file']);
    expect(outcome).toMatchObject({ keptNewer: 1, tallies: { shots: { added: 1, updated: 1, unchanged: 2 } } });
  });

  test('keeps the local personal best, and reports it', async () => {
    const app = await openApp({ beans, shots: [aShot({ id: 'mine', isPersonalBest: true })] });
    const outcome = await app.import(
      backupOf({ shots: [aShot({ id: 'theirs', isPersonalBest: true, updatedAt: LATER })] }),
    );
    expect(await bestsOf(app)).toEqual(['mine']);
    expect(outcome).toMatchObject({
      conflicts: [{ beanId: 'bean', keeps: 'local' }],
      tallies: { shots: { added: 1 } },
    });
  });

  test('does not follow a mark that the other device moved, and reports it', async () => {
    const app = await openApp({ beans, shots: [aShot({ id: 'old', isPersonalBest: true })] });
    const shots = [aShot({ id: 'new', isPersonalBest: true }), aShot({ id: 'old', updatedAt: LATER })];
    expect((await app.import(backupOf({ shots }))).conflicts).toMatchObject([{ beanName: 'Nyeri AA', keeps: 'local' }]);
    expect(await bestsOf(app)).toEqual(['old']);
  });

  test('keeps local preferences, while Replace takes those of the file', async () => {
    const app = await openApp();
    app.dispatch(preferencesChanged({ decimals: 2 }));
    const file = backupOf({ beans, preferences: { tempUnit: 'F', decimals: 0, lastBeanId: 'gone' } });
    await app.import(file);
    expect(app.getState().preferences).toMatchObject({ tempUnit: 'C', decimals: 2 });
    await app.import(file, 'replace');
    expect(await app.device.keyValues.get('preferences')).toEqual({
      tempUnit: 'F',
      decimals: 0,
      lastBeanId: null,
      editorFields: {},
      language: null,
    });
  });
});

test('each kind of bad record is quarantined with its reason', async () => {
  const app = await openApp();
  const shots = [
    aShot({ id: 'twin', notes: 'older' }),
    aShot({ id: 'twin', notes: 'newer', updatedAt: LATER }),
    aShot({ id: 'heavy', doseG: 900, notes: 'a\0b' }),
    aShot({ id: 'orphan', grinderId: 'gone' }),
    null,
    null,
  ];
  const outcome = await app.import(backupOf({ beans: [aBean({ previousBagId: 'gone' })], shots }));
  expect(await app.records()).toEqual(byId({ beans, shots: [shots[1]] }));
  expect(outcome.unlinkedBags).toBe(1);
  expect((await app.quarantine()).map(({ reason, rawJson }) => [reason, JSON.parse(rawJson)])).toEqual([
    ['Another shot in the file has the same id.', shots[0]],
    ['Dose must be a number from 0 to 200 g. Notes has a character that cannot be stored.', shots[2]],
    ['This is not a record with named fields.', null],
    ['This is not a record with named fields.', null],
    ['Its grinder is not in the library.', shots[3]],
  ]);
});

test.each([
  [/cut off/, backupOf({ beans }).slice(0, -60)],
  [/no “data” section/, backupOf({}, { data: [] })],
])('an unreadable backup can be kept in quarantine as one item: %s', async (reason, text) => {
  const app = await openApp();
  const file = await app.open(text);
  await app.dispatch(keepDamagedFile(file));
  await app.dispatch(keepDamagedFile(file));
  expect(await app.quarantine()).toMatchObject([
    { entity: 'file', reason: expect.stringMatching(reason), rawJson: text },
  ]);
});

describe("another app's file", () => {
  test('never replaces the log, and waits for its answers', async () => {
    const app = await openApp();
    await expect(app.import(sample('plain.csv'), 'replace')).rejects.toThrow('Only a backup');
    await expect(app.import(sample('day-or-month.csv'))).rejects.toThrow('Answer the remaining question');
    expect(await app.records()).toEqual(byId({}));
  });

  test('never overwrites a local record, even an older one', async () => {
    const app = await openApp();
    await app.import(sample('plain.csv'));
    app.connection.exec("UPDATE shots SET notes = 'edited', updatedAt = '2001-01-01T00:00:00.000Z'");
    const edited = await app.records();
    expect((await app.import(sample('plain.csv'))).tallies.shots).toMatchObject({ added: 0, unchanged: 3 });
    expect(await app.records()).toEqual(edited);
  });
});

test('a log of several pages makes the round trip, with progress', async () => {
  const log = seededLog({ shots: 4000 });
  const file = await (await openApp(log)).backup();
  expect(JSON.parse(file).checksumSha256).toBe(JSON.parse(backupOf(JSON.parse(file).data)).checksumSha256);

  const app = await openApp();
  const preview = await app.preview(file);
  let now = 0;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => (now += 500));
  const reports = [];
  await app.dispatch(applyImport(preview, 'replace', (progress) => reports.push(progress)));
  clock.mockRestore();
  expect(await app.records()).toEqual(byId(log));
  // The last report comes before the last page.
  const { fraction } = reports.findLast(({ step }) => step === 'Writing records');
  expect(fraction).toBeCloseTo(1 - RECORDS_PER_PAGE / log.shots.length, 1);
});
