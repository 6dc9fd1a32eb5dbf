// What is kept of a scale between starts. It belongs to this device, so no backup holds it.
import * as v from '@badrap/valita';
import { createSlice } from '@reduxjs/toolkit';

import { everythingErased, logEmptied } from '@/redux/app/erasing';
import { storedStateLoaded } from '@/redux/app/storedState';
import { INSTANT_TEXT, withDefaults } from '@/redux/model/values/withDefaults';

/**
 * @typedef {object} StoredScale
 * @property {import('@/redux/model/scales/scales').FoundScale | null} chosen
 * @property {{ name: string, at: string, rows: string } | null} lastPackets Those of the last shot, as rows of a CSV file.
 */

/** @type {StoredScale} */
const NO_SCALE = { chosen: null, lastPackets: null };

const SCHEMAS = {
  chosen: v.object({ id: v.string(), name: v.string() }),
  lastPackets: v.object({ name: v.string(), at: INSTANT_TEXT, rows: v.string() }),
};

export const scaleSlice = createSlice({
  name: 'scale',
  initialState: NO_SCALE,
  reducers: {
    scaleChanged(state, /** @type {{ payload: Partial<StoredScale> }} */ { payload }) {
      Object.assign(state, payload);
    },
    scaleForgotten: () => NO_SCALE,
  },
  extraReducers: (builder) => {
    builder.addCase(storedStateLoaded, (_, { payload }) => withDefaults(NO_SCALE, SCHEMAS, payload.scale));
    builder.addCase(logEmptied, (state) => void (state.lastPackets = null));
    builder.addCase(everythingErased, (state) => void (state.chosen = null));
  },
});

export const { scaleChanged, scaleForgotten } = scaleSlice.actions;
