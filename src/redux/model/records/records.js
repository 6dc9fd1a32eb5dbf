// The records that the log stores. Keys are those of the backup file. A missing value is null.
import { filterIds } from '@/redux/model/values/idSets';
import { isPaged, KINDS, KINDS_IN_ORDER } from './kinds';

/** @import { IdSet } from '@/redux/model/values/idSets' */

/**
 * @typedef {object} Stamps
 * @property {string} id
 * @property {string} createdAt An instant in UTC, as `toISOString` writes it.
 * @property {string} updatedAt That of the latest change to any field.
 * @property {import('./fieldTimes').FieldTimes} [fieldTimes]
 */

/** @typedef {Stamps & { name: string, notes: string | null, archived: boolean }} LibraryItem */

/**
 * What the user aims for with a bag. Every part is optional, and it has a yield or a ratio, not both.
 * @typedef {object} Recipe
 * @property {number | null} recipeDoseG
 * @property {number | null} recipeYieldG
 * @property {number | null} recipeRatio
 * @property {number | null} recipeMinTimeS
 * @property {number | null} recipeMaxTimeS
 * @property {string | null} recipeText
 */

/**
 * @typedef {LibraryItem & Recipe & {
 *   roaster: string | null,
 *   origin: string | null,
 *   region: string | null,
 *   variety: string | null,
 *   process: string | null,
 *   flavours: string | null,
 *   isDecaf: boolean,
 *   link: string | null,
 *   buyAgain: boolean,
 *   openedDate: string | null,
 *   weighedG: number | null,
 *   weighedAt: string | null,
 *   roastLevel: 'light' | 'medium' | 'dark' | 'other' | null,
 *   roastDate: string | null,
 *   bagWeightG: number | null,
 *   price: number | null,
 *   frozenDate: string | null,
 *   thawedDate: string | null,
 *   previousBagId: string | null,
 * }} Bean
 */

/** @typedef {LibraryItem & { model: string | null }} Equipment */
/** @typedef {LibraryItem & { model: string | null, nominalDoseG: number | null }} Basket */

/**
 * @typedef {Stamps & {
 *   beanId: string,
 *   machineId: string | null,
 *   grinderId: string | null,
 *   basketId: string | null,
 *   pulledAt: string,
 *   utcOffsetMinutes: number | null,
 *   doseG: number | null,
 *   yieldG: number | null,
 *   timeS: number | null,
 *   grindSetting: string | null,
 *   tempC: number | null,
 *   preinfusionS: number | null,
 *   pressureBar: number | null,
 *   grinderRpm: number | null,
 *   firstDripS: number | null,
 *   tdsPercent: number | null,
 *   notes: string | null,
 *   sweetness: number | null,
 *   acidity: number | null,
 *   bitterness: number | null,
 *   body: number | null,
 *   overall: number | null,
 *   isPersonalBest: boolean,
 *   setupTagIds: IdSet,
 *   tasteTagIds: IdSet,
 *   portionId: string | null,
 * }} Shot
 */

/**
 * A shot with what screens and exports show of the items that it refers to.
 * @typedef {Shot & {
 *   beanName: string,
 *   roaster: string | null,
 *   roastDate: string | null,
 *   machineName: string | null,
 *   grinderName: string | null,
 *   basketName: string | null,
 *   beanHasOtherGrinder?: 0 | 1,
 *   freezes?: import('./portions').Freeze[],
 *   portion?: Portion,
 * }} NamedShot
 */

/**
 * Coffee of a bag that was frozen. Without a weight it is the bag itself.
 * @typedef {Stamps & {
 *   beanId: string,
 *   label: string | null,
 *   weightG: number | null,
 *   frozenDate: string,
 *   thawedDate: string | null,
 *   isUsedUp: boolean,
 *   fromPortionId: string | null,
 *   notes: string | null,
 * }} Portion
 */

/**
 * Something that happened to a piece of equipment, in the user's words.
 * @typedef {Stamps & Pick<Shot, 'machineId' | 'grinderId' | 'basketId'> & {
 *   name: string,
 *   happenedAt: string,
 *   repeatShots: number | null,
 *   repeatDays: number | null,
 * }} EquipmentEvent
 */

/**
 * A shot's measurements over time. All its series are one field (values/samples.js), so a merge never mixes two curves.
 * @typedef {Stamps & { shotId: string, samples: string }} Curve
 */

/**
 * A picture of a bean or of a shot. `sha256` names its file, and the lowest `position` is shown first.
 * @typedef {Stamps & { beanId: string | null, shotId: string | null, sha256: string, position: number }} Photo
 */

/** @typedef {'setup' | 'taste'} TagType */
/** @typedef {Stamps & { name: string, type: TagType, archived: boolean }} Tag */

/**
 * @typedef {object} Records
 * @property {Bean} beans
 * @property {Equipment} machines
 * @property {Equipment} grinders
 * @property {Basket} baskets
 * @property {Shot} shots
 * @property {EquipmentEvent} events
 * @property {Curve} curves
 * @property {Portion} portions
 * @property {Tag} tags
 * @property {Photo} photos
 */

/** @typedef {keyof Records} Entity */
/** @typedef {'beans' | (typeof EQUIPMENT_KINDS)[number]} LibraryKind */
/** @typedef {LibraryKind | 'tags'} ItemKind What Library lists, and what can be archived and merged. */
/** @typedef {{ [K in ItemKind | 'events']: Records[K][] }} Library The kinds that are held in memory. */

export const EQUIPMENT_KINDS = /** @type {const} */ (['machines', 'grinders', 'baskets']);

/** @type {LibraryKind[]} */
export const LIBRARY_KINDS = ['beans', ...EQUIPMENT_KINDS];

/** @type {ItemKind[]} */
export const ITEM_KINDS = [...LIBRARY_KINDS, 'tags'];

/** Each comes after those that it refers to. */
export const ENTITIES = KINDS_IN_ORDER;

export const LIBRARY_LISTS = /** @type {(keyof Library)[]} */ (ENTITIES.filter((entity) => !isPaged(entity)));

/** @param {Entity} entity */
export const isOptional = (entity) => KINDS[entity].isOptional === true;

/** @param {Entity} entity */
export const isItemKind = (entity) => ITEM_KINDS.some((kind) => kind === entity);

/** @type {Record<Entity, { title: () => string, titles: () => string }>} */
export const ENTITY_NAMES = KINDS;

/** The key by which a shot refers to each kind. */
export const REFERENCE_KEYS = /** @type {const} */ ({
  beans: 'beanId',
  machines: 'machineId',
  grinders: 'grinderId',
  baskets: 'basketId',
});

/**
 * The keys under which a shot or a filter names items.
 * @type {[ItemKind, string][]}
 */
const ITEM_KEYS = [
  .../** @type {[ItemKind, string][]} */ (Object.entries(REFERENCE_KEYS)),
  ['tags', 'setupTagIds'],
  ['tags', 'withTags'],
  ['tags', 'withoutTags'],
];

/**
 * A draft's or a filter's values, without the items that have left the library.
 * @template {Record<string, any>} T
 * @param {T} values
 * @param {Record<ItemKind, { id: string }[]>} library
 * @returns {T}
 */
export const withKnownItems = (values, library) =>
  ITEM_KEYS.reduce((known, [kind, key]) => {
    const left = values[key] && filterIds(values[key], (id) => library[kind].some((item) => item.id === id));
    return left === values[key] ? known : { ...known, [key]: left };
  }, values);

/** The key under which a NamedShot has each kind's name. */
export const NAME_KEYS = /** @type {const} */ ({
  beans: 'beanName',
  machines: 'machineName',
  grinders: 'grinderName',
  baskets: 'basketName',
});
