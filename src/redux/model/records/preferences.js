import * as v from '@badrap/valita';

import LANGUAGE_NAMES from '@/locales/languages.json';
import { withDefaults } from '@/redux/model/values/withDefaults';

/** @import { Field } from './fields' */

/**
 * @typedef {object} Preferences
 * @property {'C' | 'F'} tempUnit
 * @property {number} decimals
 * @property {string | null} lastBeanId
 * @property {Record<string, boolean>} editorFields The fields that the user has switched on or off, by key.
 * @property {string | null} language The tag of the chosen language, or null for the device's.
 */

/** @type {Preferences} */
export const DEFAULT_PREFERENCES = { tempUnit: 'C', decimals: 1, lastBeanId: null, editorFields: {}, language: null };

/** Each language's name for itself, by its tag. @type {Record<string, string>} */
export const LANGUAGES = LANGUAGE_NAMES;

export const DECIMAL_CHOICES = [0, 1, 2];

export const TEMP_UNIT = v.union(v.literal('C'), v.literal('F'));

/**
 * Preferences from storage or a backup. A missing or unreadable one takes its default.
 * @param {unknown} input
 * @returns {Preferences}
 */
export const readPreferences = (input) =>
  withDefaults(
    DEFAULT_PREFERENCES,
    {
      tempUnit: TEMP_UNIT,
      decimals: v.number().assert((places) => DECIMAL_CHOICES.includes(places)),
      lastBeanId: v.string().nullable(),
      editorFields: v.record(v.boolean()),
      language: v.string().assert((tag) => Object.keys(LANGUAGES).includes(tag)),
    },
    input,
  );

/**
 * @param {Field} field
 * @param {Preferences['editorFields']} editorFields
 */
export const isInEditor = ({ key, rare }, editorFields) => editorFields[key] ?? !rare;
