import partition from 'lodash/partition';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { LinkRow } from '../../components/Rows';
import { Sheet } from '../../components/Sheet';
import { FileCard } from './FileCard';
import { FirstShots } from './FirstShots';
import { describeConflicts, describeQuarantined } from './outcomeText';
import { isColumn, QuestionField } from './QuestionField';
import { Remarks } from './Remarks';
import { Tallies } from './Tallies';

/** @import { Answers, Question } from '../../redux/model/importing/reading' */

/**
 * @param {object} props
 * @param {import('../../redux/importing/importThunks').Preview} props.preview
 * @param {string[]} props.asked
 * @param {Answers} props.answers
 * @param {(id: string, value: Answers[string]) => void} props.onAnswer
 */
export function PreviewStep({ preview, asked, answers, onAnswer }) {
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
      <FileCard preview={preview} />
      {backup?.replaceBlocker && (
        <Notice
          isError
          text={`${backup.replaceBlocker} It cannot replace your log. A merge takes its valid records.`}
        />
      )}
      {toAnswer.length > 0 && (
        <Section title={toAnswer.length === 1 ? 'One question' : 'Questions'}>
          <View style={layout.stack}>{fields(toAnswer)}</View>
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
