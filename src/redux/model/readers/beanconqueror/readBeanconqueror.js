import { t } from '@lingui/core/macro';
import uniqBy from 'lodash/uniqBy';

import { keepOneBestPerBean, placeItem } from '@/redux/model/readers/foreign/foreignRecords';
import { createLibraryMatcher } from '@/redux/model/readers/foreign/libraryMatcher';
import { askWhatIsEspresso, UNKNOWN_PREPARATION } from '@/redux/model/readers/foreign/methods';
import { createNotices } from '@/redux/model/readers/foreign/notices';
import { createQuestions } from '@/redux/model/readers/foreign/questions';
import { askScale, OUR_SCALE } from '@/redux/model/readers/foreign/ratingScale';
import { byEntity } from '@/redux/model/records/counts';
import { FIELD } from '@/redux/model/records/fields';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { stableId } from '@/redux/model/values/ids';
import { picturesOf } from './attachments';
import { groupIntoBags } from './bags';
import { askWhatIsABasket } from './baskets';
import { createBrewTagger } from './brewTags';
import { readCurves } from './flows';
import { readBags } from './readBags';
import { toItem, toShot } from './toRecords';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Notices } from '@/redux/model/readers/foreign/notices' */
/** @import { Questions } from '@/redux/model/readers/foreign/questions' */
/** @import { Answers, ReadContext, Reading } from '@/redux/model/readers/reading' */
/** @import { LibraryKind, Portion, Shot } from '@/redux/model/records/records' */
/** @import { Brew, Content, Item } from './backupContent' */

/**
 * @template {Item} T
 * @param {T[]} items
 */
const distinct = (items) => uniqBy(items, 'id').filter(({ id }) => id !== '');

/** @param {Brew} brew */
const identityOf = (brew) => JSON.stringify({ ...brew, details: undefined });

/**
 * Drops exact copies. A brew without an id of its own gets one from its content.
 * @param {Brew[]} brews
 * @param {Notices} notices
 * @param {Pause} pause
 */
async function distinctBrews(brews, notices, pause) {
  /** @type {Map<string, Brew>} */
  const byId = new Map();
  await eachWithPauses(brews, pause, (brew) => {
    const first = byId.get(brew.id);
    if (brew.id !== '' && !first) return void byId.set(brew.id, brew);
    const content = identityOf(brew);
    const id = stableId(content);
    if ((first && content === identityOf(first)) || byId.has(id))
      notices.count('brews', t`Left out as a duplicate of another brew.`);
    else byId.set(id, { ...brew, id });
  });
  return [...byId.values()];
}

/**
 * Ratings were out of 10 before the scale became a setting, and the Excel export never states it.
 * @param {Brew[]} brews
 * @param {Questions} questions
 */
function askUnstatedScale(brews, questions) {
  const highest = brews.reduce((most, { rating }) => Math.max(most, Number(rating) || 0), 0);
  if (highest === 0) return OUR_SCALE;
  const question = { id: 'scale:overall', label: FIELD.overall.label(), highest };
  return askScale(question, highest > OUR_SCALE ? null : OUR_SCALE, questions) ?? OUR_SCALE;
}

/**
 * @param {Content & { findFile?: import('./attachments').FindFile }} content
 * @param {string[]} warnings
 * @param {Answers} answers
 * @param {ReadContext} context
 * @returns {Promise<Reading>}
 */
export async function readBeanconqueror(content, warnings, answers, { library, pause }) {
  const notices = createNotices();
  const questions = createQuestions(answers);
  warnings.forEach(notices.add);
  const brews = await distinctBrews(content.brews, notices, pause);
  const preparations = distinct(content.preparations);
  await pause(1, 1);
  const espresso = askWhatIsEspresso(preparations, brews, questions);
  await pause(1, 1);
  const machines = preparations.filter(({ id }) => espresso?.has(id));
  const baskets = askWhatIsABasket(machines, questions);

  const idsInFile = new Set([content.beans, content.mills, preparations, baskets].flat().map(({ id }) => id));
  const matcher = createLibraryMatcher(library, idsInFile, notices);
  /** @type {Shot[]} */
  const shots = [];
  /** @type {Reading['rejected']} */
  const rejected = [];
  /** @type {import('@/redux/model/readers/reading').Picture[]} */
  const pictures = [];
  /** @param {Portion[]} [portions] @param {unknown[]} [curves] @returns {Reading} */
  const reading = (portions = [], curves = []) => ({
    source: 'beanconqueror',
    records: { ...byEntity(() => []), ...matcher.added, portions, shots, curves },
    matched: matcher.matched,
    rejected,
    pictures,
    notices: notices.list(),
    questions: questions.list,
  });
  if (!espresso) return reading();

  const preparationIds = new Set(preparations.map(({ id }) => id));
  const espressoBrews = brews.filter(({ preparationId }) => {
    const isEspresso = espresso.has(preparationIds.has(preparationId) ? preparationId : UNKNOWN_PREPARATION);
    if (!isEspresso) notices.count('brews', t`Left out because the preparation is not espresso.`);
    return isEspresso;
  });
  await pause(1, 1);
  const ratingScale = content.ratingScale ?? askUnstatedScale(espressoBrews, questions);

  /**
   * Leaves out the items that only other kinds of brew use.
   * @template T
   * @param {T[]} items
   * @param {(item: T) => Item[]} partsOf One part that is kept keeps the whole item.
   * @param {'beanId' | 'millId'} key
   * @param {LibraryKind} noun
   */
  function forEspresso(items, partsOf, key, noun) {
    const [used, usedForEspresso] = [brews, espressoBrews].map((list) => new Set(list.map((brew) => brew[key])));
    return items.filter((item) => {
      const isKept = partsOf(item).some(({ id }) => usedForEspresso.has(id) || !used.has(id));
      if (!isKept) notices.count(noun, t`Left out because no espresso brew uses it.`);
      return isKept;
    });
  }

  /** @param {LibraryKind} kind @param {Item[]} items */
  async function localIdsOf(kind, items) {
    /** @type {Map<string, string>} */
    const ids = new Map();
    await eachWithPauses(items, pause, (item) => {
      ids.set(
        item.id,
        placeItem(kind, item.id, (noticesIfNew) => toItem(kind, item, noticesIfNew), { matcher, notices }),
      );
    });
    return ids;
  }
  const bags = forEspresso(groupIntoBags(distinct(content.beans)), ({ beans }) => beans, 'beanId', 'beans');
  const { beanIds, portions, earlierBeans } = await readBags(bags, content.beanRatingScale, {
    matcher,
    notices,
    library,
    pause,
  });
  const grinderIds = await localIdsOf(
    'grinders',
    forEspresso(distinct(content.mills), (mill) => [mill], 'millId', 'grinders'),
  );
  const machineIds = await localIdsOf('machines', machines);
  const basketIds = await localIdsOf('baskets', baskets);
  const tagsOf = createBrewTagger(content, basketIds, matcher);
  for (const bean of distinct(content.beans)) {
    const beanId = beanIds.get(bean.id);
    if (beanId) pictures.push(...picturesOf(bean, { beanId }, content.findFile));
  }

  /** @type {Parameters<typeof readCurves>[0]} */
  const flows = [];
  await eachWithPauses(espressoBrews, pause, (brew) => {
    const ownBaskets = brew.toolIds.filter((id) => basketIds.has(id));
    const ids = {
      id: brew.id,
      beanId: beanIds.get(brew.beanId) ?? brew.beanId,
      portionId: portions.get(brew.beanId)?.id ?? null,
      machineId: machineIds.get(brew.preparationId) ?? null,
      grinderId: grinderIds.get(brew.millId) ?? null,
      basketId: basketIds.get(ownBaskets[0]) ?? null,
    };
    const code = !brew.pulledAt ? 'brewWithoutDate' : !beanIds.has(brew.beanId) && 'brewWithoutBean';
    const shot = toShot(brew, ids, tagsOf(brew), ratingScale, code ? null : notices);
    if (code) return void rejected.push({ entity: 'shots', raw: shot, reasons: [{ code }] });
    if (brew.millId && !ids.grinderId) notices.count('shots', t`Grinder is blank, because it is not in the backup.`);
    if (ownBaskets.length > 1) notices.count('shots', t`Several of its tools are baskets. The first is used.`);
    shots.push(shot);
    if (brew.details.flowFile) flows.push({ shot, file: content.findFile?.(brew.details.flowFile) });
    const withPhotos = { id: brew.id, createdAt: brew.pulledAt, attachments: brew.details.attachments };
    pictures.push(...picturesOf(withPhotos, { shotId: shot.id }, content.findFile));
  });
  keepOneBestPerBean(shots, notices);
  const curves = await readCurves(flows, notices, pause);
  notices.add(
    t`Not imported: photos of equipment, reference graphs, a water’s minerals, locations and settings; a brew’s cupping scores, favourite mark, grind time, heating time, vessel and concentration.`,
  );
  const tubes = new Map([...portions].map(([tubeId, { id }]) => [id, tubeId]));
  return { ...reading([...portions.values()], curves), tubes, earlierBeans };
}
