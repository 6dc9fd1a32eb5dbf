import { deviceOffsetAt } from '../model/time';
import { draftKeyOf } from './shotDraftsSlice';

/** @import { EditorTarget, ShotDraft } from './shotDraftsSlice' */

/**
 * The stored draft for an editor, or a new one that starts now.
 * @param {EditorTarget} target
 * @returns {import('../store').Thunk<{ draft: ShotDraft, isRestored: boolean }>}
 */
export const openDraft =
  (target) =>
  (_dispatch, getState, { device }) => {
    const { shotDrafts, preferences } = getState();
    const stored = shotDrafts[draftKeyOf(target)];
    if (stored) return { draft: stored, isRestored: true };

    const openedAt = new Date().toISOString();
    const draft = {
      target: target.edit || target.copy ? target : { bean: target.bean ?? preferences.lastBeanId ?? undefined },
      id: target.edit ?? device.newId(),
      openedAt,
      utcOffsetMinutes: deviceOffsetAt(openedAt),
      tempUnit: preferences.tempUnit,
      changes: {},
      timer: { elapsedMs: 0, leftForeground: false },
    };
    return { draft, isRestored: false };
  };
