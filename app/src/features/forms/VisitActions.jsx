import { useNavigation, useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { useDispatch } from 'react-redux';
import { Button, useConfirm, useToast } from '../../components/index.js';
import { useWords } from '../../utils/useWords.js';
import { discardVisit, keepDraft } from './formThunks.js';
import { Filling } from './questions.jsx';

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
