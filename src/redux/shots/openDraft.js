import { deviceOffsetAt } from '@/redux/model/values/time';
import { draftKeyOf } from './shotDraftsSlice';

/** @import { EditorTarget, ShotDraft } from './shotDraftsSlice' */

/**
 * The stored draft for an editor, or a new one that starts now.
 * @param {EditorTarget} asked
 * @returns {import('@/redux/store').Thunk<{ draft: ShotDraft, isRestored: boolean }>}
 */
export const openDraft =
  (asked) =>
  (_dispatch, getState, { device }) => {
    const { shotDrafts, preferences } = getState();
    const target = asked.edit || asked.copy ? asked : { bean: asked.bean ?? preferences.lastBeanId ?? undefined };
    const stored = shotDrafts[draftKeyOf(target)];
    if (stored) return { draft: stored, isRestored: true };

    const openedAt = new Date().toISOString();
    const draft = {
      target,
      id: target.edit ?? device.newId(),
      openedAt,
      utcOffsetMinutes: deviceOffsetAt(openedAt),
      tempUnit: preferences.tempUnit,
      changes: {},
      timer: { elapsedMs: 0, leftForeground: false },
    };
    return { draft, isRestored: false };
  };
