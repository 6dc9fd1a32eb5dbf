import { api } from '@/redux/api';
import { preferencesChanged } from '@/redux/app/preferencesSlice';
import { transaction } from '@/redux/database/database';
import { baseOf, isBlankShot, momentNow, readDraftForm } from '@/redux/model/records/shotDraft';
import { parseNumber } from '@/redux/model/values/numbers';
import { readShotAhead } from '@/redux/shots/shotsApi';
import { addShot, changeShot, placeInMinute } from '@/redux/shots/shotSql';
import { deleteDraft } from './draftSql';
import { editorClosed, editorOf } from './editorSlice';
import { readingOf } from './timerThunks';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Shot } from '@/redux/model/records/records' */
/** @import { Thunk } from '@/redux/store' */
/** @import { Editor } from './editorSlice' */
/** @typedef {{ about: 'time', reading: string } | { about: 'blank' | 'best' }} SaveQuestion */

/** @typedef {SaveQuestion['about'][]} Settled The questions that the user has answered during this save. */

/**
 * @param {Editor} editor
 * @param {Shot} shot
 * @param {string | null} reading
 * @returns {SaveQuestion[]}
 */
const questionsOn = ({ draft }, shot, reading) => [
  ...(reading !== null && parseNumber(reading) !== shot.timeS
    ? [/** @type {const} */ ({ about: 'time', reading })]
    : []),
  ...(!draft.isEdit && isBlankShot(shot) ? [/** @type {const} */ ({ about: 'blank' })] : []),
];

/**
 * Writes the shot and ends its draft. Call it within a transaction.
 * @param {Sql} sql
 * @param {Editor} editor
 * @param {Shot} record
 * @param {{ isDatedByHand: boolean, replacesBest: boolean }} how
 */
async function writeDraft(sql, { edited }, record, { isDatedByHand, replacesBest }) {
  const shot = isDatedByHand ? { ...record, pulledAt: await placeInMinute(sql, record) } : record;
  const outcome = await (edited
    ? changeShot(sql, { id: shot.id, changes: shot, replacesBest })
    : addShot(sql, { shot, replacesBest }));
  if (outcome === 'saved') await deleteDraft(sql, shot.id);
  return outcome;
}

/**
 * Saves the shot as the form shows it now, unless the user has something to settle first.
 * @param {Settled} [settled]
 * @returns {Thunk<Promise<{ id: string } | SaveQuestion | null>>} null while the form has an error.
 */
export const saveDraft =
  (settled = []) =>
  async (dispatch, getState, { database }) => {
    const editor = editorOf(getState());
    const now = momentNow();
    const { record } = readDraftForm(editor, now);
    if (!record) return null;
    const question = questionsOn(editor, record, readingOf(getState())).find(({ about }) => !settled.includes(about));
    if (question) return question;

    const how = {
      isDatedByHand: record.pulledAt !== baseOf(editor.draft, editor.edited, now).pulledAt,
      replacesBest: settled.includes('best'),
    };
    const outcome = await database.enqueue(async (sql) => {
      if (editorOf(getState()).isClosed) return 'saved';
      const written = await transaction(sql, () => writeDraft(sql, editor, record, how));
      // Within this job, or the next one in the queue could store the draft again.
      if (written === 'saved') dispatch(editorClosed());
      return written;
    });
    if (outcome === 'bestIsTaken') return { about: 'best' };
    if (!editor.edited) dispatch(preferencesChanged({ lastBeanId: record.beanId }));
    // Shot detail is read first: the screens behind it are refreshed only when no query is under way.
    const detail = dispatch(readShotAhead(record.id));
    dispatch(api.util.invalidateTags(['log']));
    await detail;
    return { id: record.id };
  };
