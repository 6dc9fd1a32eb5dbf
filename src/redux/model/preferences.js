import * as v from 'valibot';

/** @typedef {{ tempUnit: 'C' | 'F', decimals: number, lastBeanId: string | null }} Preferences */

/** @type {Preferences} */
export const DEFAULT_PREFERENCES = { tempUnit: 'C', decimals: 1, lastBeanId: null };

export const DECIMAL_CHOICES = [0, 1, 2];

const schema = v.fallback(
  v.object({
    tempUnit: v.fallback(v.picklist(['C', 'F']), DEFAULT_PREFERENCES.tempUnit),
    decimals: v.fallback(v.picklist(DECIMAL_CHOICES), DEFAULT_PREFERENCES.decimals),
    lastBeanId: v.fallback(v.nullable(v.string()), DEFAULT_PREFERENCES.lastBeanId),
  }),
  DEFAULT_PREFERENCES,
);

/**
 * Preferences from storage or a backup. A missing or unreadable one takes its default.
 * @param {unknown} input
 * @returns {Preferences}
 */
export const readPreferences = (input) => v.parse(schema, input);
