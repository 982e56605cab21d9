import { useContext } from 'react';
import { View } from 'react-native';
import {
  isSuspected,
  normalAnswersFor,
} from '../../../../protocol/visitAnswers.js';
import { Banner, Button } from '../../components/index.js';
import { tw } from '../../theme/index.js';
import { describeValue } from '../../utils/describeRecord.js';
import { useWords } from '../../utils/useWords.js';
import { Filling } from './questions.jsx';

function Outcome({ record }) {
  const words = useWords();
  if (!record.conclusion) {
    return <Banner tone="neutral" text={words.t('forms.answerEach')} />;
  }
  const calm = record.conclusion === 'normal' ? 'success' : 'info';
  return (
    <Banner
      tone={isSuspected(record) ? 'danger' : calm}
      text={words.t('forms.outcome', {
        conclusion: describeValue('conclusion', record, words),
      })}
    />
  );
}

/** The button gives its place to the outcome, so that the questions below do not move under a finger. */
export function NormalShortcut() {
  const { t } = useWords();
  const { record, texts, readOnly, actions } = useContext(Filling);
  const answers =
    !readOnly && !('massCount' in texts) && normalAnswersFor(record);
  return (
    <View style={tw`min-h-13 justify-center`}>
      {answers ? (
        <Button
          kind="secondary"
          icon="check-all"
          label={t('forms.allNormal')}
          onPress={() => actions.choose(answers)}
          style={tw`grow`}
        />
      ) : (
        <Outcome record={record} />
      )}
    </View>
  );
}
