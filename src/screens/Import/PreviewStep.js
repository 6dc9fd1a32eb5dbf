import partition from 'lodash/partition';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { LinkRow } from '../../components/Rows';
import { Sheet } from '../../components/Sheet';
import { BackupFacts } from './BackupFacts';
import { FileTitle } from './FileTitle';
import { FirstShots } from './FirstShots';
import { describeConflicts, describeQuarantined } from './outcomeText';
import { isColumn, QuestionField } from './QuestionField';
import { Remarks } from './Remarks';
import { Tallies } from './Tallies';

/** @import { Answers, Question } from '../../redux/model/importing/reading' */

const SOURCES = { backup: 'Backup from this app', beanconqueror: 'Beanconqueror backup', csv: 'Table of shots' };

/**
 * Among other questions, the name of a field alone would not read as one.
 * @param {Question} question
 */
const spelledOut = (question) =>
  isColumn(question) ? { ...question, prompt: `Which column is “${question.prompt}”?` } : question;

/**
 * @param {object} props
 * @param {import('../../redux/importing/importThunks').Preview} props.preview
 * @param {string[]} props.asked
 * @param {Answers} props.answers
 * @param {(id: string, value: Answers[string]) => void} props.onAnswer
 * @param {import('react').ReactNode} props.fileAction
 */
export function PreviewStep({ preview, asked, answers, onAnswer, fileAction }) {
  const { backup, questions, notices, merge } = preview;
  const [showsChoices, setShowsChoices] = useState(false);
  const [toAnswer, settled] = partition(questions, ({ id }) => asked.includes(id));
  const hasColumns = settled.some(isColumn);
  const choicesTitle = hasColumns ? 'Columns' : 'Choices';

  /** @param {Question[]} list */
  const fields = (list) =>
    list.map((question) => (
      <QuestionField key={question.id} question={question} given={answers[question.id]} onAnswer={onAnswer} />
    ));

  return (
    <>
      <Card>
        <FileTitle caption={SOURCES[preview.source]} name={preview.name} action={fileAction} />
        {backup && <BackupFacts backup={backup} outcome={merge.outcome} />}
      </Card>
      {backup?.replaceBlocker && (
        <Notice
          isError
          text={`${backup.replaceBlocker} It cannot replace your log. A merge takes its valid records.`}
        />
      )}
      {toAnswer.length > 0 && (
        <Section title={toAnswer.length === 1 ? 'One question' : 'Questions'}>
          <View style={layout.stack}>{fields(toAnswer.map(spelledOut))}</View>
        </Section>
      )}
      {settled.length > 0 && (
        <Card>
          <LinkRow
            icon="swap-vertical"
            title={choicesTitle}
            detail={hasColumns ? 'Change which column is which' : 'Change what counts as espresso'}
            onPress={() => setShowsChoices(true)}
          />
        </Card>
      )}
      {!questions.some(({ open }) => open) && (
        <>
          <Section title="With a merge">
            <Tallies outcome={merge.outcome} />
          </Section>
          <Remarks title="Conflicts" lines={describeConflicts(merge.outcome)} />
          <Remarks title="Left out or changed" lines={notices} />
          <Remarks title="To quarantine" lines={describeQuarantined(merge.quarantined)} />
          <FirstShots preview={preview} />
        </>
      )}
      {showsChoices && (
        <Sheet
          title={choicesTitle}
          onDismiss={() => setShowsChoices(false)}
          footer={<Button kind="filled" label="Done" onPress={() => setShowsChoices(false)} />}
        >
          {fields(settled)}
        </Sheet>
      )}
    </>
  );
}
