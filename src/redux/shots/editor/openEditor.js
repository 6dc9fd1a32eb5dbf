import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';

import { waitBriefly } from '@/redux/app/readAhead';
import { findRecord } from '@/redux/database/tables';
import { selectLibrary } from '@/redux/library/librarySql';
import { HIDEABLE, keysOf } from '@/redux/model/records/fields';
import { isInEditor } from '@/redux/model/records/preferences';
import { withKnownItems } from '@/redux/model/records/records';
import { inUnit, overStoredShot } from '@/redux/model/records/resumedDraft';
import { chosenId, momentNow, NO_READING, wasPulled } from '@/redux/model/records/shotDraft';
import { selectOpenBag } from '@/redux/shots/bagSql';
import { selectActiveBean } from '@/redux/shots/beanSql';
import { deleteDraft, selectDrafts } from './draftSql';
import { editorClosed, editorLeft, editorOf, editorOpened } from './editorSlice';
import { lastShotReader, selectCarryOver, selectGuide } from './startSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Preferences } from '@/redux/model/records/preferences' */
/** @import { Shot } from '@/redux/model/records/records' */
/** @import { ShotDraft } from '@/redux/model/records/shotDraft' */
/** @import { Thunk } from '@/redux/store' */

/**
 * What an editor is opened for: a stored draft, a shot to edit, one to copy (maybe into another bag), or a new shot of a bean.
 * @typedef {{ draft?: string, edit?: string, copy?: string, bean?: string }} EditorTarget
 */

/**
 * A hidden field is never carried over unseen.
 * @param {Partial<Shot>} values
 * @param {Preferences} preferences
 */
export const withoutHidden = (values, { editorFields }) =>
  omit(values, keysOf(HIDEABLE.filter((field) => !isInEditor(field, editorFields))));

/**
 * A new shot is taken from the portion that is in use.
 * @param {Partial<Shot>} carried
 * @param {import('./startSql').Guide} guide
 */
export const withPortion = (carried, { stock }) => ({
  ...omit(carried, 'portionId'),
  ...(stock?.sourceId && { portionId: stock.sourceId }),
});

/**
 * A draft belongs to the bean that it now names, and a duplicate to its original too.
 * @param {Awaited<ReturnType<typeof selectDrafts>>} drafts
 * @param {EditorTarget} target
 * @param {string | null} beanId
 */
const findDraft = (drafts, target, beanId) =>
  drafts.find(({ draft }) => draft.id === (target.draft ?? target.edit)) ??
  drafts.find(
    (each) =>
      !target.edit &&
      !each.draft.isEdit &&
      each.draft.copyOf === (target.copy ?? null) &&
      chosenId(each, 'beanId') === beanId,
  );

/**
 * A draft may be older than a change of unit, a change to its shot, or the deletion of its bean or equipment.
 * @param {Sql} sql
 * @param {{ draft: ShotDraft, edited: Shot | null }} stored
 * @param {Preferences} preferences
 * @returns {Promise<ShotDraft>}
 */
async function bringUpToDate(sql, { draft: stored, edited }, { tempUnit }) {
  const draft = inUnit(edited ? overStoredShot(stored, edited) : stored, tempUnit);
  const library = await selectLibrary(sql);
  return { ...draft, carried: withKnownItems(draft.carried, library), changes: withKnownItems(draft.changes, library) };
}

/**
 * Opens the stored draft for a target, or a new one.
 * @param {EditorTarget} target
 * @returns {Thunk<Promise<void>>}
 */
export const openEditor =
  (target) =>
  (dispatch, getState, { database, device }) =>
    database.enqueue(async (sql) => {
      const { preferences } = getState();
      const source = await findRecord(sql, 'shots', target.edit ?? target.copy ?? null);
      const askedBeanId =
        target.bean ?? source?.beanId ?? (await selectActiveBean(sql, preferences.lastBeanId))?.id ?? null;
      const beanId = target.edit ? null : await selectOpenBag(sql, askedBeanId);
      const drafts = await selectDrafts(sql, device);
      const stored = findDraft(drafts, target, beanId);
      const readLast = lastShotReader(sql);

      /** @returns {Promise<ShotDraft>} */
      const newDraft = async () => ({
        id: target.edit ?? device.newId(),
        isEdit: Boolean(target.edit),
        copyOf: target.copy ?? null,
        openedAt: momentNow().pulledAt,
        tempUnit: preferences.tempUnit,
        carried: target.edit
          ? {}
          : {
              ...withoutHidden(await selectCarryOver(sql, beanId, source, readLast), preferences),
              ...(beanId && { beanId }),
            },
        original: (target.edit && source) || undefined,
        changes: {},
        timedAt: null,
        measuredAt: null,
        timer: NO_READING,
      });
      const draft = await (stored ? bringUpToDate(sql, stored, preferences) : newDraft());
      const edited = stored ? stored.edited : (target.edit && source) || null;
      const guide = await selectGuide(sql, { draft, edited }, readLast);
      // A portion may have been thawed since a shot was planned.
      if (!draft.isEdit && !wasPulled(draft)) draft.carried = withPortion(draft.carried, guide);
      const isRedirected = !stored && Boolean(target.copy && source) && beanId !== askedBeanId;
      dispatch(
        editorOpened({ target, draft, edited, guide, isRestored: Boolean(stored), isRedirected, isClosed: false }),
      );
    });

/**
 * Opens the draft before its screen, which is then drawn once. If that is slow or fails, the screen opens it again.
 * @type {typeof openEditor}
 */
export const openEditorAhead = (target) => (dispatch) => {
  dispatch(editorLeft());
  return waitBriefly(dispatch(openEditor(target)).catch(() => {}));
};

/**
 * @param {EditorTarget} target
 * @returns {Thunk<boolean>}
 */
export const isOpenFor = (target) => (_dispatch, getState) => isEqual(getState().editor?.target, target);

/** @returns {Thunk<Promise<void>>} */
export const discardDraft =
  () =>
  async (dispatch, getState, { database }) => {
    const { id } = editorOf(getState()).draft;
    dispatch(editorClosed());
    await database.write((sql) => deleteDraft(sql, id));
  };
