import { t } from '@lingui/core/macro';

import { formatField } from '@/redux/model/display/format';
import { fieldValue } from '@/redux/model/records/fields';
import { isolate } from '@/redux/model/values/isolate';
import { joinFacts } from '@/redux/model/values/text';

/** @import { Display } from '@/redux/model/display/format' */
/** @import { Field } from '@/redux/model/records/fields' */
/** @import { Shot } from '@/redux/model/records/records' */
/** @import { Guide } from '@/redux/shots/editor/startSql' */

/**
 * The last shot and the personal best, each under its own name.
 * @param {Guide} guide
 * @param {string | null} beanId
 */
export function referencesOf({ last, best }, beanId) {
  const [isLastEarlier, isBestEarlier] = [last, best].map((shot) => shot !== null && shot.beanId !== beanId);
  return {
    source: isLastEarlier
      ? t`“Last” and “Best” are from the previous bag.`
      : isBestEarlier
        ? t`“Best” is from the previous bag.`
        : null,
    shots: [...(last ? [{ name: t`Last`, shot: last }] : []), ...(best ? [{ name: t`Best`, shot: best }] : [])],
  };
}

/**
 * "Last: 36.0 g" over "Best: 38.0 g". A setting on another grinder is no guide, and is left out.
 * @param {Field} field
 * @param {Guide} guide
 * @param {Shot} shot
 * @param {Display} display
 */
export const hintsOf = (field, guide, { beanId, grinderId }, display) =>
  referencesOf(guide, beanId)
    .shots.filter(({ shot }) => fieldValue(field, shot) !== null && (!field.ofGrinder || shot.grinderId === grinderId))
    .map(({ name, shot }) => t`${{ label: name }}: ${{ value: formatField(field, shot, display) }}`);

/**
 * "Earlier settings for this roaster: 11 (Guji) · 12.5 (Huila)".
 * @param {Guide} guide
 */
export function describeRoasterSettings({ roasterSettings = [] }) {
  const settings = joinFacts(
    ...roasterSettings.map(({ name, grindSetting }) => `${isolate(grindSetting)} (${isolate(name)})`),
  );
  return settings && t`Earlier settings for this roaster: ${settings}`;
}
