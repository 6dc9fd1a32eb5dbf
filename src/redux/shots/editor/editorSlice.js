// The shot editor that is open, or was last.
import { createSlice } from '@reduxjs/toolkit';

import { logEmptied } from '@/redux/app/erasing';
import { momentNow, readDraftForm } from '@/redux/model/records/shotDraft';
import { holdsTime } from '@/redux/model/values/timer';

/** @import { Shot } from '@/redux/model/records/records' */
/** @import { ShotDraft } from '@/redux/model/records/shotDraft' */
/** @import { Timer } from '@/redux/model/values/timer' */
/** @import { Guide } from './startSql' */

/**
 * @typedef {object} Editor
 * @property {import('./openEditor').EditorTarget | null} target What it was opened for, until its screen goes.
 * @property {ShotDraft} draft
 * @property {Shot | null} edited The stored shot, in an edit.
 * @property {Guide} guide
 * @property {boolean} isRestored
 * @property {boolean} isRedirected The bag that it was opened for is archived.
 * @property {boolean} isClosed It was saved or discarded, and only waits for its screen to go.
 */

export const editorSlice = createSlice({
  name: 'editor',
  initialState: /** @type {Editor | null} */ (null),
  reducers: {
    editorOpened: (_, /** @type {{ payload: Editor }} */ { payload }) => payload,
    draftChanged(editor, /** @type {{ payload: Partial<ShotDraft> }} */ { payload }) {
      if (editor) Object.assign(editor.draft, payload);
    },
    guideChanged(editor, /** @type {{ payload: Guide }} */ { payload }) {
      if (editor) editor.guide = payload;
    },
    editorClosed(editor) {
      if (editor) Object.assign(editor, { isClosed: true, target: null });
    },
    editorLeft(editor) {
      if (editor) editor.target = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(logEmptied, () => null);
  },
});

export const { editorOpened, draftChanged, guideChanged, editorClosed, editorLeft } = editorSlice.actions;

/**
 * For code that runs only while an editor is open.
 * @param {{ editor: Editor | null }} state
 */
export const editorOf = ({ editor }) => /** @type {Editor} */ (editor);

/**
 * Whether leaving the editor would lose something.
 * @param {{ editor: Editor | null, timer: Timer }} state
 */
export const hasEdits = ({ editor, timer }) =>
  editor !== null && !editor.isClosed && (holdsTime(timer) || readDraftForm(editor, momentNow()).isChanged);
