// What a new shot starts from, and what the editor shows beside its fields.
import memoize from 'lodash/memoize';
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';

import { findRecord, selectRecords } from '@/redux/database/tables';
import { selectStock } from '@/redux/library/stockSql';
import { keysOf, SHOT_FIELDS } from '@/redux/model/records/fields';
import { EQUIPMENT_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { chosenId } from '@/redux/model/records/shotDraft';
import { filterIds } from '@/redux/model/values/idSets';
import { grindKey } from '@/redux/model/values/numbers';
import { selectEarlierBags, selectRoasterSettings } from '@/redux/shots/bagSql';
import { whereLastOf } from '@/redux/shots/orderSql';
import { selectBest, selectLast, selectPrevious } from '@/redux/shots/shotSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { NamedShot, Shot } from '@/redux/model/records/records' */
/** @import { ShotDraft } from '@/redux/model/records/shotDraft' */

/**
 * @typedef {object} Guide
 * @property {NamedShot | null} last
 * @property {NamedShot | null} best
 * @property {import('@/redux/model/records/stock').Stock | null} [stock] For the choice of a portion.
 * @property {string[]} grinds The grinder's recent settings, this bean's first.
 * @property {{ name: string, grindSetting: string }[]} [roasterSettings] For the first shot of a coffee, the grinder's
 *   last settings for other coffees from its roaster.
 */

const CARRIED = SHOT_FIELDS.filter(({ carried, refersTo }) => carried && !refersTo);
const GRINDER_KEYS = keysOf(CARRIED.filter(({ ofGrinder }) => ofGrinder));
const SHOTS_FOR_GRINDS = 30;

/** What a grinder without a known setting starts from. */
export const NO_SETTINGS = Object.fromEntries(GRINDER_KEYS.map((key) => [key, null]));

/**
 * Returns a function that reads a bean's last shot, once. For a new bag it is that of the latest earlier bag with one.
 * @param {Sql} sql
 */
export const lastShotReader = (sql) =>
  memoize(
    async (/** @type {string | null} */ beanId) =>
      (await selectLast(sql, beanId)) ?? selectLast(sql, (await selectEarlierBags(sql, beanId))[0] ?? null),
  );

/**
 * The settings of the shot to copy or else of the bean's last, without archived equipment or tags. A coffee without
 * shots takes only the equipment, its setup and the dose, from the last shot of any bean. A bag's first shot takes the
 * dose of its recipe.
 * @param {Sql} sql
 * @param {string | null} beanId
 * @param {Shot | null} [copied]
 * @returns {Promise<Partial<Shot>>}
 */
export async function selectCarryOver(sql, beanId, copied, readLast = lastShotReader(sql)) {
  const earlier = copied ?? (await readLast(beanId));
  const equipped = earlier ?? (await selectRecords(sql, 'shots', ...whereLastOf('shots WHERE true', [])))[0];
  const equipment = await sql.one(
    `SELECT ${EQUIPMENT_KINDS.map((kind) => `(SELECT id FROM ${kind} WHERE id = ? AND NOT archived) AS ${REFERENCE_KEYS[kind]}`)}`,
    EQUIPMENT_KINDS.map((kind) => equipped?.[REFERENCE_KEYS[kind]] ?? null),
  );
  const tags = equipped?.setupTagIds ? await sql.all('SELECT id FROM tags WHERE NOT archived') : [];
  const losesGrinder = earlier && earlier.grinderId !== equipment.grinderId;
  const isFirstOfBag = !copied && earlier?.beanId !== beanId;
  const recipeDoseG = isFirstOfBag ? (await findRecord(sql, 'beans', beanId))?.recipeDoseG : null;
  return {
    ...equipment,
    ...pick(earlier, keysOf(CARRIED)),
    ...(losesGrinder && NO_SETTINGS),
    setupTagIds: filterIds(equipped?.setupTagIds, (id) => tags.some((tag) => tag.id === id)),
    doseG: recipeDoseG ?? equipped?.doseG ?? null,
  };
}

/**
 * A bean's last settings on a grinder, or those of the latest earlier bag that was ground on it. Empty without any.
 * @param {Sql} sql
 * @param {string | null} beanId
 * @param {string | null} grinderId
 * @returns {Promise<Partial<Shot>>}
 */
export async function selectSettings(sql, beanId, grinderId) {
  for (const bagId of [beanId, ...(await selectEarlierBags(sql, beanId))]) {
    const [where, params] = whereLastOf(
      'shots INDEXED BY shots_by_bean WHERE beanId = ? AND grinderId IS ? AND grindSetting IS NOT NULL',
      [bagId, grinderId],
    );
    const settings = await sql.one(`SELECT ${GRINDER_KEYS} FROM shots ${where}`, params);
    if (settings) return settings;
  }
  return {};
}

/**
 * @param {Sql} sql
 * @param {string | null} beanId
 * @param {string | null} grinderId
 * @returns {Promise<string[]>}
 */
async function selectGrinds(sql, beanId, grinderId) {
  const recent = (/** @type {string} */ condition) =>
    `SELECT grindSetting FROM (SELECT grindSetting, grinderId FROM shots WHERE ${condition} ORDER BY pulledAt DESC LIMIT ${SHOTS_FOR_GRINDS})
     WHERE grinderId IS ? AND grindSetting IS NOT NULL`;
  const rows = await sql.all(`${recent('beanId = ?')} UNION ALL ${recent('grinderId = ?')}`, [
    beanId,
    grinderId,
    grinderId,
    grinderId,
  ]);
  return uniqBy(
    rows.map(({ grindSetting }) => grindSetting),
    grindKey,
  );
}

/**
 * @param {Sql} sql
 * @param {{ draft: ShotDraft, edited: Shot | null }} editor
 * @returns {Promise<Guide>}
 */
export async function selectGuide(sql, editor, readLast = lastShotReader(sql)) {
  const [beanId, grinderId] = [chosenId(editor, 'beanId'), chosenId(editor, 'grinderId')];
  const grinds = await selectGrinds(sql, beanId, grinderId);
  if (!beanId) return { last: null, best: null, grinds };
  const last = await (editor.edited ? selectPrevious(sql, { ...editor.edited, beanId }) : readLast(beanId));
  const ownBest = await selectBest(sql, beanId);
  const best = ownBest ?? (await selectBest(sql, (await selectEarlierBags(sql, beanId))[0] ?? ''));
  const roasterSettings = last || editor.edited ? [] : await selectRoasterSettings(sql, beanId, grinderId);
  return {
    last,
    best: best?.id === editor.draft.id ? null : best,
    grinds,
    stock: await selectStock(sql, beanId),
    roasterSettings,
  };
}
