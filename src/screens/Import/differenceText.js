// How two versions of a record read side by side.
import { t } from '@lingui/core/macro';
import max from 'lodash/max';

import { formatDay, formatWallClock } from '@/redux/model/display/dateText';
import { formatValue, formatWeights, placesOf } from '@/redux/model/display/format';
import { describeItem } from '@/redux/model/display/itemText';
import { formatTags, tagNamesOf } from '@/redux/model/display/tagText';
import { ENTITY_FIELDS, FIELD } from '@/redux/model/records/fields';
import { timeOf } from '@/redux/model/records/fieldTimes';
import { ENTITY_NAMES, isItemKind, ITEM_KINDS } from '@/redux/model/records/records';
import { idsIn } from '@/redux/model/values/idSets';
import { formatDifference } from '@/redux/model/values/numbers';
import { joinFacts, MISSING } from '@/redux/model/values/text';
import { isInFuture, wallClockOf } from '@/redux/model/values/time';
import { scaleOf } from '@/redux/model/values/units';

/** @import { ScreenDisplay } from '@/redux/model/display/format' */
/** @import { Difference } from '@/redux/model/readers/plan/outcome' */
/** @import { Values } from '@/redux/model/readers/plan/versions' */
/** @import { Field } from '@/redux/model/records/fields' */
/** @import { ItemKind, Records } from '@/redux/model/records/records' */
/** @import { Preview } from '@/redux/transfer/import/importThunks' */
/** @typedef {(kind: ItemKind, id: string) => Records[ItemKind] | undefined} FindItem */

/**
 * @typedef {object} DifferenceRow
 * @property {string} key
 * @property {string} label
 * @property {string[]} texts This device's, and the file's.
 * @property {boolean} differs Otherwise the row is only there to judge by.
 * @property {boolean[]} holds Which of the two the log has afterwards.
 */

/** What a person tells one shot from another by. */
const TELLING = [FIELD.beanId, FIELD.pulledAt, FIELD.grindSetting, FIELD.doseG, FIELD.yieldG, FIELD.timeS];

/** The topics in which the later change wins. */
const WITH_TIMES = ['unclear', 'cleared', 'change', 'conflict', 'older'];

/**
 * @param {Preview} preview
 * @returns {FindItem}
 */
export function createFindItem({ library, checked }) {
  const items = new Map(
    ITEM_KINDS.flatMap((kind) =>
      [...checked.records[kind], ...library[kind]].map((item) => /** @type {const} */ ([`${kind} ${item.id}`, item])),
    ),
  );
  return (kind, id) => items.get(`${kind} ${id}`);
}

/** @param {any} moment */
const formatMoment = (moment) => formatWallClock(wallClockOf(moment));

/** @param {string} instant */
function formatUpdateTime(instant) {
  const when = formatMoment({ pulledAt: instant, utcOffsetMinutes: null });
  return isInFuture(instant) ? t`${when} (in the future)` : when;
}

/**
 * @param {Field} field
 * @param {Values[]} versions
 * @param {ScreenDisplay} display
 * @param {FindItem} findItem
 * @returns {string[]}
 */
function formatBoth(field, versions, display, findItem) {
  const values = versions.map((version) => version[field.key]);
  const { toShown } = scaleOf(field, display.tempUnit);
  const places = values.every((value) => typeof value === 'number')
    ? formatDifference(toShown(values[0]), toShown(values[1]), placesOf(field, display)).places
    : undefined;
  return values.map((value, index) => {
    if (value === null) return MISSING;
    if (field === FIELD.pulledAt) return formatMoment(versions[index]);
    if (field.kind === 'instant') return formatUpdateTime(value);
    if (field.kind === 'flag') return value ? t`Yes` : t`No`;
    if (field.kind === 'day') return formatDay(value);
    if (field.kind === 'offset') return t`${{ minutes: value }} min`;
    if (field.choices) return field.choices[value]();
    if (field.kind === 'ids')
      return formatTags(value, tagNamesOf(idsIn(value).flatMap((id) => findItem('tags', id) ?? []))) ?? MISSING;
    if (field.kind !== 'id') return formatValue(field, value, display, places);
    const [item, other] = [value, values[1 - index]].map((id) => findItem(field.refersTo ?? 'beans', id));
    return item ? joinFacts(item.name, item !== other && item.name === other?.name && describeItem(item)) : MISSING;
  });
}

/**
 * @param {Difference} difference
 * @param {{ display: ScreenDisplay, findItem: FindItem, showsTimes: boolean }} context
 * @returns {{ title: string, detail: string, rows: DifferenceRow[] }}
 */
export function describeDifference(
  { entity, local, record, offered, result, offer },
  { display, findItem, showsTimes },
) {
  const topic = offer?.topic;
  /** The time of the fields that the card is about, in place of that of the whole record. @param {any} version */
  const timed = (version) => ({ ...version, updatedAt: max(Object.keys(offered).map((key) => timeOf(version, key))) });
  const versions = [timed(local), { ...timed(record), ...offered }];
  /** @param {Field} field */
  const differs = ({ key }) => key in offered && offered[key] !== local[key];
  /** @param {Field} field */
  const helpsToJudge = (field) =>
    field === FIELD.updatedAt
      ? showsTimes && topic && WITH_TIMES.includes(topic)
      : (topic === 'sameRecord' || (topic === 'best' && field !== FIELD.beanId)) &&
        TELLING.includes(field) &&
        (local[field.key] ?? record[field.key]) !== null;
  const rows = ENTITY_FIELDS[entity]
    .filter((field) => differs(field) || helpsToJudge(field))
    .map((field) => {
      const isTaken = result[field.key] !== local[field.key];
      const isSettled = differs(field) && offer?.choice !== null && topic !== 'twin';
      const keepsBoth = offer?.choice === 'both';
      return {
        key: field.key,
        label: field === FIELD.updatedAt ? t`Changed` : field.label(),
        texts: formatBoth(field, versions, display, findItem),
        differs: differs(field),
        holds: [isSettled && (!isTaken || keepsBoth), isSettled && (isTaken || keepsBoth)],
      };
    });
  const bean = 'beanId' in local && findItem('beans', local.beanId);
  return {
    title: local.name ?? (bean ? bean.name : MISSING),
    detail: joinFacts(
      topic === 'best' ? FIELD.isPersonalBest.label() : ENTITY_NAMES[entity].title(),
      'pulledAt' in local && topic !== 'best' && formatMoment(local),
      topic === 'deleted' && 'doseG' in local && formatWeights(/** @type {any} */ (local), display),
      isItemKind(entity) && describeItem(local),
    ),
    rows,
  };
}
