import { useNavigation } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, useToast } from '../../components/index.js';
import { tw } from '../../theme/index.js';
import {
  completeForm,
  editForm,
  keepDraft,
  reopenForm,
  saveAnswers,
} from './formThunks.js';
import { Filling } from './questions.jsx';
import { ReopenQuestion } from './ReopenQuestion.jsx';

function ReopenButton({ onReopen }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        icon="lock-open-variant"
        label={t('forms.reopen')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ReopenQuestion
          onReopen={onReopen}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function FormButtons({ formKey, mayComplete }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const toast = useToast();
  const { record } = useContext(Filling);

  function leaveWith(news) {
    toast(t(news));
    if (navigation.isFocused()) navigation.goBack();
  }

  async function saveDraft() {
    if (await dispatch(keepDraft(formKey))) leaveWith('forms.draftSaved');
  }

  async function complete() {
    if ((await mayComplete()) && (await dispatch(saveAnswers(formKey)))) {
      await dispatch(completeForm(formKey));
      leaveWith('forms.completed');
    }
  }

  if (record.canFillIn) {
    return (
      <View style={tw`flex-row gap-2`}>
        <Button
          kind="secondary"
          label={t('forms.saveDraft')}
          onPress={saveDraft}
          style={tw`flex-2 px-2`}
        />
        <Button
          icon="check"
          label={t('forms.complete')}
          onPress={complete}
          style={tw`flex-3 px-2`}
        />
      </View>
    );
  }
  if (record.canReopen) {
    return (
      <ReopenButton
        onReopen={reason => dispatch(reopenForm(formKey, reason))}
      />
    );
  }
  return record.canEdit ? (
    <Button
      key="edit"
      icon="pencil"
      label={t('common.edit')}
      onPress={() => dispatch(editForm(formKey))}
    />
  ) : (
    <Button
      kind="secondary"
      label={t('common.close')}
      onPress={navigation.goBack}
    />
  );
}
