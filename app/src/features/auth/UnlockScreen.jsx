import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, Text } from '../../components/index.js';
import { useServices } from '../../hooks/index.js';
import { selectSession } from '../../store/sessionSlice.js';
import { tw } from '../../theme/index.js';
import { BrandPage } from './BrandPage.jsx';
import { ExpiryBanner } from './ExpiryBanner.jsx';
import { PinEntry } from './PinEntry.jsx';
import { ClockNotice } from './SignInNotice.jsx';

export function UnlockScreen() {
  const { t } = useTranslation();
  const { session } = useServices();
  const { user, site, triesLeft, clockImpossible } = useSelector(selectSession);
  const [verdict, setVerdict] = useState(null);
  return (
    <BrandPage
      title={t('auth.enterPin')}
      text={`${user.displayName} · ${site.name}`}
    >
      {clockImpossible && <ClockNotice />}
      <PinEntry
        onBrand
        label={t('auth.enterPin')}
        error={verdict === 'wrong' && t('auth.wrongPin')}
        onPin={async pin => setVerdict(await session.unlock(pin))}
      />
      <Text aria-live="polite" color="onBrandMuted" style={tw`text-center`}>
        {t('auth.triesLeft', { count: triesLeft })}
      </Text>
      <Button
        kind="plainOnBrand"
        label={t('auth.forgotPin')}
        onPress={() => session.askToSignIn('forgot')}
      />
      <ExpiryBanner />
    </BrandPage>
  );
}
