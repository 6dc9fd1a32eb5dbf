// Unsaved shots, kept in key-value storage so that they survive a kill.
import * as v from '@badrap/valita';
import { createSlice } from '@reduxjs/toolkit';

import { everythingErased } from '@/redux/app/erasing';
import { storedStateLoaded } from '@/redux/app/storedState';
import { TEMP_UNIT } from '@/redux/model/records/preferences';
import { INSTANT_TEXT } from '@/redux/model/values/withDefaults';

/**
 * What an editor was opened for: to edit a shot, to copy one (maybe into another bean), or a new shot of a bean.
 * @typedef {{ edit?: string, copy?: string, bean?: string }} EditorTarget
 */

/**
 * @typedef {object} ShotDraft
 * @property {EditorTarget} target
 * @property {string} id The shot's id, so that saving a draft twice writes one shot.
 * @property {string} openedAt
 * @property {number} utcOffsetMinutes
 * @property {import('@/redux/model/values/units').TempUnit} tempUnit The unit in which the temperature was typed.
 * @property {import('@/redux/model/records/form').FormValues} changes
 * @property {import('./shotSql').CarryOver} [carryOver] What the form showed in the untouched fields.
 * @property {{ elapsedMs: number, leftForeground: boolean }} timer
 */

/**
 * Each target has its own draft, so opening one editor never overwrites another's.
 * @param {EditorTarget} target
 */
export const draftKeyOf = ({ edit, copy, bean = '' }) =>
  edit ? `edit:${edit}` : copy ? `copy:${copy}:${bean}` : `new:${bean}`;

/**
 * A damaged draft is left out, since it would stop Log from drawing.
 * @param {unknown} stored
 */
function readDrafts(stored) {
  const id = v.string().optional();
  const draft = v.object({
    target: v.object({ edit: id, copy: id, bean: id }),
    id: v.string(),
    openedAt: INSTANT_TEXT,
    utcOffsetMinutes: v.number(),
    tempUnit: TEMP_UNIT,
    changes: v.record(),
    carryOver: v.object({ carried: v.record(), last: v.record() }).optional(),
    timer: v.object({ elapsedMs: v.number(), leftForeground: v.boolean() }),
  });
  const whole = Object.entries(stored ?? {}).filter(([, each]) => draft.try(each, { mode: 'passthrough' }).ok);
  return /** @type {Record<string, ShotDraft>} */ (Object.fromEntries(whole));
}

export const shotDraftsSlice = createSlice({
  name: 'shotDrafts',
  initialState: /** @type {Record<string, ShotDraft>} */ ({}),
  reducers: {
    shotDraftChanged(drafts, /** @type {{ payload: ShotDraft }} */ { payload }) {
      drafts[draftKeyOf(payload.target)] = payload;
    },
    shotDraftClosed(drafts, /** @type {{ payload: EditorTarget }} */ { payload }) {
      delete drafts[draftKeyOf(payload)];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(everythingErased, () => ({}));
    builder.addCase(storedStateLoaded, (_, { payload }) => readDrafts(payload.shotDrafts));
  },
});

export const { shotDraftChanged, shotDraftClosed } = shotDraftsSlice.actions;
