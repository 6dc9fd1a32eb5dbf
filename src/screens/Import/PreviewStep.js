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
import { MergePreview } from './MergePreview';
import { isColumn } from './QuestionField';

/** @import { Answers, Question } from '@/redux/model/readers/reading' */

const sourceNames = () => ({
  backup: t`Backup from this app`,
  beanconqueror: t`Beanconqueror backup`,
  shotFiles: t`Shots from a machine or an app`,
  csv: t`Table of shots`,
  ourCsv: t`Table of shots`,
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
 * @param {(answers: Answers) => void} props.onAnswers
 * @param {import('react').ReactNode} props.fileAction
 */
export function PreviewStep({ preview, asked, answers, onAnswers, fileAction }) {
  const { backup, questions, merge } = preview;
  const [toAnswer, settled] = partition(questions, ({ id }) => asked.includes(id));
  /** @param {string} id @param {Answers[string]} value */
  const onAnswer = (id, value) => onAnswers({ [id]: value });

  return (
    <>
      <Card>
        <FileTitle caption={sourceNames()[preview.source]} name={preview.name} action={fileAction} />
        {backup && <BackupFacts backup={backup} outcome={merge.outcome} />}
      </Card>
      {backup?.replaceBlocker && (
        <Notice
          isError
          text={t`${{ cause: describeProblem(backup.replaceBlocker) }} It cannot replace your log, but you can merge its valid records.`}
        />
      )}
      {toAnswer.length > 0 && (
        <Section title={plural({ count: toAnswer.length }, { one: 'Question', other: 'Questions' })}>
          <View style={layout.stack}>
            <QuestionList questions={toAnswer.map(spelledOut)} answers={answers} onAnswer={onAnswer} />
          </View>
        </Section>
      )}
      {settled.length > 0 && <Choices questions={settled} answers={answers} onAnswer={onAnswer} />}
      {!questions.some(({ open }) => open) && (
        <MergePreview preview={preview} answers={answers} onAnswers={onAnswers} />
      )}
    </>
  );
}
