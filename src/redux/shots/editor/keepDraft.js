import { t } from '@lingui/core/macro';

import { toastShown } from '@/redux/app/toastSlice';
import { describeError } from '@/redux/model/problems/errors';
import { elapsedAt } from '@/redux/model/values/timer';
import { deleteDraft, storeDraft } from './draftSql';
import { hasEdits } from './editorSlice';

/** @import { Database, Sql } from '@/redux/database/database' */
/** @import { StoredTimer } from '@/redux/model/records/shotDraft' */
/** @import { Timer } from '@/redux/model/values/timer' */
/** @import { Editor } from './editorSlice' */

/** A crash gives no notice, so a running timer is stored as it goes. */
const RUNNING_SAVE_MS = 500;

/**
 * A timer that runs comes back paused.
 * @param {Timer} timer
 * @returns {StoredTimer}
 */
const toStored = (timer) => ({
  status: timer.status === 'idle' ? 'idle' : 'paused',
  elapsedMs: elapsedAt(timer, performance.now()),
  leftForeground: timer.leftForeground || timer.status === 'running',
});

/**
 * Keeps the stored draft in step with the open editor, for as long as there is something to lose.
 * @param {import('@reduxjs/toolkit').Store<{ editor: Editor | null, timer: Timer }>} store
 * @param {Database} database
 */
export function keepDraft(store, database) {
  let lastState = store.getState();
  let isQueued = false;
  let hasFailed = false;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let nextTick;

  /**
   * It reads the editor when its turn comes, so quick keystrokes share one write.
   * @param {Sql} sql
   */
  async function write(sql) {
    isQueued = false;
    const state = store.getState();
    if (!state.editor || state.editor.isClosed) return;
    const draft = { ...state.editor.draft, timer: toStored(state.timer) };
    await (hasEdits(state) ? storeDraft(sql, draft) : deleteDraft(sql, draft.id));
    hasFailed = false;
  }

  /** @param {unknown} error */
  function report(error) {
    isQueued = false;
    if (!hasFailed)
      store.dispatch(toastShown(t`The unsaved shot could not be stored. ${{ cause: describeError(error) }}`));
    hasFailed = true;
  }

  function queueWrite() {
    clearTimeout(nextTick);
    if (store.getState().timer.status === 'running') nextTick = setTimeout(queueWrite, RUNNING_SAVE_MS);
    if (isQueued) return;
    isQueued = true;
    database.enqueue((sql) => database.withRoom(() => write(sql))).catch(report);
  }

  store.subscribe(() => {
    const [before, now] = [lastState, store.getState()];
    lastState = now;
    const isSameEditor =
      now.editor?.isClosed === false &&
      before.editor?.isClosed === false &&
      now.editor.draft.id === before.editor.draft.id;
    const isTouched = isSameEditor && (now.editor?.draft !== before.editor?.draft || now.timer !== before.timer);
    // Later changes to its shot can leave a resumed edit with nothing to save, and Log would offer it for ever.
    const isOutdated = now.editor !== before.editor && now.editor?.isRestored && !now.editor.isClosed && !hasEdits(now);
    if (isTouched || isOutdated) queueWrite();
  });
}
