import { t } from '@lingui/core/macro';
import { createSlice } from '@reduxjs/toolkit';

import { api } from '@/redux/api';
import { LANGUAGES } from '@/redux/model/records/preferences';
import { setDeviceFormats } from '@/redux/model/values/deviceFormats';
import { speak, spokenLanguage } from '@/redux/model/values/language';
import { preferencesChanged } from './preferencesSlice';
import { toastShown } from './toastSlice';

/** @import { Thunk } from '@/redux/store' */

/** A key for the language and formats in use. Screens wait until it is set, and are drawn again when it changes. */
export const localeSlice = createSlice({
  name: 'locale',
  initialState: '',
  reducers: { localeApplied: (_, /** @type {{ payload: string }} */ { payload }) => payload },
});

/** @param {string[]} codes Such as "zh", most wanted first. */
const firstSupported = (codes) =>
  codes.flatMap((code) => Object.keys(LANGUAGES).filter((tag) => tag.split('-')[0] === code))[0] ?? 'en';

/**
 * Applies the chosen language, or else the device's, and the device's formats. If the language fails to load, the
 * current one stays.
 * @returns {Thunk<Promise<void>>}
 */
export const followLocale =
  () =>
  async (dispatch, getState, { device }) => {
    const chosen = getState().preferences.language;
    const { languages, region, tempUnit: _, ...formats } = device.readLocale();
    const wanted = chosen ?? firstSupported(languages);
    const messages = await device.loadCatalogue(wanted).catch(() => null);
    if (getState().preferences.language !== chosen) return;
    if (messages) speak(wanted, messages);
    else dispatch(toastShown(t`This part of the app could not be loaded.`));

    const applied = { ...formats, dateLocale: [spokenLanguage(), region].filter(Boolean).join('-') };
    const [key, before] = [JSON.stringify(applied), getState().locale];
    if (key === before) return;
    setDeviceFormats(applied);
    dispatch(localeSlice.actions.localeApplied(key));
    // Some cached query results hold translated words and formatted dates.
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
