// What each change in the editor does to the rest of the shot.
import omit from 'lodash/omit';

import { REFERENCE_KEYS } from '@/redux/model/records/records';
import { chosenId, dateToKeep, momentNow, RESULT_KEYS, wasPulled } from '@/redux/model/records/shotDraft';
import { withId } from '@/redux/model/values/idSets';
import { draftChanged, editorOf, guideChanged } from './editorSlice';
import { withoutHidden, withPortion } from './openEditor';
import { NO_SETTINGS, selectCarryOver, selectGuide, selectSettings } from './startSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { FormValues } from '@/redux/model/records/form' */
/** @import { LibraryKind, Shot } from '@/redux/model/records/records' */
/** @import { ShotDraft } from '@/redux/model/records/shotDraft' */
/** @import { Thunk } from '@/redux/store' */
/** @import { Editor } from './editorSlice' */

const CHOSEN_KEYS = /** @type {const} */ (['beanId', 'grinderId']);

/**
 * For a change that can date the shot.
 * @param {Partial<ShotDraft>} change
 * @returns {Thunk}
 */
export const changeDraft = (change) => (dispatch, getState) => {
  dispatch(draftChanged({ ...dateToKeep(editorOf(getState()).draft, momentNow()), ...change }));
};

/**
 * @param {FormValues} values
 * @returns {Thunk}
 */
export const changeFields = (values) => (dispatch, getState) => {
  const { changes } = editorOf(getState()).draft;
  const isResult = RESULT_KEYS.some((key) => key in values);
  dispatch(
    changeDraft({
      changes: { ...changes, ...values },
      ...(isResult && { measuredAt: momentNow() }),
      ...('grindSetting' in values && { isGrindFromChip: false }),
    }),
  );
};

/**
 * Takes one of the grinder's recent settings.
 * @param {string} grindSetting
 * @returns {Thunk}
 */
export const chooseGrind = (grindSetting) => (dispatch) => {
  dispatch(changeFields({ grindSetting }));
  dispatch(draftChanged({ isGrindFromChip: true }));
};

/**
 * Puts a setup tag on the shot, or takes it off.
 * @param {string} id
 * @param {boolean} isOn
 * @returns {Thunk}
 */
export const chooseTag = (id, isOn) => (dispatch, getState) => {
  dispatch(changeFields({ setupTagIds: withId(chosenId(editorOf(getState()), 'setupTagIds'), id, isOn) }));
};

/**
 * Dates a new shot now, whenever it was begun.
 * @returns {Thunk}
 */
export const dateNow = () => (dispatch, getState) => {
  const { changes, timedAt } = editorOf(getState()).draft;
  dispatch(
    draftChanged({
      changes: omit(changes, 'pulledAt'),
      keptAt: null,
      timedAt: timedAt && momentNow(),
      measuredAt: momentNow(),
    }),
  );
};

/**
 * Reads what follows from a choice. The answer is dropped if the user has changed the draft's bean or grinder since.
 * @param {(sql: Sql, editor: Editor) => Promise<Partial<Shot>>} selectCarried
 * @param {(editor: Editor) => boolean} stillApplies
 * @returns {Thunk<Promise<void>>}
 */
const follow =
  (selectCarried, stillApplies) =>
  (dispatch, getState, { database }) =>
    database.enqueue(async (sql) => {
      const asked = editorOf(getState());
      const carried = stillApplies(asked) && (await selectCarried(sql, asked));
      const editor = editorOf(getState());
      const isSame = CHOSEN_KEYS.every((key) => chosenId(editor, key) === chosenId(asked, key));
      if (carried && isSame && stillApplies(editor))
        dispatch(draftChanged({ carried: withoutHidden(carried, getState().preferences) }));
      dispatch(guideChanged(await selectGuide(sql, editorOf(getState()))));
    });

/**
 * Until the shot has run, a new one takes another bean's recipe into its untouched fields. A grinder
 * stays when the user chose it, or typed a setting for it.
 * @param {string} beanId
 * @returns {Thunk<Promise<void>>}
 */
const chooseBean = (beanId) => async (dispatch, getState) => {
  const before = editorOf(getState());
  if (chosenId(before, 'beanId') === beanId) return;
  const mark = before.edited?.isPersonalBest && { isPersonalBest: beanId === before.edited.beanId };
  dispatch(changeFields({ beanId, ...mark }));
  dispatch(draftChanged({ changes: omit(editorOf(getState()).draft.changes, 'portionId') }));

  /** @type {Parameters<typeof follow>[0]} */
  async function selectRecipe(sql, editor) {
    const { carried, changes } = editor.draft;
    const recipe = { ...(await selectCarryOver(sql, chosenId(editor, 'beanId'))), beanId: carried.beanId };
    if (!('grinderId' in changes || changes.grindSetting)) return recipe;
    return {
      ...recipe,
      grinderId: carried.grinderId,
      ...NO_SETTINGS,
      ...(await selectSettings(sql, chosenId(editor, 'beanId'), chosenId(editor, 'grinderId'))),
    };
  }
  await dispatch(follow(selectRecipe, ({ draft }) => !draft.isEdit && !draft.copyOf && !wasPulled(draft)));
  const { draft, guide } = editorOf(getState());
  if (!draft.isEdit) dispatch(draftChanged({ carried: withPortion(draft.carried, guide) }));
};

/**
 * A setting that came with the old grinder, carried or from its chips, gives way to this bean's last on the new one.
 * One that the user typed stays, and so does one that had no grinder, unless the new grinder brings its own.
 * @param {string | null} grinderId
 * @returns {Thunk<Promise<void>>}
 */
const chooseGrinder = (grinderId) => async (dispatch, getState) => {
  const before = editorOf(getState());
  if (chosenId(before, 'grinderId') === grinderId) return;
  const { carried, changes, isEdit, isGrindFromChip } = before.draft;
  const hadGrinder = chosenId(before, 'grinderId') !== null;
  // In a new shot, a field that was emptied holds nothing that the user typed.
  const keepsGrind = !(hadGrinder && isGrindFromChip) && (isEdit || changes.grindSetting);
  dispatch(
    draftChanged({
      changes: { ...(keepsGrind ? changes : omit(changes, 'grindSetting')), grinderId },
      carried: { ...carried, ...((hadGrinder || changes.grindSetting === '') && NO_SETTINGS) },
    }),
  );

  /** @type {Parameters<typeof follow>[0]} */
  const selectForGrinder = async (sql, editor) => ({
    ...editor.draft.carried,
    ...(await selectSettings(sql, chosenId(editor, 'beanId'), chosenId(editor, 'grinderId'))),
  });
  await dispatch(follow(selectForGrinder, () => !isEdit));
};

/**
 * @param {LibraryKind} kind
 * @param {string | null} id
 * @returns {Thunk<Promise<void>>}
 */
export const chooseItem = (kind, id) => async (dispatch) => {
  if (kind === 'beans') return dispatch(chooseBean(/** @type {string} */ (id)));
  return kind === 'grinders' ? dispatch(chooseGrinder(id)) : dispatch(changeFields({ [REFERENCE_KEYS[kind]]: id }));
};
