// Notes that were typed on Shot detail and could not be saved, as on a full disk. They are kept outside the database.
import * as v from '@badrap/valita';
import { createSlice } from '@reduxjs/toolkit';

import { everythingErased } from '@/redux/app/erasing';
import { storedStateLoaded } from '@/redux/app/storedState';
import { joinNotes } from '@/redux/model/records/noteEdits';

/** @typedef {{ text: string, replaces: string | null, cause: string }} UnsavedNote `replaces` is the note that the shot had. */

const STORED = v.record(v.object({ text: v.string(), replaces: v.string().nullable(), cause: v.string() }));

/** By the shot's id. */
export const unsavedNotesSlice = createSlice({
  name: 'unsavedNotes',
  initialState: /** @type {Record<string, UnsavedNote>} */ ({}),
  reducers: {
    noteNotSaved(notes, /** @type {{ payload: UnsavedNote & { id: string } }} */ { payload: { id, ...note } }) {
      notes[id] = note;
    },
    noteSaved(notes, /** @type {{ payload: string }} */ { payload: id }) {
      delete notes[id];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(storedStateLoaded, (_, { payload }) => {
      const stored = STORED.try(payload.unsavedNotes);
      return stored.ok ? stored.value : {};
    });
    builder.addCase(everythingErased, () => ({}));
  },
});

export const { noteNotSaved, noteSaved } = unsavedNotesSlice.actions;

/**
 * The text to go on from. If the shot's note was changed elsewhere since, that text is kept too.
 * @param {UnsavedNote} unsaved
 * @param {string | null} saved
 */
export const textToSave = ({ text, replaces }, saved) =>
  !saved || saved === replaces || text.startsWith(saved) ? text : (joinNotes(saved, text).notes ?? '');
