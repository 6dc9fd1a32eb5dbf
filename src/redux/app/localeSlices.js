import { t } from '@lingui/core/macro';
import { createSlice } from '@reduxjs/toolkit';

import { api } from '@/redux/api';
import { LANGUAGES } from '@/redux/model/records/preferences';
import { setDeviceFormats } from '@/redux/model/values/deviceFormats';
import { speak, spokenLanguage } from '@/redux/model/values/language';
import { preferencesChanged } from './preferencesSlice';
import { toastShown } from './toastSlice';

/** @import { Thunk } from '@/redux/store' */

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
    const chosen = getState().preferences.language;
    const { languages, region, tempUnit: _, ...formats } = device.readLocale();
    const wanted = chosen ?? firstSpoken(languages);
    const messages = await device.loadCatalogue(wanted).catch(() => null);
    if (getState().preferences.language !== chosen) return;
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
  dispatch(preferencesChanged({ language }));
  return dispatch(followLocale());
};

/**
 * Switches to the language that a backup names. A backup that names none leaves the language as it is.
 * @param {string | null} language
 * @returns {Thunk<Promise<void>>}
 */
export const takeLanguageOfBackup = (language) => async (dispatch, getState) => {
  if (language === null || language === getState().preferences.language) return;
  const before = spokenLanguage();
  await dispatch(chooseLanguage(language));
  // Every screen is drawn anew in another language, so the import's own result is no longer on screen.
  if (spokenLanguage() !== before) dispatch(toastShown(t`Import complete. The app now uses the backup’s language.`));
};
