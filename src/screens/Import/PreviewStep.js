import { plural, t } from '@lingui/core/macro';
import partition from 'lodash/partition';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { Card, Section } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { describeProblem } from '@/redux/model/problems/problems';
import { BackupFacts } from './BackupFacts';
import { Choices, QuestionList } from './Choices';
import { FileTitle } from './FileTitle';
import { FirstShots } from './FirstShots';
import { describeConflicts, describeQuarantined } from './outcomeText';
import { isColumn } from './QuestionField';
import { Remarks } from './Remarks';
import { Tallies } from './Tallies';

/** @import { Answers, Question } from '@/redux/model/readers/reading' */

const sourceNames = () => ({
  backup: t`Backup from this app`,
  beanconqueror: t`Beanconqueror backup`,
  csv: t`Table of shots`,
});

/**
 * Among other questions, the name of a field alone would not read as one.
 * @param {Question} question
 */
const spelledOut = (question) =>
  isColumn(question) ? { ...question, prompt: t`Which column is “${{ prompt: question.prompt }}”?` } : question;

/**
 * @param {object} props
 * @param {import('@/redux/transfer/import/importThunks').Preview} props.preview
 * @param {string[]} props.asked
 * @param {Answers} props.answers
 * @param {(id: string, value: Answers[string]) => void} props.onAnswer
 * @param {import('react').ReactNode} props.fileAction
 */
export function PreviewStep({ preview, asked, answers, onAnswer, fileAction }) {
  const { backup, questions, notices, merge } = preview;
  const [toAnswer, settled] = partition(questions, ({ id }) => asked.includes(id));

  return (
    <>
      <Card>
        <FileTitle caption={sourceNames()[preview.source]} name={preview.name} action={fileAction} />
        {backup && <BackupFacts backup={backup} outcome={merge.outcome} />}
      </Card>
      {backup?.replaceBlocker && (
        <Notice
          isError
          text={t`${{ cause: describeProblem(backup.replaceBlocker) }} It cannot replace your log. A merge takes its valid records.`}
        />
      )}
      {toAnswer.length > 0 && (
        <Section title={plural({ count: toAnswer.length }, { 1: 'One question', other: 'Questions' })}>
          <View style={layout.stack}>
            <QuestionList questions={toAnswer.map(spelledOut)} answers={answers} onAnswer={onAnswer} />
          </View>
        </Section>
      )}
      {settled.length > 0 && <Choices questions={settled} answers={answers} onAnswer={onAnswer} />}
      {!questions.some(({ open }) => open) && (
        <>
          <Section title={t`With a merge`}>
            <Tallies outcome={merge.outcome} />
          </Section>
          <Remarks title={t`Conflicts`} lines={describeConflicts(merge.outcome)} />
          <Remarks title={t`Left out or changed`} lines={notices} />
          <Remarks title={t`To quarantine`} lines={describeQuarantined(merge.quarantined)} />
          <FirstShots preview={preview} />
        </>
      )}
    </>
  );
}
