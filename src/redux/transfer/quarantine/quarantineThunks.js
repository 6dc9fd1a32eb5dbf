import { t } from '@lingui/core/macro';

import { selectFollower } from '@/redux/changes/deletionsSql';
import { findRecord } from '@/redux/database/tables';
import { addObject, toUtf8 } from '@/redux/model/formats/backupFormat';
import { exportName } from '@/redux/model/formats/exportName';
import { UserError } from '@/redux/model/problems/errors';
import { describeReasons } from '@/redux/model/problems/problems';
import { ADD_AGAIN } from '@/redux/model/readers/plan/addAgain';
import { comparableInQuarantine } from '@/redux/model/readers/plan/comparable';
import { NO_SHEET } from '@/redux/model/readers/plan/importEntries';
import { planImport } from '@/redux/model/readers/plan/plan';
import { checkRecords } from '@/redux/model/readers/plan/planRecords';
import { contentKeys } from '@/redux/model/records/fields';
import { byEntity } from '@/redux/model/records/counts';
import { ENTITIES } from '@/redux/model/records/records';
import { validateRecord } from '@/redux/model/records/validation';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { nextUpdateTime } from '@/redux/model/values/time';
import { logChanged } from '@/redux/transfer/job/jobContext';
import { eachPage, RECORDS_PER_PAGE } from '@/redux/transfer/job/paging';
import { createPace } from '@/redux/transfer/job/progress';
import { selectLocalLog } from '@/redux/transfer/log/localLogSql';
import { storeImportEntries } from '@/redux/transfer/log/importEntriesSql';
import { writePlan } from '@/redux/transfer/log/planSql';
import { removeItems } from './quarantineSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Entity, Records } from '@/redux/model/records/records' */
/** @import { Thunk } from '@/redux/store' */
/** @import { OnProgress, Pace } from '@/redux/transfer/job/progress' */
/** @import { QuarantineItem } from './quarantineSql' */
/** @typedef {Record<Entity, Map<string, { itemId: string, record: Records[Entity] }>>} Candidates By record id. */

const GONE = /** @type {const} */ ({ code: 'quarantinedGone' });

/**
 * @param {Sql} sql
 * @param {string} condition
 * @param {(items: QuarantineItem[]) => unknown} visit
 */
const eachQuarantinePage = (sql, condition, visit) =>
  eachPage(
    (/** @type {QuarantineItem & { position: number } | undefined} */ last) =>
      sql.all(
        `SELECT rowid AS position, * FROM quarantine WHERE ${condition} AND rowid > ? ORDER BY rowid LIMIT ${RECORDS_PER_PAGE}`,
        [last?.position ?? 0],
      ),
    visit,
  );

/**
 * Moves valid records from quarantine into the log. It only adds, so it needs no snapshot: a record
 * whose id is taken, or whose bean or equipment is missing, stays where it is.
 * @param {Sql} sql
 * @param {Candidates} candidates
 * @param {Pace} pace
 */
async function release(sql, candidates, pace) {
  const pause = pace(t`Comparing with your log`);
  const local = await selectLocalLog(sql, pace);
  for (const entity of ENTITIES) {
    for (const id of (await local.updateTimes(entity, [...candidates[entity].keys()])).keys())
      candidates[entity].delete(id);
  }
  const records = byEntity((entity) => [...candidates[entity].values()].map(({ record }) => record));
  const checked = await checkRecords({ source: 'backup', records, rejected: [] }, pause);
  const plan = await planImport({ ...checked, hasLocalIds: true }, local, pause, { [ADD_AGAIN]: 'yes' });
  await writePlan(sql, plan, pace);
  const itemIds = ENTITIES.flatMap((entity) =>
    plan.writes[entity].flatMap(({ id }) => candidates[entity].get(id)?.itemId ?? []),
  );
  await removeItems(sql, itemIds);
  return { added: itemIds.length, unmarked: plan.outcome.conflicts.length, reason: plan.quarantined[0]?.reasons[0] };
}

/** @typedef {{ added: number, unmarked: number }} Released `unmarked` shots lost a personal-best mark to the local one. */

/**
 * Adds a corrected record, with an import entry so that its file does not quarantine it again.
 * If its id is taken, it gets a new one and overwrites nothing.
 * @param {string} itemId
 * @param {Entity} entity
 * @param {Records[Entity]} corrected
 * @returns {Thunk<Promise<Released>>}
 */
export const retryQuarantineItem =
  (itemId, entity, corrected) =>
  async (dispatch, _getState, { database, device }) => {
    const released = await database.write(async (sql) => {
      const item = await sql.one('SELECT rawJson FROM quarantine WHERE id = ?', [itemId]);
      if (!item) throw new UserError(GONE);
      const isMerged = (await selectFollower(sql))(entity, corrected.id) !== corrected.id;
      const id = isMerged || (await findRecord(sql, entity, corrected.id)) ? device.newId() : corrected.id;
      const record = { ...corrected, id, updatedAt: nextUpdateTime(corrected.updatedAt) };
      const candidates = byEntity((kind) => new Map(kind === entity ? [[id, { itemId, record }]] : []));
      const pace = createPace(device);
      const result = await release(sql, candidates, pace);
      if (result.reason) throw new UserError(result.reason);
      const fileValues = comparableInQuarantine(entity, JSON.parse(item.rawJson), contentKeys(entity));
      await storeImportEntries(
        sql,
        [{ entity, id: itemId, localId: id, source: NO_SHEET, fileValues }],
        pace(t`Recording what was imported`),
      );
      return result;
    });
    dispatch(logChanged());
    return released;
  };

/**
 * Adds every record that can be stored as it is, such as the shots of a bean that has since been corrected.
 * @param {OnProgress} [onProgress]
 * @returns {Thunk<Promise<Released>>}
 */
export const retryQuarantine =
  (onProgress) =>
  async (dispatch, _getState, { database, device }) => {
    const pace = createPace(device, onProgress);
    const released = await database.write(async (sql) => {
      /** @type {QuarantineItem[]} */
      const items = [];
      await eachQuarantinePage(sql, "entity <> 'file'", (page) => void items.push(...page));
      /** @type {Candidates} */
      const candidates = byEntity(() => new Map());
      await eachWithPauses(items, pace(t`Checking records`), ({ id: itemId, entity, rawJson }) => {
        const kind = /** @type {Entity} */ (entity);
        const { record } = validateRecord(kind, JSON.parse(rawJson));
        if (record && !candidates[kind].has(record.id)) candidates[kind].set(record.id, { itemId, record });
      });
      return release(sql, candidates, pace);
    });
    dispatch(logChanged());
    return released;
  };

/** @param {QuarantineItem} item */
const toExported = ({ createdAt, sourceFile, entity, reason, rawJson }) => ({
  createdAt,
  sourceFile,
  entity,
  reason: describeReasons(JSON.parse(reason)),
  ...(entity === 'file' ? { text: rawJson } : { record: JSON.parse(rawJson) }),
});

/**
 * @param {Sql} sql
 * @param {string | null} id
 * @param {import('@/redux/model/formats/backupFormat').AddText} add
 */
async function addItems(sql, id, add) {
  if (id === null) {
    return addObject(add, (file) =>
      file.addList('items', (append) => eachQuarantinePage(sql, 'true', (page) => append(page.map(toExported)))),
    );
  }
  const item = await sql.one('SELECT * FROM quarantine WHERE id = ?', [id]);
  if (!item) throw new UserError(GONE);
  await add(item.entity === 'file' ? item.rawJson : JSON.stringify({ items: [toExported(item)] }, null, 2));
}

/**
 * Shares one item, or all of them. A damaged file on its own comes back as it was, to be mended by hand.
 * @param {string | null} id
 * @returns {Thunk<Promise<unknown>>}
 */
export const exportQuarantine =
  (id) =>
  async (_dispatch, _getState, { database, device }) => {
    const name = exportName('quarantine', new Date().toISOString(), 'json');
    const file = await database.enqueue((sql) =>
      device.sharing.prepare(name, 'application/json', (append) => addItems(sql, id, (text) => append(toUtf8(text)))),
    );
    return device.sharing.share(file);
  };
