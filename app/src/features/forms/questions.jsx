import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { ChoiceRow, TextField } from '../../components/index.js';
import {
  answerOptions,
  describeValue,
  fieldLabel,
} from '../../utils/describeRecord.js';
import { useWords } from '../../utils/useWords.js';

/** Holds what useFilling answers. */
export const Filling = createContext(null);

function useQuestion(field) {
  const filling = useContext(Filling);
  const words = useWords();
  const problem = filling.problemAt(field);
  const common = {
    label: fieldLabel(field, words),
    error: problem && words.t(`problems.${problem}`),
    readOnly: filling.readOnly,
    required: true,
  };
  return { filling, words, common };
}

/** `tones` colours some answers when they are chosen. Other props go to the ChoiceRow. */
export function ChoiceQuestion({ field, tones, options, locked, ...row }) {
  const { filling, words, common } = useQuestion(field);
  return (
    <View {...filling.anchor(field)}>
      <ChoiceRow
        {...common}
        readOnly={common.readOnly || locked}
        options={(options ?? answerOptions(field, words)).map(option => ({
          ...option,
          tone: tones?.[option.value],
        }))}
        value={filling.record[field]}
        onChange={answer => filling.choose({ [field]: answer })}
        {...row}
      />
    </View>
  );
}

export function TextQuestion({ field, anchorAs = field, ...input }) {
  const { filling, words, common } = useQuestion(field);
  const isBlank = [null, ''].includes(filling.record[field]);
  const stored = isBlank ? '' : describeValue(field, filling.record, words);
  return (
    <View {...filling.anchor(anchorAs)}>
      <TextField
        {...common}
        value={filling.texts[field] ?? stored}
        onChangeText={text => filling.type(field, text)}
        onBlur={filling.endTyping}
        {...input}
      />
    </View>
  );
}

export const NoteQuestion = props => (
  <TextQuestion multiline required={false} {...props} />
);
