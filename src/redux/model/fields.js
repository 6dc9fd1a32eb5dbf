// One table of fields serves validation, forms, SQL columns, comparison, detail and text export.

/** @import { Entity, Records } from './records' */

/**
 * @typedef {object} Field
 * @property {string} key
 * @property {string} label
 * @property {'id' | 'text' | 'note' | 'number' | 'temperature' | 'rating' | 'offset' | 'flag' | 'choice' | 'day' | 'instant'} kind
 * @property {boolean} [required]
 * @property {string} [unit]
 * @property {[number, number]} [range]
 * @property {string[]} [choices]
 */

/**
 * @template {Record<string, Omit<Field, 'key'>>} T
 * @param {T} table
 */
const withKeys = (table) =>
  /** @type {Record<keyof T, Field>} */ (
    Object.fromEntries(Object.entries(table).map(([key, field]) => [key, { key, ...field }]))
  );

export const FIELD = withKeys({
  id: { label: 'Id', kind: 'id', required: true },
  createdAt: { label: 'Creation time', kind: 'instant', required: true },
  updatedAt: { label: 'Update time', kind: 'instant', required: true },
  notes: { label: 'Notes', kind: 'note' },

  name: { label: 'Name', kind: 'text', required: true },
  archived: { label: 'Archived', kind: 'flag' },
  roaster: { label: 'Roaster', kind: 'text' },
  origin: { label: 'Origin', kind: 'text' },
  process: { label: 'Process', kind: 'text' },
  roastLevel: { label: 'Roast level', kind: 'choice', choices: ['light', 'medium', 'dark', 'other'] },
  roastDate: { label: 'Roast date', kind: 'day' },
  bagWeightG: { label: 'Bag weight', kind: 'number', unit: 'g', range: [0, 100_000] },
  previousBagId: { label: 'Previous bag', kind: 'id' },
  model: { label: 'Model', kind: 'text' },
  nominalDoseG: { label: 'Nominal dose', kind: 'number', unit: 'g', range: [0, 200] },

  beanId: { label: 'Bean', kind: 'id', required: true },
  machineId: { label: 'Machine', kind: 'id' },
  grinderId: { label: 'Grinder', kind: 'id' },
  basketId: { label: 'Basket', kind: 'id' },
  pulledAt: { label: 'Pulled at', kind: 'instant', required: true },
  utcOffsetMinutes: { label: 'UTC offset', kind: 'offset' },
  doseG: { label: 'Dose', kind: 'number', unit: 'g', range: [0, 200] },
  yieldG: { label: 'Yield', kind: 'number', unit: 'g', range: [0, 200] },
  timeS: { label: 'Time', kind: 'number', unit: 's', range: [0, 300] },
  grindSetting: { label: 'Grind setting', kind: 'text' },
  tempC: { label: 'Temperature', kind: 'temperature', unit: '°C', range: [70, 100] },
  preinfusionS: { label: 'Pre-infusion', kind: 'number', unit: 's', range: [0, 120] },
  sweetness: { label: 'Sweetness', kind: 'rating' },
  acidity: { label: 'Acidity', kind: 'rating' },
  bitterness: { label: 'Bitterness', kind: 'rating' },
  body: { label: 'Body', kind: 'rating' },
  overall: { label: 'Overall', kind: 'rating' },
  isPersonalBest: { label: 'Personal best', kind: 'flag' },
});

export const RATING_KEYS = /** @type {const} */ (['sweetness', 'acidity', 'bitterness', 'body', 'overall']);
export const RATING_VALUES = [1, 2, 3, 4, 5];

/** @param {(keyof typeof FIELD)[]} keys */
const recordOf = (keys) => [FIELD.id, ...keys.map((key) => FIELD[key]), FIELD.createdAt, FIELD.updatedAt];

/** @type {Record<Entity, Field[]>} */
export const ENTITY_FIELDS = {
  beans: recordOf([
    'name',
    'roaster',
    'origin',
    'process',
    'roastLevel',
    'roastDate',
    'bagWeightG',
    'previousBagId',
    'notes',
    'archived',
  ]),
  machines: recordOf(['name', 'model', 'notes', 'archived']),
  grinders: recordOf(['name', 'model', 'notes', 'archived']),
  baskets: recordOf(['name', 'model', 'nominalDoseG', 'notes', 'archived']),
  shots: recordOf([
    'beanId',
    'machineId',
    'grinderId',
    'basketId',
    'pulledAt',
    'utcOffsetMinutes',
    'doseG',
    'yieldG',
    'timeS',
    'grindSetting',
    'tempC',
    'preinfusionS',
    'notes',
    ...RATING_KEYS,
    'isPersonalBest',
  ]),
};

/**
 * A record with every field missing, but for those given.
 * @template {Entity} E
 * @param {E} entity
 * @param {Partial<Records[E]>} [values]
 * @returns {Records[E]}
 */
export function blankRecord(entity, values) {
  /** @type {Record<string, unknown>} */
  const record = {};
  for (const field of ENTITY_FIELDS[entity]) record[field.key] = field.kind === 'flag' ? false : null;
  return /** @type {Records[E]} */ (Object.assign(record, values));
}
