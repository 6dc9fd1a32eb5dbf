import { formatField, formatShotAge } from '@/redux/model/display/format';
import { FIELD, fieldValue, shortLabelOf, SHOT_FIELDS, TAG_FIELDS } from '@/redux/model/records/fields';
import { joinFacts } from '@/redux/model/values/text';

/** @import { Display } from '@/redux/model/display/format' */
/** @import { Field } from '@/redux/model/records/fields' */
/** @import { NamedShot } from '@/redux/model/records/records' */

/** What someone else needs to pull the shot again. Ratings are left out, as they are personal. */
const DETAILS = SHOT_FIELDS.filter(({ headline, kind }) => !headline && !['rating', 'ids', 'note'].includes(kind));

/**
 * A shot as a few plain lines.
 * @param {NamedShot} shot
 * @param {Display} display
 * @param {boolean} withNote
 */
export function toRecipeText(shot, display, withNote) {
  /** @param {Field[]} fields */
  const line = (fields) =>
    joinFacts(
      ...fields
        .filter((field) => fieldValue(field, shot) !== null)
        .map((field) => `${shortLabelOf(field)} ${formatField(field, shot, display)}`),
    );
  return [
    joinFacts(shot.beanName, shot.roaster, formatShotAge(shot, display)),
    line([FIELD.doseG, FIELD.yieldG, FIELD.timeS, FIELD.ratio]),
    line([FIELD.grindSetting, ...DETAILS.filter(({ refersTo }) => !refersTo)]),
    joinFacts(shot.machineName, shot.grinderName, shot.basketName),
    ...TAG_FIELDS.map((field) => fieldValue(field, shot) && `${field.label()}: ${formatField(field, shot, display)}`),
    withNote && shot.notes,
  ]
    .filter(Boolean)
    .join('\n');
}
