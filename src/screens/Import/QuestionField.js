import { t } from '@lingui/core/macro';
import xor from 'lodash/xor';
import { View } from 'react-native';

import { DateField } from '@/components/fields/DateField';
import { Picker } from '@/components/fields/Picker';
import { TextField } from '@/components/fields/TextField';
import { Card } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/redux/model/values/limits';

/** @import { Answers, Question } from '@/redux/model/readers/reading' */

/** More options than this, of which one is chosen, go into a picker. */
const MOST_LISTED = 4;

/** @param {Question} question */
export const isColumn = ({ id }) => id.startsWith('column:');

/**
 * @param {{ question: Question, given: Answers[string] | undefined, onAnswer: (id: string, value: Answers[string]) => void }} props
 *   `given` shows at once, while the file is read again.
 */
export function QuestionField({ question, given, onAnswer }) {
  const { id, prompt, kind, options } = question;
  const answer = given ?? question.answer;
  const onChange = (/** @type {Answers[string]} */ value) => onAnswer(id, value);
  const text = typeof answer === 'string' ? answer : '';

  if (kind === 'one' && (isColumn(question) || options.length > MOST_LISTED)) {
    const chosen = options.find(({ value }) => value === answer);
    return (
      <Picker label={prompt} placeholder={t`Choose`} listOptions={() => options} chosen={chosen} onChange={onChange} />
    );
  }

  const many = kind === 'many';
  const ticked = [answer ?? []].flat();
  return (
    <View role={kind === 'one' ? 'radiogroup' : 'group'} aria-label={prompt} style={{ gap: 8 }}>
      <Text variant="strong">{prompt}</Text>
      {kind === 'day' && <DateField label={t`Date`} value={text} onChange={onChange} />}
      {kind === 'text' && <TextField label={t`Name`} maxLength={LIMITS.nameLength} value={text} onChange={onChange} />}
      {options.length > 0 && (
        <Card>
          {options.map(({ value, label, detail }) => (
            <OptionRow
              key={value}
              many={many}
              title={label}
              detail={detail}
              checked={ticked.includes(value)}
              onPress={() => onChange(many ? xor(ticked, [value]) : value)}
            />
          ))}
          {many && options.length > MOST_LISTED && (
            <OptionRow
              many
              title={t`All of these`}
              checked={ticked.length === options.length}
              onPress={() => onChange(options.map(({ value }) => value))}
            />
          )}
          {many && (
            <OptionRow many title={t`None of these`} checked={answer?.length === 0} onPress={() => onChange([])} />
          )}
        </Card>
      )}
    </View>
  );
}
