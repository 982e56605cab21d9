import isEqual from 'fast-deep-equal';
import { createContext, memo, useContext } from 'react';
import { View } from 'react-native';
import { ChoiceRow, TextField } from '../../components/index.js';
import { answerOptions, describeValue } from '../../utils/describeRecord.js';
import { useWords } from '../../utils/useWords.js';
import { describeQuestion } from './describeQuestion.js';

/** Holds what useFilling answers. */
export const Filling = createContext(null);

/** Gives a control its own field's state, and draws it again only when that or a prop differs. */
function question(Control) {
  const Remembered = memo(Control, isEqual);
  return function Question({ field, locked, ...props }) {
    const { record, texts, problemAt, readOnly, actions } = useContext(Filling);
    return (
      <Remembered
        {...{ field, actions }}
        answer={record[field]}
        typed={texts[field]}
        problem={problemAt(field)}
        readOnly={readOnly || locked}
        {...props}
      />
    );
  };
}

function Choices({ field, actions, answer, problem, tones, options, ...row }) {
  const words = useWords();
  return (
    <View {...actions.anchor(field)}>
      <ChoiceRow
        {...describeQuestion(field, problem, words)}
        options={(options ?? answerOptions(field, words)).map(option => ({
          ...option,
          tone: tones?.[option.value],
        }))}
        value={answer}
        onChange={chosen => actions.choose({ [field]: chosen })}
        {...row}
      />
    </View>
  );
}

function Typing({
  field,
  actions,
  answer,
  problem,
  typed,
  anchorAs = field,
  ...input
}) {
  const words = useWords();
  const isBlank = [null, ''].includes(answer);
  const stored = isBlank
    ? ''
    : describeValue(field, { [field]: answer }, words);
  return (
    <View {...actions.anchor(anchorAs)}>
      <TextField
        {...describeQuestion(field, problem, words)}
        value={typed ?? stored}
        onChangeText={text => actions.type(field, text)}
        onBlur={actions.endTyping}
        {...input}
      />
    </View>
  );
}

/** `tones` colours some answers when they are chosen. Other props go to the ChoiceRow. */
export const ChoiceQuestion = question(Choices);

export const TextQuestion = question(Typing);

export const NoteQuestion = props => (
  <TextQuestion multiline required={false} {...props} />
);
