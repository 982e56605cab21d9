import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, Text } from '../../components/index.js';
import { useServices } from '../../hooks/index.js';
import { selectSession } from '../../store/sessionSlice.js';
import { tw } from '../../theme/index.js';
import { BrandPage } from './BrandPage.jsx';
import { PinEntry } from './PinEntry.jsx';
import { useNewPin } from './useNewPin.js';

export function PinSetupScreen() {
  const { t } = useTranslation();
  const { session } = useServices();
  const { arrival } = useSelector(selectSession);
  const entry = useNewPin(session.choosePin);
  return (
    <BrandPage title={entry.label} text={arrival.name}>
      <PinEntry onBrand {...entry} />
      <Text color="onBrandMuted" style={tw`text-center`}>
        {t('auth.pinPurpose')}
      </Text>
      <Button
        kind="plainOnBrand"
        label={t('common.cancel')}
        onPress={session.cancelSignIn}
      />
    </BrandPage>
  );
}
