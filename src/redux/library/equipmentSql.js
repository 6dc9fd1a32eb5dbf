import { findRecord, NEWEST_FIRST, selectManyRecords, selectRecords, upsertRecords } from '@/redux/database/tables';
import { withChanges } from '@/redux/model/records/edits';
import { EQUIPMENT_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { repeatingEvents } from '@/redux/model/records/upkeep';
import { writeItemDraft } from './itemDrafts';

/** @import { Sql } from '@/redux/database/database' */
/** @import { EquipmentEvent, LibraryKind } from '@/redux/model/records/records' */
/** @import { Moment } from '@/redux/model/values/time' */
/** @typedef {{ kind: Exclude<LibraryKind, 'beans'>, id: string }} EquipmentKey */

/**
 * @typedef {object} ServedBean
 * @property {string} beanId
 * @property {number} shots
 * @property {number} grams
 * @property {number} withoutDose
 * @property {string} lastUse
 * @property {string | null} latestSetting Only on a grinder's page.
 * @property {string | null} bestSetting The grind setting of the bean's personal best, when it was ground on this
 *   grinder.
 */

const SETTINGS = `
  (SELECT grindSetting FROM shots INDEXED BY shots_by_bean
   WHERE beanId = served.beanId AND grinderId = ? AND grindSetting IS NOT NULL ${NEWEST_FIRST} LIMIT 1) AS latestSetting,
  (SELECT grindSetting FROM shots INDEXED BY one_best_per_bean WHERE beanId = served.beanId AND isPersonalBest = 1 AND grinderId = ?) AS bestSetting`;

/**
 * Newest first, each with the shots and grams since.
 * @param {Sql} sql
 * @param {EquipmentKey} key
 */
async function selectEvents(sql, { kind, id }) {
  const key = REFERENCE_KEYS[kind];
  const latestFirst = 'ORDER BY happenedAt DESC, createdAt DESC, id';
  // Each shot is read once, for the latest event before it.
  /** @type {{ shots: number, grams: number, withoutDose: number }[]} */
  const since = await sql.all(
    `SELECT sum(count(serial)) OVER later AS shots, total(total(doseG)) OVER later AS grams,
       sum(count(serial) - count(doseG)) OVER later AS withoutDose
     FROM (SELECT happenedAt, row_number() OVER listed AS place, lag(happenedAt, 1, '~') OVER listed AS until
           FROM events WHERE ${key} = ? WINDOW listed AS (${latestFirst}))
     LEFT JOIN shots ON ${key} = ? AND pulledAt >= happenedAt AND pulledAt < until
     GROUP BY place WINDOW later AS (ORDER BY place) ORDER BY place`,
    [id, id],
  );
  const events = await selectManyRecords(sql, 'events', `WHERE ${key} = ? ${latestFirst}`, [id]);
  return events.map((event, index) => ({ ...event, ...since[index] }));
}

/**
 * @param {Sql} sql
 * @param {EquipmentKey} key
 */
export async function selectEquipmentPage(sql, { kind, id }) {
  const item = await findRecord(sql, kind, id);
  if (!item) return null;
  const isGrinder = kind === 'grinders';
  /** @type {ServedBean[]} */
  const beans = await sql.all(
    `SELECT *, ${isGrinder ? SETTINGS : 'NULL AS latestSetting, NULL AS bestSetting'} FROM (
       SELECT beanId, count(*) AS shots, total(doseG) AS grams, count(*) - count(doseG) AS withoutDose, max(pulledAt) AS lastUse
       FROM shots WHERE ${REFERENCE_KEYS[kind]} = ? GROUP BY +beanId
     ) AS served ORDER BY lastUse DESC`,
    isGrinder ? [id, id, id] : [id],
  );
  /** @param {string} order @returns {Promise<Moment | undefined>} */
  const shotAt = async (order) =>
    (
      await sql.all(`SELECT pulledAt, utcOffsetMinutes FROM shots WHERE ${REFERENCE_KEYS[kind]} = ? ${order} LIMIT 1`, [
        id,
      ])
    )[0];
  return {
    item,
    beans,
    events: await selectEvents(sql, { kind, id }),
    first: await shotAt('ORDER BY pulledAt'),
    last: await shotAt('ORDER BY pulledAt DESC'),
  };
}

/** Years of daily cleaning are thousands of events. Only the latest of each name and equipment can still repeat. */
const LATEST_EVENTS = `WHERE id IN (SELECT id FROM (
  SELECT id, max(happenedAt || createdAt) FROM events GROUP BY machineId, grinderId, basketId, name))`;

/**
 * The repeating events of all equipment that is not archived, each with the shots since.
 * @param {Sql} sql
 */
export async function selectUpkeep(sql) {
  const counted = [];
  for (const event of repeatingEvents(await selectRecords(sql, 'events', LATEST_EVENTS))) {
    for (const kind of EQUIPMENT_KINDS.filter((each) => event[REFERENCE_KEYS[each]] !== null)) {
      const key = REFERENCE_KEYS[kind];
      /** @type {{ id: string, name: string, shots: number } | null} */
      const item = await sql.one(
        `SELECT id, name, (SELECT count(*) FROM shots WHERE ${key} = item.id AND pulledAt >= ?) AS shots
         FROM ${kind} AS item WHERE id = ? AND NOT archived`,
        [event.happenedAt, event[key]],
      );
      if (item) counted.push({ kind, item, event: { ...event, shots: item.shots } });
    }
  }
  return counted;
}

/**
 * @param {Sql} sql
 * @param {{ event: EquipmentEvent, draftId: string }} change
 */
export async function saveEvent(sql, { event, draftId }) {
  await writeItemDraft(sql, draftId, {});
  const stored = await findRecord(sql, 'events', event.id);
  await upsertRecords(sql, 'events', [stored ? withChanges(stored, event) : event]);
  return null;
}
