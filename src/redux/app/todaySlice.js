import { createSlice } from '@reduxjs/toolkit';

import { today } from '@/redux/model/values/time';

/** The device's day, so that "Today" and days since roast follow midnight in an app that stays open. */
export const todaySlice = createSlice({
  name: 'today',
  initialState: today,
  reducers: { dayChecked: (_, /** @type {{ payload: string }} */ { payload }) => payload },
});

export const { dayChecked } = todaySlice.actions;
