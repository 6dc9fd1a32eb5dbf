import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { JobStatus } from '@/components/ui/JobStatus';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/hooks/routes';
import { describeProblem } from '@/redux/model/problems/problems';
import { totalOf } from '@/redux/model/records/counts';
import { ConfirmImport } from './ConfirmImport';
import { holdsNothing } from './outcomeText';
import { PreviewStep } from './PreviewStep';
import { ReportStep } from './ReportStep';
import { StartStep } from './StartStep';
import { useImport } from './useImport';

/** @import { Mode } from '@/redux/model/readers/plan/plan' */
/** @import { Preview } from '@/redux/transfer/import/importThunks' */

/** @param {{ preview: Preview, isBusy: boolean, applying: Mode | null, onChoose: (mode: Mode) => void }} props */
function ModeButtons({ preview: { backup, questions, merge, replace, localCounts }, isBusy, applying, onChoose }) {
  const canMerge = !isBusy && !questions.some(({ open }) => open) && !merge.isOpen && !holdsNothing(merge.outcome);
  // On a new device there is nothing to lose, and only Replace brings the settings too.
  const leadsWithReplace = Boolean(replace) && totalOf(localCounts) === 0;
  return (
    <Columns least={115} gap={8}>
      {backup && (
        <Button
          grows
          kind={leadsWithReplace ? 'main' : 'outlined'}
          label={t`Replace`}
          busy={applying === 'replace'}
          disabled={isBusy || !replace}
          onPress={() => onChoose('replace')}
        />
      )}
      <Button
        grows
        kind={leadsWithReplace ? 'outlined' : 'main'}
        label={t`Merge`}
        busy={applying === 'merge'}
        disabled={!canMerge}
        onPress={() => onChoose('merge')}
      />
    </Columns>
  );
}

export default function ImportScreen() {
  const { stage, answers, applying, job, choose, answer, apply, keep } = useImport();
  const chooseFile = () => choose('file');
  const [mode, setMode] = useState(/** @type {Mode | null} */ (null));
  const choosesInFooter = stage.step === 'start' || stage.step === 'damaged';

  const chooseAnother = <Button kind="plain" label={t`Choose file`} disabled={job.isBusy} onPress={chooseFile} />;
  const footer = (
    <>
      <JobStatus
        progress={job.progress}
        error={stage.step === 'start' ? null : job.error && t`Nothing was imported. ${{ cause: job.error }}`}
      />
      {stage.step === 'start' && (
        <Button label={t`Choose folder`} disabled={job.isBusy} onPress={() => choose('folder')} />
      )}
      {choosesInFooter && <Button kind="main" label={t`Choose file`} busy={job.isBusy} onPress={chooseFile} />}
      {stage.step === 'preview' && (
        <ModeButtons preview={stage.preview} isBusy={job.isBusy} applying={applying} onChoose={setMode} />
      )}
      {stage.step === 'done' && (
        <Button kind="main" label={t`Open History`} onPress={() => router.dismissTo('/history')} />
      )}
    </>
  );

  return (
    <Screen
      // Each step starts at its top.
      key={stage.step}
      onBack={goBack}
      title={t`Import`}
      footer={footer}
    >
      {stage.step === 'start' && <StartStep refusal={job.error} />}
      {stage.step === 'damaged' && (
        <EmptyState
          icon="alert-circle-outline"
          title={t`This backup cannot be read`}
          text={t`${{ cause: describeProblem(stage.file.damage) }} Your log is unchanged.`}
        >
          {stage.isKept ? (
            <Notice text={t`The file is in quarantine, under Recovery.`} />
          ) : (
            <Button label={t`Keep in quarantine`} disabled={job.isBusy} onPress={() => keep(stage.file)} />
          )}
        </EmptyState>
      )}
      {stage.step === 'preview' && (
        <PreviewStep
          preview={stage.preview}
          asked={stage.asked}
          answers={answers}
          onAnswers={answer}
          fileAction={chooseAnother}
        />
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
      {stage.step === 'done' && <ReportStep report={stage.report} fileAction={chooseAnother} />}
    </Screen>
  );
}
