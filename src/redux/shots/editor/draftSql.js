// Unsaved shots. They are rows of the log's own database, so a save and the end of its draft are one commit.
import * as v from '@badrap/valita';

import { selectFollower } from '@/redux/changes/deletionsSql';
import { transaction } from '@/redux/database/database';
import { findRecord } from '@/redux/database/tables';
import { withItemsOf } from '@/redux/model/records/merges';
import { TEMP_UNIT } from '@/redux/model/records/preferences';
import { INSTANT_TEXT } from '@/redux/model/values/withDefaults';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Device } from '@/redux/device/device' */
/** @import { ShotDraft } from '@/redux/model/records/shotDraft' */

const MOMENT = v.object({ pulledAt: INSTANT_TEXT, utcOffsetMinutes: v.number().nullable() }).nullable();

const DRAFT = v.object({
  id: v.string(),
  isEdit: v.boolean(),
  copyOf: v.string().nullable(),
  openedAt: INSTANT_TEXT,
  tempUnit: TEMP_UNIT,
  carried: v.record(),
  changes: v.record(),
  timedAt: MOMENT,
  measuredAt: MOMENT,
  timer: v.object({ status: v.string(), elapsedMs: v.number(), leftForeground: v.boolean() }),
});

/** Where release 1.0.0 kept its drafts, in key-value storage. */
const RELEASED_DRAFTS_KEY = 'shotDrafts';

/**
 * @param {Sql} sql
 * @param {ShotDraft} draft
 */
export const storeDraft = (sql, draft) =>
  sql.run('INSERT INTO shot_drafts (id, draft) VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET draft = excluded.draft', [
    draft.id,
    JSON.stringify(draft),
  ]);

/**
 * @param {Sql} sql
 * @param {string} id
 */
export const deleteDraft = (sql, id) => sql.run('DELETE FROM shot_drafts WHERE id = ?', [id]);

/** @param {Sql} sql */
export const deleteDrafts = (sql) => sql.exec('DELETE FROM shot_drafts; DELETE FROM item_drafts');

/**
 * @param {any} released A draft of release 1.0.0.
 * @returns {ShotDraft | null} null when it is damaged.
 */
function fromReleased(released) {
  const { target, id, openedAt, utcOffsetMinutes, tempUnit, changes, carryOver, timer } = released ?? {};
  const moment = { pulledAt: openedAt, utcOffsetMinutes };
  const draft = {
    id,
    isEdit: Boolean(target?.edit),
    copyOf: target?.copy ?? null,
    openedAt,
    tempUnit,
    carried: { ...carryOver?.carried, ...(target?.bean && { beanId: target.bean }) },
    changes,
    timedAt: timer?.elapsedMs > 0 ? moment : null,
    measuredAt: moment,
    timer: { ...timer, status: timer?.elapsedMs > 0 ? 'paused' : 'idle' },
  };
  return DRAFT.try(draft).ok ? /** @type {ShotDraft} */ (draft) : null;
}

/**
 * Moves the drafts of release 1.0.0 here. A browser may forget that their key was cleared, so the log notes each one.
 * @param {Sql} sql
 * @param {Device} device
 */
async function carryOverDrafts(sql, { keyValues, newId }) {
  const released = await keyValues.get(RELEASED_DRAFTS_KEY);
  if (!released) return;
  await transaction(sql, async () => {
    for (const draft of Object.values(released).flatMap((each) => fromReleased(each) ?? [])) {
      const { changes } = await sql.run('INSERT INTO carried_drafts (id) VALUES (?) ON CONFLICT DO NOTHING', [
        draft.id,
      ]);
      // That release could bring a draft back after its shot was saved.
      const isIdTaken = !draft.isEdit && (await findRecord(sql, 'shots', draft.id));
      if (changes > 0) await storeDraft(sql, isIdTaken ? { ...draft, id: newId() } : draft);
    }
  });
  await keyValues.set(RELEASED_DRAFTS_KEY, null);
}

/** The connections that have them. Looking again would hold up every opening of the editor. */
const haveReleasedDrafts = new WeakSet();

/**
 * Newest first, each with the shot that it edits.
 * @param {Sql} sql
 * @param {Device} device
 */
export async function selectDrafts(sql, device) {
  // On a full disk they wait where they are.
  if (!haveReleasedDrafts.has(sql))
    await carryOverDrafts(sql, device).then(
      () => haveReleasedDrafts.add(sql),
      () => {},
    );
  const rows = await sql.all('SELECT draft FROM shot_drafts WHERE json_valid(draft) ORDER BY rowid DESC');
  if (rows.length === 0) return [];
  const follow = await selectFollower(sql);
  const drafts = [];
  for (const row of rows) {
    /** @type {ShotDraft} */
    const stored = JSON.parse(row.draft);
    const draft = {
      ...stored,
      carried: withItemsOf(stored.carried, follow),
      changes: withItemsOf(stored.changes, follow),
      original: stored.original && withItemsOf(stored.original, follow),
    };
    drafts.push({ draft, edited: (draft.isEdit && (await findRecord(sql, 'shots', draft.id))) || null });
  }
  return drafts;
}
