import { plural, t } from '@lingui/core/macro';
import { useEffect, useRef, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { toastShown } from '@/redux/app/toastSlice';
import { useDataJob } from './useDataJob';
import { useAppDispatch } from './useStore';

/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */
/** @import { AskIfSaved, Exported } from '@/redux/transfer/export/exportThunks' */

/** @param {NonNullable<Exported>} exported */
export const describeExported = ({ shots, name, lostPhotos }) =>
  [
    plural(shots, { one: `Exported # shot to ${name}`, other: `Exported # shots to ${name}` }),
    lostPhotos &&
      plural(lostPhotos, {
        one: '# photo is missing from the backup, because its file can no longer be read.',
        other: '# photos are missing from the backup, because their files can no longer be read.',
      }),
  ]
    .filter(Boolean)
    .join('\n');

/** Android's share sheet often does not tell whether a file was saved, so the user is asked. */
function useSavedQuestion() {
  const dispatch = useAppDispatch();
  const [asked, setAsked] = useState(/** @type {{ name: string, answer: (isSaved: boolean) => void } | null} */ (null));
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  /** @type {AskIfSaved} */
  async function ask(name) {
    if (isShown.current) return new Promise((answer) => setAsked({ name, answer })).finally(() => setAsked(null));
    dispatch(toastShown(t`The system did not say whether ${name} was saved, so it does not count as exported.`));
    return false;
  }

  const question = asked && (
    <ConfirmDialog
      title={t`Was the file saved?`}
      text={t`The system does not report whether the other app received ${{ name: asked.name }}.`}
      dismissLabel={t`Not saved`}
      confirmLabel={t`Saved`}
      onConfirm={() => asked.answer(true)}
      onDismiss={() => asked.answer(false)}
    />
  );
  return { ask, question };
}

/**
 * Exports a file. The screen draws `question`.
 * @param {(exported: Exported) => void} onExported
 * @param {Parameters<typeof useDataJob>[0]} [options]
 */
export function useExport(onExported, options) {
  const dispatch = useAppDispatch();
  const job = useDataJob(options);
  const { ask, question } = useSavedQuestion();

  /** @param {{ format: 'csv' | 'text' | 'report', filter: HistoryFilter } | { format: 'backup' }} file */
  const exportFile = (file) =>
    job.run(async (jobs, onProgress) => {
      const exported = await dispatch(
        file.format === 'backup'
          ? jobs.exportBackup(onProgress, ask)
          : file.format === 'report'
            ? jobs.exportReport(file.filter, ask)
            : jobs.exportShots(file.format, file.filter, onProgress, ask),
      );
      onExported(exported);
      return exported && describeExported(exported);
    });

  return { job, exportFile, question };
}
