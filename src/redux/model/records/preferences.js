import * as v from '@badrap/valita';

import { withDefaults } from '@/redux/model/values/withDefaults';

/** @typedef {{ tempUnit: 'C' | 'F', decimals: number, lastBeanId: string | null }} Preferences */

/** @type {Preferences} */
export const DEFAULT_PREFERENCES = { tempUnit: 'C', decimals: 1, lastBeanId: null };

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
    },
    input,
  );
