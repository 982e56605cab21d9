import { useNavigation, useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  isSuspected,
  normalAnswersFor,
} from '../../../../protocol/visitAnswers.js';
import {
  Banner,
  Button,
  useConfirm,
  useToast,
} from '../../components/index.js';
import { tw } from '../../theme/index.js';
import { describeValue } from '../../utils/describeRecord.js';
import { useWords } from '../../utils/useWords.js';
import { discardVisit, keepDraft } from './formThunks.js';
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

export function VisitActions() {
  const { t } = useWords();
  const { key } = useRoute();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const { record, readOnly } = useContext(Filling);

  async function attachImages() {
    if (readOnly || (await dispatch(keepDraft(key)))) {
      const { participantId, id: visitId } = record;
      navigation.navigate('Images', { participantId, visitId });
    }
  }

  async function discard() {
    const isSure = await confirm({
      title: t('forms.discardTitle'),
      text: t('forms.discardText'),
      action: t('forms.discardConfirm'),
      icon: 'delete',
      danger: true,
    });
    if (!isSure) return;
    await dispatch(discardVisit(key));
    toast(t('forms.discarded'));
    navigation.goBack();
  }

  if (record.deletedAt) return null;
  return (
    <>
      <Button
        kind="secondary"
        icon="image-plus"
        label={t('forms.attachImages')}
        onPress={attachImages}
      />
      {!readOnly && !record.isBlank && (
        <Button
          kind="plainDanger"
          icon="delete-outline"
          label={t('forms.discard')}
          onPress={discard}
        />
      )}
    </>
  );
}
