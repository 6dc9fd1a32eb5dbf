import * as v from '@badrap/valita';

import { withDefaults } from '@/redux/model/values/withDefaults';

/** @import { Field } from './fields' */

/**
 * @typedef {object} Preferences
 * @property {'C' | 'F'} tempUnit
 * @property {number} decimals
 * @property {string | null} lastBeanId
 * @property {Record<string, boolean>} editorFields The fields that the user has switched on or off, by key.
 */

/** @type {Preferences} */
export const DEFAULT_PREFERENCES = { tempUnit: 'C', decimals: 1, lastBeanId: null, editorFields: {} };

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
    },
    input,
  );

/**
 * @param {Field} field
 * @param {Preferences['editorFields']} editorFields
 */
export const isInEditor = ({ key, rare }, editorFields) => editorFields[key] ?? !rare;
