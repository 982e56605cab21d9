import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner, Button } from '../../components/index.js';
import { useServices } from '../../hooks/index.js';
import { WARNING_DAYS } from '../../session/publicState.js';
import { selectSession } from '../../store/sessionSlice.js';

/** Shows in the session's last days, while the user can still get online. */
export function ExpiryBanner() {
  const { t } = useTranslation();
  const { session } = useServices();
  const { daysLeft } = useSelector(selectSession);
  if (daysLeft > WARNING_DAYS) return null;
  return (
    <Banner
      tone="warning"
      icon="timer-sand"
      title={t('auth.expiresSoon', { count: daysLeft })}
      text={t('auth.expiresSoonAdvice')}
    >
      <Button
        kind="secondary"
        label={t('auth.renew')}
        onPress={() => session.askToSignIn('renew')}
      />
    </Banner>
  );
}
