import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';

import { useAppDispatch } from '@/hooks/useStore';
import { useOpenFile } from './useOpenFile';

/** @import { Outcome } from '@/redux/model/readers/plan/outcome' */
/** @import { Mode } from '@/redux/model/readers/plan/plan' */
/** @import { Answers } from '@/redux/model/readers/reading' */
/** @import { Preview } from '@/redux/transfer/import/importThunks' */
/** @import { DamagedFile, ReadableFile } from '@/redux/transfer/import/openImport' */
/** @typedef {{ name: string, mode: Mode, outcome: Outcome, notices: string[] }} Report */

/**
 * @typedef {{ step: 'start' }
 *   | { step: 'damaged', file: DamagedFile, isKept: boolean }
 *   | { step: 'preview', file: ReadableFile, preview: Preview, asked: string[] }
 *   | { step: 'done', report: Report }} Stage
 *   `asked` holds the questions that have been open. They stay in sight once they are answered.
 */

const NO_ANSWERS = /** @type {Answers} */ ({});

/**
 * @param {Preview} preview
 * @param {string[]} before
 */
const askedIn = ({ questions }, before) => [...before, ...questions.filter(({ open }) => open).map(({ id }) => id)];

/** The steps of an import. A file and its plan can be very large, so they stay out of the store. */
export function useImport() {
  const dispatch = useAppDispatch();
  const { job, setOpenFile } = useOpenFile();
  const [stage, setStage] = useState(/** @type {Stage} */ ({ step: 'start' }));
  const [answers, setAnswers] = useState(NO_ANSWERS);
  const [applying, setApplying] = useState(/** @type {Mode | null} */ (null));
  const latestAnswers = useRef(NO_ANSWERS);

  /** @param {Answers} next */
  function changeAnswers(next) {
    latestAnswers.current = next;
    setAnswers(next);
  }

  function startOver() {
    setStage({ step: 'start' });
    return setOpenFile(null);
  }

  /** @param {unknown} error */
  const giveUp = (error) => startOver().then(() => Promise.reject(error));

  /** @param {'file' | 'folder'} what */
  const choose = (what) =>
    job.run(async (jobs, onProgress) => {
      const picked = await dispatch(jobs.pickImportFile(what)).catch(giveUp);
      if (!picked) return;
      await startOver();
      changeAnswers(NO_ANSWERS);
      const file = await dispatch(jobs.openImport(picked, onProgress));
      if ('damage' in file) return setStage({ step: 'damaged', file, isKept: false });
      await setOpenFile(file);
      const preview = await dispatch(jobs.previewImport(file, NO_ANSWERS, onProgress)).catch(giveUp);
      setStage({ step: 'preview', file, preview, asked: askedIn(preview, []) });
    });

  /** @param {Answers} given */
  function answer(given) {
    if (stage.step !== 'preview' || applying) return;
    changeAnswers({ ...latestAnswers.current, ...given });
    job.run(async (jobs, onProgress) => {
      // An answer given during a reading starts no job of its own, so the file is read until none is newer.
      for (let read = NO_ANSWERS; read !== latestAnswers.current;) {
        read = latestAnswers.current;
        const preview = await dispatch(jobs.previewImport(stage.file, read, onProgress)).catch(giveUp);
        if (read === latestAnswers.current) setStage({ ...stage, preview, asked: askedIn(preview, stage.asked) });
      }
    });
  }

  /** @param {Preview} preview @param {Mode} mode */
  const apply = (preview, mode) =>
    job.run(async (jobs, onProgress) => {
      setApplying(mode);
      const outcome = await dispatch(jobs.applyImport(preview, mode, onProgress)).finally(() => setApplying(null));
      await setOpenFile(null);
      setStage({ step: 'done', report: { name: preview.name, mode, outcome, notices: preview.notices } });
      return t`Import complete: ${{ file: preview.name }}`;
    });

  /** @param {DamagedFile} file */
  const keep = (file) =>
    job.run(async (jobs) => {
      await dispatch(jobs.keepDamagedFile(file));
      setStage({ step: 'damaged', file, isKept: true });
    });

  return { stage, answers, applying, job, choose, answer, apply, keep };
}
