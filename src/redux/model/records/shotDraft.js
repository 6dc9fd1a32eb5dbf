// An unsaved shot, and the rules that turn it into a record.
import { deviceOffsetAt, localDayOf } from '@/redux/model/values/time';
import { blankRecord, fieldValue, SHOT_FIELDS } from './fields';
import { readForm } from './form';

/** @import { Moment } from '@/redux/model/values/time' */
/** @import { TempUnit } from '@/redux/model/values/units' */
/** @import { FormValues } from './form' */
/** @import { Shot } from './records' */

/**
 * @typedef {object} StoredTimer
 * @property {'idle' | 'paused'} status
 * @property {number} elapsedMs
 * @property {boolean} leftForeground
 */

/**
 * What a scale recorded during the timer's run.
 * @typedef {object} Weighed
 * @property {string | null} samples The curve.
 * @property {number} zeroG What the scale reads with no coffee in the cup.
 * @property {boolean} hasCoffee Without any, the curve is not saved.
 * @property {boolean} hasEnded The flow's end stopped the timer.
 * @property {boolean} wasLost The link broke before that.
 * @property {Record<string, string>} filled The fields' texts, as the scale filled them in.
 */

/**
 * @typedef {object} ShotDraft
 * @property {string} id The id of the shot that it edits, or will become.
 * @property {boolean} isEdit
 * @property {string | null} copyOf The shot that it duplicates.
 * @property {string} openedAt
 * @property {TempUnit} tempUnit The unit in which the temperature was typed.
 * @property {Partial<Shot>} carried What a new shot shows in its untouched fields, whatever has been logged since.
 * @property {FormValues} changes
 * @property {Moment | null} timedAt When the timer was last started.
 * @property {Moment | null} measuredAt When yield or time was last entered.
 * @property {Moment | null} [keptAt] Its date, once it has been worked on during another day.
 * @property {Shot} [original] In an edit, the shot as it was stored when the changes were typed.
 * @property {boolean} [isGrindFromChip] The grind was chosen from its grinder's recent settings, and not typed.
 * @property {StoredTimer} timer
 * @property {string} [markedDrip] The first drip as the timer's button filled it in.
 * @property {Weighed} [weighed]
 */

/** @type {StoredTimer} */
export const NO_READING = { status: 'idle', elapsedMs: 0, leftForeground: false };

/** What only a shot that has been pulled can have. */
export const RESULT_KEYS = ['yieldG', 'timeS'];

/** @returns {Moment} */
export const momentNow = () => ({ pulledAt: new Date().toISOString(), utcOffsetMinutes: deviceOffsetAt(Date.now()) });

/** @param {ShotDraft} draft */
const hasResult = ({ changes }) => RESULT_KEYS.some((key) => changes[key]?.trim());

/**
 * Whether its recipe is that of a shot which has run, and no longer a plan.
 * @param {ShotDraft} draft
 */
export const wasPulled = (draft) => hasResult(draft) || draft.timedAt !== null;

/**
 * When the shot ran, or null while it is only a plan.
 * @param {ShotDraft} draft
 */
const momentOf = (draft) => draft.keptAt ?? draft.timedAt ?? (hasResult(draft) ? draft.measuredAt : null);

/**
 * A date of another day is one that only the user changes: typing and the timer no longer do.
 * @param {ShotDraft} draft
 * @param {Moment} now
 * @returns {Partial<ShotDraft>}
 */
export function dateToKeep(draft, now) {
  const moment = momentOf(draft);
  return moment && localDayOf(moment) !== localDayOf(now) ? { keptAt: moment } : {};
}

/**
 * The record under the form's changes: the stored shot, or a new one with what is carried over.
 * @param {ShotDraft} draft
 * @param {Shot | null} edited
 * @param {Moment} now
 */
export function baseOf(draft, edited, now) {
  if (edited) return edited;
  return blankRecord('shots', {
    ...draft.carried,
    ...(momentOf(draft) ?? now),
    id: draft.id,
    createdAt: now.pulledAt,
    updatedAt: now.pulledAt,
  });
}

/**
 * @param {{ draft: ShotDraft, edited: Shot | null }} editor
 * @param {Moment} now
 */
export const readDraftForm = ({ draft, edited }, now) =>
  readForm('shots', baseOf(draft, edited, now), draft.changes, draft.tempUnit);

/**
 * The bean, the equipment or the tags that a draft names now.
 * @param {{ draft: ShotDraft, edited: Partial<Shot> | null }} editor
 * @param {'beanId' | 'grinderId' | 'setupTagIds'} key
 * @returns {string | null}
 */
export const chosenId = ({ draft, edited }, key) => ({ ...draft.carried, ...edited, ...draft.changes })[key] ?? null;

/**
 * Equipment and its setup alone say nothing about a shot.
 * @param {Shot} shot
 */
export const isBlankShot = (shot) =>
  SHOT_FIELDS.every((field) => field.refersTo || field.kind === 'ids' || fieldValue(field, shot) === null);
