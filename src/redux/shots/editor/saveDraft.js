import pick from 'lodash/pick';

import { preferencesChanged } from '@/redux/app/preferencesSlice';
import { transaction } from '@/redux/database/database';
import { upsertRecords } from '@/redux/database/tables';
import { describeUnlikelyValues } from '@/redux/model/display/unlikelyValues';
import { curveOf } from '@/redux/model/records/curves';
import { isBlankShot, momentNow, readDraftForm } from '@/redux/model/records/shotDraft';
import { parseNumber } from '@/redux/model/values/numbers';
import { placeAfterClockChange, placeInMinute } from '@/redux/shots/orderSql';
import { refreshAfterSave } from '@/redux/shots/shotsApi';
import { addShot, changeShot } from '@/redux/shots/shotSql';
import { deleteDraft } from './draftSql';
import { editorClosed, editorOf } from './editorSlice';
import { readingOf } from './timerThunks';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Shot } from '@/redux/model/records/records' */
/** @import { Thunk } from '@/redux/store' */
/** @import { Editor } from './editorSlice' */
/** @typedef {{ about: 'time', reading: string } | { about: 'unlikely', text: string } | { about: 'blank' | 'best' }} SaveQuestion */

/** @typedef {SaveQuestion['about'][]} Settled The questions that the user has answered during this save. */

/**
 * @param {Editor} editor
 * @param {Shot} shot
 * @param {string | null} reading
 * @returns {SaveQuestion[]}
 */
function questionsOn({ edited }, shot, reading) {
  const text = describeUnlikelyValues('shots', edited ?? {}, shot);
  /** @type {SaveQuestion[]} */
  const questions = [];
  if (reading !== null && parseNumber(reading) !== shot.timeS) questions.push({ about: 'time', reading });
  if (text) questions.push({ about: 'unlikely', text });
  if (!edited && isBlankShot(shot)) questions.push({ about: 'blank' });
  return questions;
}

/**
 * Writes the shot with its curve, and ends its draft. An edit writes only the fields that the user changed. Call it within a transaction.
 * @param {Sql} sql
 * @param {Editor} editor
 * @param {Shot} record
 * @param {{ changedKeys: string[], replacesBest: boolean }} how
 */
async function writeDraft(sql, { draft, edited }, record, { changedKeys, replacesBest }) {
  const place = changedKeys.includes('pulledAt')
    ? await placeInMinute(sql, record)
    : !edited && (await placeAfterClockChange(sql, record));
  const shot = { ...record, ...place };
  const outcome = await (edited
    ? changeShot(sql, { id: shot.id, changes: pick(shot, changedKeys), replacesBest })
    : addShot(sql, { shot, replacesBest }));
  if (outcome !== 'saved') return outcome;
  const { hasCoffee, samples } = draft.weighed ?? {};
  if (hasCoffee && samples) await upsertRecords(sql, 'curves', [curveOf(shot, samples)]);
  await deleteDraft(sql, shot.id);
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
    const { record, changedKeys } = readDraftForm(editor, momentNow());
    if (!record) return null;
    const question = questionsOn(editor, record, readingOf(getState())).find(({ about }) => !settled.includes(about));
    if (question) return question;

    const how = { changedKeys, replacesBest: settled.includes('best') };
    const outcome = await database.save(async (sql) => {
      if (editorOf(getState()).isClosed) return 'saved';
      const written = await transaction(sql, () => writeDraft(sql, editor, record, how));
      // Within this job, or the next one in the queue could store the draft again.
      if (written === 'saved') dispatch(editorClosed());
      return written;
    });
    if (outcome === 'bestIsTaken') return { about: 'best' };
    if (!editor.edited) dispatch(preferencesChanged({ lastBeanId: record.beanId }));
    await dispatch(refreshAfterSave(record.id));
    return { id: record.id };
  };
