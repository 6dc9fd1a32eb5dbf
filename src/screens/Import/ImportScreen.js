import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ConfirmImport } from './ConfirmImport';
import { holdsNothing } from './outcomeText';
import { PreviewStep } from './PreviewStep';
import { ReportStep } from './ReportStep';
import { StartStep } from './StartStep';
import { useImport } from './useImport';

/** @import { Preview } from '../../redux/importing/importThunks' */
/** @import { Mode } from '../../redux/model/importing/plan' */

/** @param {{ preview: Preview, isBusy: boolean, onChoose: (mode: Mode) => void }} props */
function ModeButtons({ preview: { backup, questions, merge, replace }, isBusy, onChoose }) {
  const canMerge = !isBusy && !questions.some(({ open }) => open) && !holdsNothing(merge.outcome);
  return (
    <Columns least={115} gap={8}>
      {backup && <Button grows label="Replace" disabled={isBusy || !replace} onPress={() => onChoose('replace')} />}
      <Button kind="main" label="Merge" disabled={!canMerge} onPress={() => onChoose('merge')} />
    </Columns>
  );
}

export default function ImportScreen() {
  const { stage, answers, job, chooseFile, answer, apply, keep } = useImport();
  const [mode, setMode] = useState(/** @type {Mode | null} */ (null));
  const choosesInFooter = stage.step === 'start' || stage.step === 'damaged';

  const footer = (
    <>
      {job.progress && <ProgressBar {...job.progress} />}
      {job.error && (
        <Notice isError text={stage.step === 'preview' ? `Nothing was imported. ${job.error}` : job.error} />
      )}
      {choosesInFooter && <Button kind="main" label="Choose file" busy={job.isBusy} onPress={chooseFile} />}
      {stage.step === 'preview' && <ModeButtons preview={stage.preview} isBusy={job.isBusy} onChoose={setMode} />}
      {stage.step === 'done' && (
        <Button kind="main" label="Open History" onPress={() => router.dismissTo('/history')} />
      )}
    </>
  );

  return (
    <Screen
      // Each step starts at its top.
      key={stage.step}
      title="Import"
      footer={footer}
      actions={
        !choosesInFooter && <Button kind="plain" label="Choose file" disabled={job.isBusy} onPress={chooseFile} />
      }
    >
      {stage.step === 'start' && <StartStep />}
      {stage.step === 'damaged' && (
        <EmptyState
          icon="alert-circle-outline"
          title="This backup cannot be read"
          text={`${stage.file.damage} Your log is unchanged.`}
        >
          {stage.isKept ? (
            <Notice text="The file is in quarantine, under Recovery." />
          ) : (
            <Button label="Keep in quarantine" disabled={job.isBusy} onPress={() => keep(stage.file)} />
          )}
        </EmptyState>
      )}
      {stage.step === 'preview' && (
        <PreviewStep preview={stage.preview} asked={stage.asked} answers={answers} onAnswer={answer} />
      )}
      {stage.step === 'preview' && mode && (
        <ConfirmImport
          preview={stage.preview}
          mode={mode}
          onDismiss={() => setMode(null)}
          onConfirm={() => {
            setMode(null);
            apply(stage.preview, mode);
          }}
        />
      )}
      {stage.step === 'done' && <ReportStep report={stage.report} />}
    </Screen>
  );
}
