import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner, Button, useConfirm } from '../../components/index.js';
import { useServices } from '../../hooks/index.js';
import { selectSession } from '../../store/sessionSlice.js';
import { BrandPage } from './BrandPage.jsx';

export function TakeoverScreen() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { session } = useServices();
  const count = useSelector(selectSession).arrival.unsent;

  async function goOn() {
    const agreed = await confirm({
      danger: true,
      title: t('auth.lossTitle', { count }),
      text: t('auth.lossText'),
      action: t('auth.lossAction'),
    });
    if (agreed) session.confirmLoss();
  }

  return (
    <BrandPage title={t('auth.takeoverTitle')}>
      <Banner
        tone="warning"
        icon="cloud-alert"
        title={t('auth.takeoverCount', { count })}
        text={t('auth.takeoverAdvice')}
      />
      <Button
        kind="onBrand"
        label={t('auth.keepWork')}
        onPress={session.cancelSignIn}
      />
      <Button
        kind="plainOnBrand"
        icon="delete-outline"
        label={t('auth.loseWork')}
        onPress={goOn}
      />
    </BrandPage>
  );
}
