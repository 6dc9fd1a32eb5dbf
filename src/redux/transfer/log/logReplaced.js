import { takeLanguageOfBackup } from '@/redux/app/localeSlices';
import { preferencesChanged } from '@/redux/app/preferencesSlice';
import { undoDismissed } from '@/redux/changes/undoSlice';
import { filterCleared } from '@/redux/history/filterSlice';

/** @import { BackupFacts } from '@/redux/model/readers/backupReader' */
/** @import { Plan } from '@/redux/model/readers/plan/plan' */
/** @import { Thunk } from '@/redux/store' */

/**
 * What follows once another log has taken the place of this one.
 * @param {Plan} plan
 * @param {BackupFacts} backup
 * @returns {Thunk}
 */
export const logReplaced =
  ({ writes }, { preferences: { language, ...preferences } }) =>
  (dispatch) => {
    const lastBeanId = writes.beans.find(({ id }) => id === preferences.lastBeanId)?.id ?? null;
    dispatch(preferencesChanged({ ...preferences, lastBeanId }));
    dispatch(takeLanguageOfBackup(language));
    dispatch(filterCleared());
    dispatch(undoDismissed());
  };
