// The one table of fields. Validation, SQL, forms, screens, charts and files all take their fields from it.
import { t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';

import { extractionOf, ratioOf } from '@/redux/model/values/numbers';
import { onceForEach } from '@/redux/model/values/onceForEach';
import { BEST, timeKeyOf } from './fieldTimes';

/** @import { Entity, LibraryKind, Records, Shot } from './records' */

/**
 * @typedef {object} Field
 * @property {string} key
 * @property {() => string} label
 * @property {() => string} [shortLabel] For where room is scarce.
 * @property {'id' | 'ids' | 'text' | 'note' | 'number' | 'temperature' | 'rating' | 'ratio' | 'offset' | 'flag' | 'choice' | 'day' | 'instant' | 'samples' | 'sha256'} kind
 * @property {boolean} [required]
 * @property {string} [unit]
 * @property {[number, number]} [range]
 * @property {number} [longest] The most characters of a text that needs more than a name.
 * @property {number} [places] Shown with this many, whatever the user has chosen.
 * @property {Record<string, () => string>} [choices] The label of each stored value.
 * @property {LibraryKind} [refersTo]
 * @property {(shot: any) => number | null} [derive] It is worked out, and never stored.
 * @property {string} [csv] The header of a figure in the CSV export. A released one never changes.
 * @property {boolean} [headline] One of the figures on a shot's label, in the dial-in table and in the summary.
 * @property {boolean} [carried] A new shot starts with the last shot's value.
 * @property {boolean} [ofGrinder] It is a setting of the grinder, and is never carried to another.
 * @property {boolean} [rare] Few people measure it, so it shows only where a shot has a value.
 */

/**
 * @template {Record<string, Omit<Field, 'key'>>} T
 * @param {T} table
 */
const withKeys = (table) =>
  /** @type {Record<keyof T, Field>} */ (
    Object.fromEntries(Object.entries(table).map(([key, field]) => [key, { key, ...field }]))
  );

const RATING = /** @type {const} */ ({ kind: 'rating', places: 0 });

/** What a user records of a shot, in the order in which it is shown. */
const SHOT_TABLE = withKeys({
  grindSetting: {
    label: () => t`Grind setting`,
    shortLabel: () => t`Grind`,
    kind: 'text',
    csv: 'grind_setting',
    ofGrinder: true,
    headline: true,
    carried: true,
  },
  doseG: {
    label: () => t`Dose`,
    kind: 'number',
    unit: 'g',
    range: [0, 200],
    csv: 'dose_g',
    headline: true,
    carried: true,
  },
  yieldG: { label: () => t`Yield`, kind: 'number', unit: 'g', range: [0, 200], csv: 'yield_g', headline: true },
  timeS: { label: () => t`Time`, kind: 'number', unit: 's', range: [0, 300], csv: 'time_s', headline: true },
  ratio: { label: () => t`Ratio`, kind: 'ratio', places: 2, derive: ratioOf, csv: 'ratio', headline: true },
  tempC: {
    label: () => t`Temperature`,
    kind: 'temperature',
    unit: '°C',
    range: [70, 100],
    csv: 'temperature_c',
    carried: true,
  },
  preinfusionS: {
    label: () => t`Pre-infusion`,
    kind: 'number',
    unit: 's',
    range: [0, 120],
    csv: 'preinfusion_s',
    carried: true,
  },
  pressureBar: {
    label: () => t`Pressure`,
    kind: 'number',
    unit: 'bar',
    range: [0, 20],
    csv: 'pressure_bar',
    carried: true,
    rare: true,
  },
  grinderRpm: {
    label: () => t`Grinder speed`,
    kind: 'number',
    unit: 'rpm',
    range: [0, 5000],
    places: 0,
    csv: 'grinder_rpm',
    ofGrinder: true,
    carried: true,
    rare: true,
  },
  firstDripS: {
    label: () => t`First drip`,
    kind: 'number',
    unit: 's',
    range: [0, 300],
    csv: 'first_drip_s',
    rare: true,
  },
  tdsPercent: {
    label: () => t`TDS`,
    kind: 'number',
    unit: '%',
    range: [0, 30],
    places: 2,
    csv: 'tds_percent',
    rare: true,
  },
  extraction: {
    label: () => t`Extraction`,
    kind: 'number',
    unit: '%',
    places: 1,
    derive: extractionOf,
    csv: 'extraction_percent',
    rare: true,
  },
  sweetness: { label: () => t`Sweetness`, ...RATING, csv: 'sweetness' },
  acidity: { label: () => t`Acidity`, ...RATING, csv: 'acidity' },
  bitterness: { label: () => t`Bitterness`, ...RATING, csv: 'bitterness' },
  body: { label: () => t`Body`, ...RATING, csv: 'body' },
  overall: { label: () => t`Overall`, ...RATING, csv: 'overall', headline: true },
  machineId: { label: () => t`Machine`, kind: 'id', refersTo: 'machines', carried: true },
  grinderId: { label: () => t`Grinder`, kind: 'id', refersTo: 'grinders', carried: true },
  basketId: { label: () => t`Basket`, kind: 'id', refersTo: 'baskets', carried: true },
  setupTagIds: { label: () => t`Setup tags`, kind: 'ids', csv: 'setup_tags', carried: true },
  tasteTagIds: { label: () => t`Taste tags`, kind: 'ids', csv: 'taste_tags' },
  notes: { label: () => t`Notes`, kind: 'note' },
});

/** The fields of beans and equipment, and those that place a shot in the log. */
const OTHER_TABLE = withKeys({
  beanId: { label: () => t`Bean`, kind: 'id', refersTo: 'beans', required: true },
  pulledAt: { label: () => t`Pulled at`, kind: 'instant', required: true },
  utcOffsetMinutes: { label: () => t`UTC offset`, kind: 'offset' },
  isPersonalBest: { label: () => t`Personal best`, kind: 'flag' },

  id: { label: () => t`Id`, kind: 'id', required: true },
  createdAt: { label: () => t`Creation time`, kind: 'instant', required: true },
  updatedAt: { label: () => t`Update time`, kind: 'instant', required: true },

  name: { label: () => t`Name`, kind: 'text', required: true },
  archived: { label: () => t`Archived`, kind: 'flag' },
  type: {
    label: () => t`Kind`,
    kind: 'choice',
    choices: { setup: () => t`Setup`, taste: () => t`Taste` },
    required: true,
  },
  roaster: { label: () => t`Roaster`, kind: 'text' },
  origin: { label: () => t`Origin`, kind: 'text' },
  process: { label: () => t`Process`, kind: 'text' },
  region: { label: () => t`Region or farm`, kind: 'text' },
  variety: { label: () => t`Variety`, kind: 'text' },
  flavours: { label: () => t`Roaster’s flavours`, kind: 'text' },
  isDecaf: { label: () => t`Decaf`, kind: 'flag' },
  buyAgain: { label: () => t`Buy again`, kind: 'flag' },
  link: { label: () => t`Link`, kind: 'text', longest: 2000 },
  openedDate: { label: () => t`Opened on`, kind: 'day' },
  weighedG: { label: () => t`Left in the bag`, kind: 'number', unit: 'g', range: [0, 100_000] },
  weighedAt: { label: () => t`Weighed at`, kind: 'instant' },
  roastLevel: {
    label: () => t`Roast level`,
    kind: 'choice',
    choices: { light: () => t`Light`, medium: () => t`Medium`, dark: () => t`Dark`, other: () => t`Other` },
  },
  roastDate: { label: () => t`Roast date`, kind: 'day' },
  bagWeightG: { label: () => t`Bag weight`, kind: 'number', unit: 'g', range: [0, 100_000] },
  price: { label: () => t`Price`, kind: 'number', range: [0, 10_000_000], places: 2 },
  frozenDate: { label: () => t`Frozen on`, kind: 'day' },
  thawedDate: { label: () => t`Thawed on`, kind: 'day' },
  recipeDoseG: { label: () => t`Recipe dose`, shortLabel: () => t`Dose`, kind: 'number', unit: 'g', range: [0, 200] },
  recipeYieldG: {
    label: () => t`Recipe yield`,
    shortLabel: () => t`Yield`,
    kind: 'number',
    unit: 'g',
    range: [0, 200],
  },
  recipeRatio: { label: () => t`Recipe ratio`, shortLabel: () => t`Ratio`, kind: 'ratio', range: [0, 30], places: 2 },
  recipeMinTimeS: { label: () => t`Shortest time`, kind: 'number', unit: 's', range: [0, 300] },
  recipeMaxTimeS: { label: () => t`Longest time`, kind: 'number', unit: 's', range: [0, 300] },
  recipeText: { label: () => t`Recipe note`, kind: 'text' },
  portionId: { label: () => t`Portion`, kind: 'id' },
  fromPortionId: { label: () => t`Split from`, kind: 'id' },
  label: { label: () => t`Label`, kind: 'text' },
  weightG: { label: () => t`Weight`, kind: 'number', unit: 'g', range: [0, 100_000] },
  isUsedUp: { label: () => t`Used up`, kind: 'flag' },
  previousBagId: { label: () => t`Previous bag`, kind: 'id' },
  happenedAt: { label: () => t`Date and time`, kind: 'instant', required: true },
  repeatShots: { label: () => t`Number of shots`, kind: 'number', range: [1, 1_000_000], places: 0 },
  repeatDays: { label: () => t`Number of days`, kind: 'number', range: [1, 10_000], places: 0 },
  model: { label: () => t`Model`, kind: 'text' },
  nominalDoseG: { label: () => t`Nominal dose`, kind: 'number', unit: 'g', range: [0, 200] },
  shotId: { label: () => t`Shot`, kind: 'id', required: true },
  samples: { label: () => t`Curve`, kind: 'samples', required: true },
  sha256: { label: () => t`Photo`, kind: 'sha256', required: true },
  position: { label: () => t`Position`, kind: 'number', range: [-1_000_000, 1_000_000], places: 0, required: true },
});

export const FIELD = { ...SHOT_TABLE, ...OTHER_TABLE };

export const SHOT_FIELDS = Object.values(SHOT_TABLE);

/** The fields of a shot that are numbers, and so have differences, means and charts. */
export const MEASURES = SHOT_FIELDS.filter(({ kind }) => ['number', 'temperature', 'rating', 'ratio'].includes(kind));

/** The instants that a user sets. */
export const DATE_FIELDS = [FIELD.pulledAt, FIELD.happenedAt];

export const HEADLINES = SHOT_FIELDS.filter(({ headline }) => headline);
export const RATINGS = SHOT_FIELDS.filter(({ kind }) => kind === 'rating');

export const TAG_FIELDS = SHOT_FIELDS.filter(({ kind }) => kind === 'ids');

/** The fields that Settings can take out of the editor. */
export const HIDEABLE = [...MEASURES.filter(({ headline, derive }) => !headline && !derive), ...TAG_FIELDS];

export const SUMMARISED = MEASURES.filter(({ headline, rare, kind }) => headline || rare || kind === 'rating');
export const SHOWN_UNITS = [...new Set(MEASURES.flatMap(({ unit }) => unit ?? [])), '°F'];
export const RATING_VALUES = [1, 2, 3, 4, 5];

/** @param {Field[]} fields */
export const keysOf = (fields) => /** @type {(keyof typeof FIELD & keyof Shot)[]} */ (fields.map(({ key }) => key));

/** @param {Field} field */
export const shortLabelOf = (field) => (field.shortLabel ?? field.label)();

/**
 * @param {Field} field
 * @param {Record<string, any>} record
 * @returns {any}
 */
export const fieldValue = (field, record) => (field.derive ? field.derive(record) : record[field.key]);

/**
 * Whether a field has a place beside these shots.
 * @param {Field} field
 * @param {Record<string, any>[]} shots
 */
export const appliesTo = (field, shots) =>
  !(field.rare || field.kind === 'ids') || shots.some((shot) => fieldValue(field, shot) !== null);

/** The fields of a bean that hold the recipe which the user has set. */
export const RECIPE_KEYS = /** @type {const} */ ([
  'recipeDoseG',
  'recipeYieldG',
  'recipeRatio',
  'recipeMinTimeS',
  'recipeMaxTimeS',
  'recipeText',
]);

/** The fields of an event that say after how long it repeats. */
export const REPEAT_KEYS = /** @type {const} */ (['repeatShots', 'repeatDays']);

/** @param {(keyof typeof FIELD | Field)[]} fields Each by its key, or as this kind has it. */
const recordOf = (fields) => [
  FIELD.id,
  ...fields.map((field) => (typeof field === 'string' ? FIELD[field] : field)),
  FIELD.createdAt,
  FIELD.updatedAt,
];

/** @type {Record<Entity, Field[]>} */
export const ENTITY_FIELDS = {
  beans: recordOf([
    'name',
    'roaster',
    'origin',
    'region',
    'variety',
    'process',
    'roastLevel',
    'flavours',
    'isDecaf',
    'link',
    'buyAgain',
    'roastDate',
    'openedDate',
    'bagWeightG',
    'price',
    'weighedG',
    'weighedAt',
    'frozenDate',
    'thawedDate',
    ...RECIPE_KEYS,
    'previousBagId',
    'notes',
    'archived',
  ]),
  machines: recordOf(['name', 'model', 'notes', 'archived']),
  grinders: recordOf(['name', 'model', 'notes', 'archived']),
  baskets: recordOf(['name', 'model', 'nominalDoseG', 'notes', 'archived']),
  shots: recordOf([
    'beanId',
    'pulledAt',
    'utcOffsetMinutes',
    ...keysOf(SHOT_FIELDS.filter(({ derive }) => !derive)),
    'isPersonalBest',
    'portionId',
  ]),
  events: recordOf(['name', 'happenedAt', ...REPEAT_KEYS, 'machineId', 'grinderId', 'basketId']),
  tags: recordOf(['name', 'type', 'archived']),
  curves: recordOf(['shotId', 'samples']),
  portions: recordOf([
    'beanId',
    'label',
    'weightG',
    { ...FIELD.frozenDate, required: true },
    'thawedDate',
    'isUsedUp',
    'fromPortionId',
    'notes',
  ]),
  // It belongs to a bean or to a shot.
  photos: recordOf(['beanId', 'shotId', 'sha256', 'position']).map((field) =>
    field === FIELD.beanId || field === FIELD.shotId ? { ...field, required: false } : field,
  ),
};

/** The keys that a stored record can have. @param {Entity} entity @returns {string[]} */
export const storedKeys = (entity) => [...keysOf(ENTITY_FIELDS[entity]), 'fieldTimes'];

/** The fields that an edit changes. A mark of personal best is not one: it is settled for each bean. */
export const contentKeys = onceForEach((/** @type {Entity} */ entity) =>
  storedKeys(entity).filter((key) => !['id', 'createdAt', 'updatedAt', 'fieldTimes', BEST].includes(key)),
);

/** The same keys, with those together that have one change time. */
export const timedGroupsOf = onceForEach((/** @type {Entity} */ entity) =>
  Object.values(groupBy(contentKeys(entity), timeKeyOf)),
);

/** @param {unknown} value */
export const isBlank = (value) => value === null || value === undefined || value === false;

/**
 * A copy of one is quicker to make than a record that gets its keys one by one, and takes a sixth of the memory.
 * @type {Partial<Record<Entity, object>>}
 */
const blanks = {};

/**
 * A record with every field missing, but for those given.
 * @template {Entity} E
 * @param {E} entity
 * @param {Partial<Records[E]>} [values]
 * @returns {Records[E]}
 */
export function blankRecord(entity, values) {
  blanks[entity] ??= Object.fromEntries(
    ENTITY_FIELDS[entity].map(({ key, kind }) => [key, kind === 'flag' ? false : null]),
  );
  return /** @type {Records[E]} */ (Object.assign({ ...blanks[entity] }, values));
}
