import { t } from '@lingui/core/macro';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { Fragment, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Heading } from '@/components/ui/Text';
import { isColumn, QuestionField } from './QuestionField';

/** @import { Answers, Question } from '@/redux/model/readers/reading' */

const PLACE = { marginTop: 8 };

/** @param {Question} question */
const isAboutColumns = (question) => isColumn(question) || /^(tags:|keep-in-notes)/.test(question.id);

/**
 * Questions under the name of their table, in a file that has several.
 * @param {{ questions: Question[], answers: Answers, onAnswer: (id: string, value: Answers[string]) => void }} props
 */
export const QuestionList = ({ questions, answers, onAnswer }) =>
  questions.map((question, index) => (
    <Fragment key={question.id}>
      {question.place && question.place !== questions[index - 1]?.place && (
        <Heading style={PLACE}>{question.place}</Heading>
      )}
      <QuestionField question={question} given={answers[question.id]} onAnswer={onAnswer} />
    </Fragment>
  ));

/**
 * What decides whole rows comes first, then the columns in use. The many fields without a column wait behind a button.
 * @param {Parameters<typeof QuestionList>[0] & { title: string, onDismiss: () => void }} props
 */
function ChoiceSheet({ title, onDismiss, questions, ...answering }) {
  const [minor, major] = partition(questions, 'isMinor');
  const [showsMinor, setShowsMinor] = useState(() => minor.some(({ id }) => id in answering.answers));
  return (
    <Sheet title={title} onDismiss={onDismiss} footer={<Button kind="filled" label={t`Done`} onPress={onDismiss} />}>
      <QuestionList questions={sortBy(major, isAboutColumns)} {...answering} />
      {showsMinor && <QuestionList questions={minor} {...answering} />}
      {!showsMinor && minor.length > 0 && (
        <Button icon="chevron-down" label={t`More fields`} onPress={() => setShowsMinor(true)} />
      )}
    </Sheet>
  );
}

/**
 * The way to what the reader settled by itself.
 * @param {Parameters<typeof QuestionList>[0]} props
 */
export function Choices(props) {
  const [isOpen, setOpen] = useState(false);
  const title = props.questions.some(isColumn) ? t`Columns and choices` : t`Choices`;
  return (
    <>
      <Card>
        <LinkRow
          icon="swap-vertical"
          title={title}
          detail={t`Change how this file is read`}
          onPress={() => setOpen(true)}
        />
      </Card>
      {isOpen && <ChoiceSheet title={title} onDismiss={() => setOpen(false)} {...props} />}
    </>
  );
}
