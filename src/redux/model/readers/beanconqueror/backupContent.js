// Takes what we use from Beanconqueror's JSON. Nothing else of it is held on to, so that its
// GPS positions and API keys can reach neither a record nor the quarantine.
import isPlainObject from 'lodash/isPlainObject';
import mapKeys from 'lodash/mapKeys';
import pickBy from 'lodash/pickBy';

import { listOf, numberOf, textOf } from '@/redux/model/readers/foreign/jsonValues';
import { isId, stableId } from '@/redux/model/values/ids';

/** A larger timestamp counts milliseconds. */
const MOST_SECONDS = 1e11;

/** @param {unknown} seconds @param {unknown} milliseconds */
function durationOf(seconds, milliseconds) {
  const whole = numberOf(seconds);
  return typeof whole === 'string' ? whole : (whole * 1000 + (Number(numberOf(milliseconds)) || 0)) / 1000;
}

/** @param {unknown} uuid */
function idOf(uuid) {
  const text = textOf(uuid);
  return text === '' || isId(text) ? text : stableId(text);
}

/** @param {any} record */
function instantOf(record) {
  const count = Number(numberOf(record?.config?.unix_timestamp));
  const seconds = count < MOST_SECONDS ? count : count / 1000;
  return seconds >= 1 && seconds < MOST_SECONDS ? new Date(Math.round(seconds * 1000)).toISOString() : null;
}

/** The names of its photos' files. @param {any} record */
const attachmentsOf = (record) => listOf(record?.attachments).map(textOf).filter(Boolean);

/** @param {any} record */
const itemOf = (record) => ({
  id: idOf(record?.config?.uuid),
  createdAt: instantOf(record),
  name: textOf(record?.name),
  note: textOf(record?.note),
  archived: record?.finished === true || record?.archived === true,
  attachments: attachmentsOf(record),
});

/** @param {any} record A bean or a brew. */
const tastesOf = (record) => ({
  flavours: listOf(record?.cupped_flavor?.custom_flavors).map(textOf),
  flavourNumbers: Object.keys(pickBy(record?.cupped_flavor?.predefined_flavors, (isOn) => isOn === true)).map(Number),
});

/** The keys of a bean that `beanOf` reads, and then those that only Beanconqueror has a use for. */
const NO_OTHER_DETAILS = new Set([
  ...['name', 'note', 'roaster', 'country', 'region', 'farm', 'variety', 'processing', 'aromatics', 'url', 'roast'],
  ...['roastingDate', 'openDate', 'weight', 'cost', 'rating'],
  ...['frozenGroupId', 'frozenId', 'frozenNote', 'frozenStorageType', 'frozenDate', 'unfrozenDate'],
  ...['filePath', 'qr_code', 'internal_share_code', 'bean_uuid'],
]);

/** @param {any} bean */
function beanOf(bean) {
  const cupping = mapKeys(bean?.cupping, (_, key) => `cupping_${key}`);
  // A blend has several varieties.
  const parts = [...listOf(bean?.bean_information), bean].filter(isPlainObject);
  /** @type {Map<string, Set<string>>} */
  const entered = new Map();
  for (const [key, value] of [bean, ...parts, bean?.bean_roast_information, cupping]
    .filter(isPlainObject)
    .flatMap(Object.entries)) {
    if (numberOf(value)) entered.set(key, (entered.get(key) ?? new Set()).add(textOf(value)));
  }
  /** @param {string[]} keys */
  const ofEachVariety = (...keys) =>
    [...new Set(parts.flatMap((part) => keys.map((key) => textOf(part[key]))))].filter(Boolean).join(', ');
  return {
    ...itemOf(bean),
    roaster: textOf(bean?.roaster),
    origin: ofEachVariety('country'),
    region: ofEachVariety('region', 'farm'),
    variety: ofEachVariety('variety'),
    process: ofEachVariety('processing'),
    flavours: textOf(bean?.aromatics),
    link: textOf(bean?.url),
    isDecaf: bean?.decaffeinated === true,
    isFavourite: bean?.favourite === true,
    rating: numberOf(bean?.rating),
    tastes: tastesOf(bean),
    roast: textOf(bean?.roast),
    roastingDate: textOf(bean?.roastingDate),
    openDate: textOf(bean?.openDate),
    weight: numberOf(bean?.weight),
    cost: numberOf(bean?.cost),
    freezer: {
      groupId: textOf(bean?.frozenGroupId),
      code: textOf(bean?.frozenId),
      note: textOf(bean?.frozenNote),
      storage: textOf(bean?.frozenStorageType),
      frozenDate: textOf(bean?.frozenDate),
      thawedDate: textOf(bean?.unfrozenDate),
    },
    others: [...entered].flatMap(([key, texts]) => (NO_OTHER_DETAILS.has(key) ? [] : [[key, [...texts].join(', ')]])),
  };
}

/** @param {any} preparation */
const preparationOf = (preparation) => ({
  ...itemOf(preparation),
  style: textOf(preparation?.style_type),
  tools: listOf(preparation?.tools).map(itemOf),
});

/** @param {any} brew */
function brewOf(brew) {
  const beverage = numberOf(brew?.brew_beverage_quantity);
  return {
    id: idOf(brew?.config?.uuid),
    pulledAt: instantOf(brew),
    beanId: idOf(brew?.bean),
    millId: idOf(brew?.mill),
    preparationId: idOf(brew?.method_of_preparation),
    toolIds: listOf(brew?.method_of_preparation_tools).map(idOf),
    dose: numberOf(brew?.grind_weight),
    yield: beverage || numberOf(brew?.brew_quantity),
    isYieldInMl: (beverage ? brew.brew_beverage_quantity_type : brew?.brew_quantity_type) === 'ML',
    time: durationOf(brew?.brew_time, brew?.brew_time_milliseconds),
    preinfusion: durationOf(brew?.coffee_blooming_time, brew?.coffee_blooming_time_milliseconds),
    temperature: numberOf(brew?.brew_temperature),
    grind: brew?.grind_size === 0 ? '' : textOf(brew?.grind_size),
    note: textOf(brew?.note),
    rating: numberOf(brew?.rating),
    isBest: brew?.best_brew === true,
    // A brew without an id gets one that is computed from the keys above, so that list must never change. Add new
    // values here.
    details: {
      beanWeight: numberOf(brew?.bean_weight_in),
      firstDrip: durationOf(brew?.coffee_first_drip_time, brew?.coffee_first_drip_time_milliseconds),
      rpm: numberOf(brew?.mill_speed),
      tds: numberOf(brew?.tds),
      profile: textOf(brew?.pressure_profile),
      flowFile: textOf(brew?.flow_profile),
      waterId: idOf(brew?.water),
      drink: textOf(brew?.coffee_type),
      ...tastesOf(brew),
      attachments: attachmentsOf(brew),
    },
  };
}

/** @param {unknown} list */
export const beansOf = (list) => listOf(list).map(beanOf);

/** @param {unknown} list */
export const brewsOf = (list) => listOf(list).map(brewOf);

/** @param {any} json The main file. */
export function contentOf(json) {
  /** @param {string} key */
  function scaleOf(key) {
    const scale = Number(numberOf((listOf(json.SETTINGS)[0] ?? json.SETTINGS)?.[key]));
    return scale >= 1 ? scale : null;
  }
  return {
    beans: beansOf(json.BEANS),
    brews: brewsOf(json.BREWS),
    mills: listOf(json.MILL).map(itemOf),
    waters: listOf(json.WATER).map(itemOf),
    preparations: listOf(json.PREPARATION).map(preparationOf),
    ratingScale: scaleOf('brew_rating'),
    beanRatingScale: scaleOf('bean_rating'),
  };
}

/** @typedef {ReturnType<typeof contentOf>} Content */
/** @typedef {ReturnType<typeof itemOf>} Item */
/** @typedef {Content['beans'][number]} Bean */
/** @typedef {Content['brews'][number]} Brew */
