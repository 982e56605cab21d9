import { LIMITS } from '../../../../protocol/limits.js';
import { Card, ChoiceRow, TextField } from '../../components/index.js';
import { answerOptions, fieldLabel } from '../../utils/describeRecord.js';
import { useWords } from '../../utils/useWords.js';

/** An image's region and caption. `onChange` gets the one that changed. */
export function DescriptionFields({
  value,
  problems = {},
  readOnly,
  onChange,
}) {
  const words = useWords();
  const field = name => ({
    label: fieldLabel(name, words),
    value: value[name],
    error: problems[name] && words.t(`problems.${problems[name]}`),
    readOnly,
  });
  return (
    <Card>
      <ChoiceRow
        {...field('region')}
        required
        options={answerOptions('region', words)}
        onChange={region => onChange({ region })}
      />
      <TextField
        {...field('caption')}
        maxLength={LIMITS.captionLength}
        onChangeText={caption => onChange({ caption })}
      />
    </Card>
  );
}
