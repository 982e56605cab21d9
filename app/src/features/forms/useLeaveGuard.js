import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/index.js';

/** While `atRisk`, leaving the screen asks first, unless `isSafe()` then finds nothing to lose. */
export function useLeaveGuard(atRisk, isSafe) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(atRisk, async ({ data }) => {
    const mayLeave =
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
}
