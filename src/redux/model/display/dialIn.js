// A bean's shots in order, as a table and as chart points. Nothing here ranks or predicts.
import { t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';

import { FIELD, fieldValue, HEADLINES, shortLabelOf } from '@/redux/model/records/fields';
import { countOf } from '@/redux/model/values/countOf';
import { grindKey, parseNumber } from '@/redux/model/values/numbers';
import { MISSING } from '@/redux/model/values/text';
import { formatAmount, formatValue } from './format';

/** @import { Field } from '@/redux/model/records/fields' */
/** @import { Shot } from '@/redux/model/records/records' */
/** @import { Display } from './format' */
/** @typedef {Pick<Shot, 'id' | 'pulledAt' | 'utcOffsetMinutes' | 'grinderId' | 'grindSetting' | 'timeS'>} DialInShot With every measure. */
/** @typedef {{ id: string, x: number, y: number | null }} Point */

/**
 * One row of the dial-in table. A cell is changed when its value reads otherwise than the one above it.
 * @param {DialInShot} shot
 * @param {DialInShot | undefined} before
 * @param {Display} display
 */
export const dialInCells = (shot, before, display) =>
  HEADLINES.map((field) => {
    const [above, text] = [before, shot].map((each) =>
      formatAmount(field, each ? fieldValue(field, each) : null, display),
    );
    const differs = field === FIELD.grindSetting ? grindKey(above) !== grindKey(text) : above !== text;
    return { label: shortLabelOf(field), text, changed: above !== MISSING && text !== MISSING && differs };
  });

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
 * Time against grind, apart for each grinder, since their scales differ. The grinder that was used last comes first.
 * @param {DialInShot[]} shots
 */
export function grindPoints(shots) {
  const plotted = shots
    .map((shot, index) => ({
      id: shot.id,
      index,
      grinderId: shot.grinderId,
      x: parseNumber(shot.grindSetting ?? '') ?? NaN,
      y: shot.timeS,
    }))
    .filter(({ x, y }) => Number.isFinite(x) && y !== null);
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
 * @param {'shot' | 'grind'} across
 * @param {string | undefined} bestId
 * @param {Display} display
 */
export function describeSeries(points, measure, across, bestId, display) {
  const amount = (/** @type {number | null} */ value = null) =>
    value === null ? t`blank` : formatValue(measure, value, display);
  /** @param {Point} point */
  function speak({ id, x, y }) {
    const value = amount(y);
    const point = across === 'shot' ? t`shot ${x}, ${value}` : t`grind ${x}, ${value}`;
    return id === bestId ? t`${point}, marked best` : point;
  }
  const label = measure.label();
  const title = across === 'shot' ? t`${label} by shot` : t`${label} by grind`;
  if (points.length <= SPOKEN_POINTS) return `${title}: ${points.map(speak).join('; ')}.`;

  const values = points.flatMap(({ y }) => y ?? []);
  const [shots, least, most] = [countOf(values.length, 'shots'), amount(min(values)), amount(max(values))];
  const named = points
    .filter(({ id }, index) => id === bestId || index === 0 || index === points.length - 1)
    .map(speak)
    .join('; ');
  return t`${title}: ${shots}, from ${least} to ${most}; ${named}. The table lists every shot.`;
}
