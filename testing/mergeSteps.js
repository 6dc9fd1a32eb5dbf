// What a user does between two imports, on an app of `freshApps`.
import { mergeItems } from '@/redux/changes/changeSql';
import { findRecord } from '@/redux/database/tables';
import { selectMatchingIds } from '@/redux/history/historySql';
import { saveItem } from '@/redux/library/librarySql';
import { readForm } from '@/redux/model/records/form';
import { NO_FILTER } from '@/redux/model/records/historyFilter';
import { salvageRecord } from '@/redux/model/records/salvage';
import { changeShot } from '@/redux/shots/shotSql';
import { exportShots } from '@/redux/transfer/export/exportThunks';
import { applyImport } from '@/redux/transfer/import/importThunks';
import { selectQuarantineItem } from '@/redux/transfer/quarantine/listSql';
import { retryQuarantineItem } from '@/redux/transfer/quarantine/quarantineThunks';

/** Call it at the top of a test file. Each reading of the clock is then a second after the last. */
export function tickingClock() {
  let clock;
  beforeEach(() => {
    let now = Date.UTC(2027, 0, 5);
    clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 1000));
  });
  afterEach(() => clock.mockRestore());
}

export const edit = (app, id, changes) =>
  app.database.write((sql) => changeShot(sql, { id, changes, replacesBest: true }));

export const mark = (app, id) => edit(app, id, { isPersonalBest: true });

export const editItem = (app, kind, id, changes) =>
  app.database.write(async (sql) =>
    saveItem(sql, { kind, item: { ...(await findRecord(sql, kind, id)), ...changes } }),
  );

/** "Merge into…". It returns the change, for Undo. */
export const mergeInto = (app, kind, sourceId, targetId, bestId) =>
  app.database.write((sql) => mergeItems(sql, { kind, sourceId, targetId, bestId }));

export async function exportCsv(app) {
  await app.dispatch(exportShots('csv', NO_FILTER));
  return app.shared.at(-1).bytes.toString();
}

/** Merges a file, and returns the plan that its preview showed. */
export async function merge(app, file, answers) {
  const preview = await app.preview(file, answers);
  await app.dispatch(applyImport(preview, 'merge'));
  return preview.merge;
}

/** Merges one device's backup into another. */
export const send = async (from, to) => merge(to, await from.backup());

/** Merges a file with one choice for every record that offers it. */
export async function mergeChoosing(app, file, choice) {
  const { differences } = (await app.preview(file)).merge;
  const ids = differences.flatMap(({ offer }) => (offer?.choices.includes(choice) ? offer.id : []));
  return merge(app, file, Object.fromEntries(ids.map((id) => [id, choice])));
}

/** Oldest first, each with its bean's name. */
export async function shotsOf(app) {
  const { beans, shots } = await app.records();
  const order = ({ pulledAt, createdAt }) => pulledAt + createdAt;
  return shots
    .map((shot) => ({ ...shot, bean: beans.find(({ id }) => id === shot.beanId).name }))
    .sort((a, b) => order(a).localeCompare(order(b)));
}

export const bestsOf = async (app) =>
  (await app.records()).shots.filter(({ isPersonalBest }) => isPersonalBest).map(({ id }) => id);

/** Types into an item's correction form, and retries. */
export async function correctItem(app, item, typed) {
  const { record: shown } = await app.database.enqueue((sql) => selectQuarantineItem(sql, item.id));
  const { base, changes } = salvageRecord(item.entity, shown, await app.records(), item);
  const { record } = readForm(item.entity, base, { ...changes, ...typed }, 'C');
  await app.dispatch(retryQuarantineItem(item.id, item.entity, record));
}

/** Leaves the log as release 1.0.0 would have, with no import entries and no times for a shot's fields. */
export const forgetImports = (app) => app.connection.exec('DELETE FROM imported; UPDATE shots SET fieldTimes = NULL');

/** Merges each device's backup into the other, and returns the two plans. */
export const exchange = async (a, b) => [await send(a, b), await send(b, a)];

/** Runs a change that can be undone, such as `setItems`, and returns it. */
export const change = (app, job, choice) => app.database.write((sql) => job(sql, choice));

/** What a plan shows, as "topic: the fields". */
export const shownIn = ({ differences }) =>
  differences.map(({ offer, offered }) => `${offer?.topic}: ${Object.keys(offered)}`);

/** What "Select all" ticks under a filter. */
export const allOf = async (sql, filter) => ({ ids: await selectMatchingIds(sql, { ...NO_FILTER, ...filter }) });
