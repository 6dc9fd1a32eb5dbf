// A stored draft meets a log and settings that may have changed since it was typed.
import omitBy from 'lodash/omitBy';

import { withSameChange } from '@/redux/model/values/idSets';
import { readForm, toFormValues } from './form';
import { joinNotes } from './noteEdits';
import { baseOf, momentNow } from './shotDraft';

/** @import { TempUnit } from '@/redux/model/values/units' */
/** @import { Shot } from './records' */
/** @import { ShotDraft } from './shotDraft' */

/**
 * Converts a typed temperature. Text that was no temperature in the old unit stays, since it may be one in the new.
 * @param {ShotDraft} draft
 * @param {TempUnit} tempUnit
 * @returns {ShotDraft}
 */
export function inUnit(draft, tempUnit) {
  if (draft.tempUnit === tempUnit || !draft.changes.tempC) return { ...draft, tempUnit };
  const { valid } = readForm('shots', baseOf(draft, null, momentNow()), draft.changes, draft.tempUnit);
  const tempC = toFormValues('shots', valid, tempUnit).tempC || draft.changes.tempC;
  return { ...draft, tempUnit, changes: { ...draft.changes, tempC } };
}

/**
 * Moves an interrupted edit on to the shot as it is stored now. A field that was changed in the meantime keeps that
 * later value. Of two notes both stay, and so do both changes to its tags.
 * @param {ShotDraft} draft
 * @param {Shot} stored
 * @returns {ShotDraft}
 */
export function overStoredShot(draft, stored) {
  // Drafts up to release 1.1.0 do not say what the shot held, so its note may be new whenever the shot is.
  const original = draft.original ?? (stored.updatedAt > draft.openedAt ? { ...stored, notes: null } : stored);
  const [before, now] = [original, stored].map((shot) => toFormValues('shots', shot, draft.tempUnit));
  const changes = omitBy(draft.changes, (_, key) => before[key] !== now[key]);
  const typedNote = draft.changes.notes ?? before.notes;
  if (before.notes !== now.notes && typedNote !== before.notes)
    changes.notes = joinNotes(now.notes, typedNote).notes ?? '';
  if ('setupTagIds' in draft.changes)
    changes.setupTagIds = withSameChange(now.setupTagIds, before.setupTagIds, draft.changes.setupTagIds);
  return { ...draft, original: stored, changes };
}
