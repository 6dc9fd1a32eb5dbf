import { t } from '@lingui/core/macro';
import { createSlice } from '@reduxjs/toolkit';

import LANGUAGE_NAMES from '@/locales/languages.json';
import { api } from '@/redux/api';
import { setDeviceFormats } from '@/redux/model/values/deviceFormats';
import { speak, spokenLanguage } from '@/redux/model/values/language';
import { storedStateLoaded } from './storedState';
import { toastShown } from './toastSlice';

/** @import { Thunk } from '@/redux/store' */

/** Each language's name for itself, by its tag. @type {Record<string, string>} */
export const LANGUAGES = LANGUAGE_NAMES;

/** The user's choice, or null for the device's. It belongs to the device, so no backup holds it. */
export const languageSlice = createSlice({
  name: 'language',
  initialState: /** @type {string | null} */ (null),
  reducers: { languageChosen: (_, /** @type {{ payload: string | null }} */ { payload }) => payload },
  extraReducers: (builder) => {
    builder.addCase(
      storedStateLoaded,
      (_, { payload }) => Object.keys(LANGUAGES).find((tag) => tag === payload.language) ?? null,
    );
  },
});

/** The language and formats in force, as one key. Screens wait for the first, and are drawn anew for another. */
export const localeSlice = createSlice({
  name: 'locale',
  initialState: '',
  reducers: { localeApplied: (_, /** @type {{ payload: string }} */ { payload }) => payload },
});

/** @param {string[]} codes Such as "zh", most wanted first. */
const firstSpoken = (codes) =>
  codes.flatMap((code) => Object.keys(LANGUAGES).filter((tag) => tag.split('-')[0] === code))[0] ?? 'en';

/**
 * Takes up the chosen language, or the device's, and the device's formats. A language that does not load leaves the one in use.
 * @returns {Thunk<Promise<void>>}
 */
export const followLocale =
  () =>
  async (dispatch, getState, { device }) => {
    const chosen = getState().language;
    const { languages, region, tempUnit: _, ...formats } = device.readLocale();
    const wanted = chosen ?? firstSpoken(languages);
    const messages = await device.loadCatalogue(wanted).catch(() => null);
    if (getState().language !== chosen) return;
    if (messages) speak(wanted, messages);
    else dispatch(toastShown(t`This part of the app could not be loaded.`));

    const applied = { ...formats, dateLocale: [spokenLanguage(), region].filter(Boolean).join('-') };
    const [key, before] = [JSON.stringify(applied), getState().locale];
    if (key === before) return;
    setDeviceFormats(applied);
    dispatch(localeSlice.actions.localeApplied(key));
    // Some results hold words and dates.
    if (before) dispatch(api.util.invalidateTags(['log']));
  };

/**
 * @param {string | null} language
 * @returns {Thunk<Promise<void>>}
 */
export const chooseLanguage = (language) => (dispatch) => {
  dispatch(languageSlice.actions.languageChosen(language));
  return dispatch(followLocale());
};
