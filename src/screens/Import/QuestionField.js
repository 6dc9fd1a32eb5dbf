import xor from 'lodash/xor';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { Picker } from '../../components/Picker';
import { OptionRow } from '../../components/Rows';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { LIMITS } from '../../redux/model/limits';

/** @import { Answers, Question } from '../../redux/model/importing/reading' */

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
      <Picker label={prompt} placeholder="Choose" listOptions={() => options} chosen={chosen} onChange={onChange} />
    );
  }

  const many = kind === 'many';
  const ticked = [answer ?? []].flat();
  return (
    <View role={kind === 'one' ? 'radiogroup' : 'group'} aria-label={prompt} style={{ gap: 8 }}>
      <Text variant="strong">{prompt}</Text>
      {kind === 'day' && <DateField label="Date" value={text} onChange={onChange} />}
      {kind === 'text' && <TextField label="Name" maxLength={LIMITS.nameLength} value={text} onChange={onChange} />}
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
        </Card>
      )}
    </View>
  );
}
