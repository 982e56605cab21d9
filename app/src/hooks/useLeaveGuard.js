import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/feedback.js';

/**
 * While `atRisk`, leaving the screen asks first, unless `isSafe()` then finds nothing to lose.
 * Answers a function that goes back without asking.
 */
export function useLeaveGuard(atRisk, isSafe = () => false) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isDone = useRef(false);

  usePreventRemove(atRisk, async ({ data }) => {
    const mayLeave =
      isDone.current ||
      (await isSafe()) ||
      (await confirm({
        title: t('forms.leaveTitle'),
        text: t('forms.leaveText'),
        action: t('forms.leave'),
        cancel: t('forms.stay'),
        danger: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    isDone.current = true;
    navigation.goBack();
  };
}
