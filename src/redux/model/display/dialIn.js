// A bean's shots in order, as a table and as chart points. Nothing here ranks or predicts.
import { t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';

import { FIELD, fieldValue, HEADLINES, shortLabelOf, SHOT_FIELDS } from '@/redux/model/records/fields';
import { countOf } from '@/redux/model/values/countOf';
import { asTyped, grindKey, parseNumber } from '@/redux/model/values/numbers';
import { MISSING } from '@/redux/model/values/text';
import { localDayOf } from '@/redux/model/values/time';
import { formatAmount, formatValue, roastAgeOn } from './format';
import { equipmentNameOf } from './itemText';
import { listTagChanges } from './tagText';

/** @import { Field } from '@/redux/model/records/fields' */
/** @import { Bean, Equipment, Library, NamedShot } from '@/redux/model/records/records' */
/** @import { Display } from './format' */
/** @typedef {Pick<NamedShot, 'id' | 'pulledAt' | 'utcOffsetMinutes' | 'portionId' | 'freezes' | 'grinderId' | 'grindSetting' | 'timeS' | 'setupTagIds' | 'notes'>} DialInShot With every measure, its equipment and the start of its note. */
/** @typedef {{ id: string, x: number, y: number | null }} Point */
/** @typedef {Bean & { roastDate: string }} DatedBean */

/**
 * Whether the barista changed a setting. Settings are what a new shot carries over: a yield or a time is a result.
 * @param {Field} field
 * @param {DialInShot} shot
 * @param {DialInShot | undefined} before
 * @param {Display} display
 * @returns {boolean}
 */
function isChanged(field, shot, before, display) {
  if (!field.carried || !before) return false;
  const [from, to] = [before, shot].map((each) => formatAmount(field, fieldValue(field, each), display));
  if (from === MISSING || to === MISSING) return false;
  if (field !== FIELD.grindSetting) return from !== to;
  return grindKey(from) !== grindKey(to) || isChanged(FIELD.grinderId, shot, before, display);
}

/**
 * The columns of one row of the dial-in table.
 * @param {DialInShot} shot
 * @param {DialInShot | undefined} before
 * @param {Display} display
 */
export const dialInCells = (shot, before, display) =>
  HEADLINES.map((field) => ({
    label: shortLabelOf(field),
    text: formatAmount(field, fieldValue(field, shot), display),
    changed: isChanged(field, shot, before, display),
  }));

/**
 * The setup tags that a shot has gained and lost, as "+ Puck screen" and "− WDT".
 * @param {DialInShot} shot
 * @param {DialInShot | undefined} before
 * @param {Display} display
 */
export const setupChanges = (shot, before, { tagNames }) =>
  before && before.setupTagIds !== shot.setupTagIds
    ? listTagChanges(before.setupTagIds, shot.setupTagIds, tagNames)
    : [];

/** The grinder has a place of its own, in each row's caption. */
const SETTINGS_WITHOUT_COLUMN = SHOT_FIELDS.filter(
  (field) => !field.headline && field !== FIELD.grinderId && field.kind !== 'ids',
);

/**
 * The changed settings that have no column, as "Temperature: 94.0 °C".
 * @param {DialInShot} shot
 * @param {DialInShot | undefined} before
 * @param {Display} display
 * @param {Library | undefined} library
 */
export const otherChanges = (shot, before, display, library) => [
  ...SETTINGS_WITHOUT_COLUMN.filter((field) => isChanged(field, shot, before, display)).map((field) => {
    const value = fieldValue(field, shot);
    const items = field.refersTo && /** @type {Equipment[] | undefined} */ (library?.[field.refersTo]);
    return `${field.label()}: ${formatValue(field, field.refersTo ? equipmentNameOf(value, items) : value, display)}`;
  }),
  ...setupChanges(shot, before, display),
];

/**
 * A bean's age in days when a shot was pulled. Days in the freezer are left out, or they would fill the chart.
 * @param {DatedBean} bean
 * @param {DialInShot} shot
 */
function ageAt(bean, shot) {
  const { days, frozen } = roastAgeOn(bean, localDayOf(shot), shot.freezes);
  return days - frozen;
}

/**
 * A measure over successive shots.
 * @param {DialInShot[]} shots Oldest first.
 * @param {Field} measure
 * @param {number} [firstNumber]
 * @returns {Point[]}
 */
export const pointsOver = (shots, measure, firstNumber = 1) =>
  shots.map((shot, index) => ({ id: shot.id, x: firstNumber + index, y: fieldValue(measure, shot) }));

/**
 * A measure along a bean's age.
 * @param {DialInShot[]} shots
 * @param {Field} measure
 * @param {DatedBean} bean
 * @returns {Point[]}
 */
export const pointsByAge = (shots, measure, bean) =>
  shots.map((shot) => ({ id: shot.id, x: ageAt(bean, shot), y: fieldValue(measure, shot) }));

/**
 * Time against grind, or grind along a bean's age. Each grinder is kept apart, since their scales differ, and the one
 * that was used last comes first.
 * @param {DialInShot[]} shots
 * @param {DatedBean} [byAgeOf]
 */
export function grindPoints(shots, byAgeOf) {
  const plotted = shots
    .map((shot, index) => {
      const grind = parseNumber(shot.grindSetting ?? '') ?? NaN;
      const [x, y] = byAgeOf ? [ageAt(byAgeOf, shot), grind] : [grind, shot.timeS];
      return { id: shot.id, index, grinderId: shot.grinderId, x, y };
    })
    .filter(({ x, y }) => Number.isFinite(x) && Number.isFinite(y));
  return {
    grinders: sortBy(groupBy(plotted, 'grinderId'), (points) => -(points.at(-1)?.index ?? 0)).map((points) => ({
      grinderId: points[0].grinderId,
      points,
    })),
    leftOut: shots.length - plotted.length,
  };
}

const SPOKEN_POINTS = 12;

/**
 * A chart's facts as text: each point when they are few, otherwise their range.
 * @param {Point[]} points
 * @param {Field} measure
 * @param {'shot' | 'grind' | 'age'} across
 * @param {string | undefined} bestId
 * @param {Display} display
 */
export function describeSeries(points, measure, across, bestId, display) {
  const amount = (/** @type {number | null} */ value = null) =>
    value === null ? t`blank` : measure === FIELD.grindSetting ? asTyped(value) : formatValue(measure, value, display);
  /** @param {Point} point */
  function speak({ id, x, y }) {
    const value = amount(y);
    const point = { shot: t`shot ${x}, ${value}`, grind: t`grind ${x}, ${value}`, age: t`day ${x}, ${value}` }[across];
    return id === bestId ? t`${point}, personal best` : point;
  }
  const label = measure.label();
  const title = { shot: t`${label} by shot`, grind: t`${label} by grind`, age: t`${label} by the bean’s age` }[across];
  if (points.length <= SPOKEN_POINTS) return `${title}: ${points.map(speak).join('; ')}.`;

  const values = points.flatMap(({ y }) => y ?? []);
  const [shots, least, most] = [countOf(values.length, 'shots'), amount(min(values)), amount(max(values))];
  const named = points
    .filter(({ id }, index) => id === bestId || index === 0 || index === points.length - 1)
    .map(speak)
    .join('; ');
  return t`${title}: ${shots}, from ${least} to ${most}; ${named}. The table lists every shot.`;
}
