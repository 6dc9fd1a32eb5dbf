// Fields that only make sense together. The editor, a merge of two devices and "Merge into…" all check them here.
import { t } from '@lingui/core/macro';

import { RECIPE_KEYS, REPEAT_KEYS } from './fields';

/** @typedef {Record<string, any>} Values */

/**
 * @typedef {object} FieldGroup
 * @property {string[]} keys
 * @property {{ keys: string[], at: string, isBroken: (record: Values) => unknown, describe: (record: Values) => string }[]} rules
 *   A rule reads the fields in `keys`, and the editor shows its message `at` one of them.
 */

/** @type {FieldGroup[]} */
export const FIELD_GROUPS = [
  { keys: ['bagWeightG', 'price'], rules: [] },
  { keys: ['weighedG', 'weighedAt'], rules: [] },
  {
    keys: ['roastDate', 'frozenDate', 'thawedDate'],
    rules: [
      {
        keys: ['frozenDate', 'thawedDate'],
        at: 'thawedDate',
        isBroken: ({ frozenDate, thawedDate }) => thawedDate && !frozenDate,
        describe: () => t`A thawed bag also needs a freeze date.`,
      },
      {
        keys: ['frozenDate', 'thawedDate'],
        at: 'thawedDate',
        isBroken: ({ frozenDate, thawedDate }) => thawedDate && frozenDate && thawedDate < frozenDate,
        describe: (record) =>
          'weightG' in record ? t`It was frozen after that day.` : t`The bag was frozen after that day.`,
      },
      {
        keys: ['roastDate', 'frozenDate'],
        at: 'frozenDate',
        isBroken: ({ roastDate, frozenDate }) => frozenDate && roastDate && frozenDate < roastDate,
        describe: () => t`The bag was roasted after that day.`,
      },
    ],
  },
  {
    keys: [...RECIPE_KEYS],
    rules: [
      {
        keys: ['recipeYieldG', 'recipeRatio'],
        at: 'recipeRatio',
        isBroken: ({ recipeYieldG, recipeRatio }) => recipeYieldG !== null && recipeRatio !== null,
        describe: () => t`A recipe can have a yield or a ratio, but not both.`,
      },
      {
        keys: ['recipeMinTimeS', 'recipeMaxTimeS'],
        at: 'recipeMaxTimeS',
        isBroken: ({ recipeMinTimeS, recipeMaxTimeS }) => recipeMaxTimeS !== null && recipeMinTimeS > recipeMaxTimeS,
        describe: () => t`The longest time cannot be less than the shortest.`,
      },
    ],
  },
  {
    keys: [...REPEAT_KEYS],
    rules: REPEAT_KEYS.map((key) => ({
      keys: [key],
      at: key,
      isBroken: (event) => event[key] % 1 > 0,
      describe: () => t`Enter a whole number.`,
    })),
  },
];

/**
 * Whether a mix of two records breaks a rule of the group that neither of them broke.
 * @param {FieldGroup} group
 * @param {Values} mix
 * @param {Values[]} sources
 */
export const isBadMix = ({ rules }, mix, sources) =>
  rules.some(
    ({ keys, isBroken }) => isBroken(mix) && !sources.some((source) => keys.every((key) => source[key] === mix[key])),
  );
