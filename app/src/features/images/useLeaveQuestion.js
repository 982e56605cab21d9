import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/index.js';

/** Asks before unsaved work is left. Answers a function that leaves without asking. */
export function useLeaveQuestion(isUnsaved) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isDone = useRef(false);
  usePreventRemove(isUnsaved, async ({ data }) => {
    const question = {
      danger: true,
      title: t('images.leaveQuestion'),
      action: t('images.leave'),
    };
    if (isDone.current || (await confirm(question)))
      navigation.dispatch(data.action);
  });
  return () => {
    isDone.current = true;
    navigation.goBack();
  };
}
