import { memo } from 'react';
import { Choice, ChoiceRow, Field, TextField } from '../../components/index.js';
import { answerOptions } from '../../utils/describeRecord.js';
import { useWords } from '../../utils/useWords.js';
import { describeQuestion } from '../forms/describeQuestion.js';

// Each is drawn again only when its own props change, so that a letter costs one field.

function Typed({ field, problem, onChange, nextKey, ...input }) {
  const words = useWords();
  return (
    <TextField
      {...describeQuestion(field, problem, words)}
      {...nextKey(field)}
      onChangeText={text => onChange({ [field]: text })}
      {...input}
    />
  );
}

function Sex({ field, value, problem, onChange }) {
  const words = useWords();
  return (
    <ChoiceRow
      {...describeQuestion(field, problem, words)}
      options={answerOptions(field, words)}
      value={value}
      onChange={sex => onChange({ [field]: sex })}
    />
  );
}

function Consent({ field, value, problem, onChange }) {
  const words = useWords();
  return (
    <Field {...describeQuestion(field, problem, words)}>
      <Choice
        role="checkbox"
        label={words.t('participants.consent')}
        checked={value}
        invalid={Boolean(problem)}
        onPress={() => onChange({ [field]: !value })}
      />
    </Field>
  );
}

export const TypedField = memo(Typed);
export const SexField = memo(Sex);
export const ConsentField = memo(Consent);
