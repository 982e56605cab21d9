import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Screen,
  Text,
} from '../../components/index.js';
import { donationUrl } from '../../device/buildSettings';
import { selectOnline } from '../../store/onlineSlice.js';
import { tw } from '../../theme/index.js';

export default function DonateScreen() {
  const { t } = useTranslation();
  const online = useSelector(selectOnline);
  return (
    <Screen
      footer={
        <>
          {!online && (
            <Banner tone="warning" icon="wifi-off" text={t('donate.offline')} />
          )}
          <Button
            icon="open-in-new"
            label={t('donate.open')}
            onPress={() => online && Linking.openURL(donationUrl)}
          />
        </>
      }
    >
      <Card style={tw`gap-0 pt-0`}>
        <EmptyState
          icon="hand-heart"
          tone="danger"
          title={t('donate.foundation')}
          text={t('donate.about')}
        />
        <Text variant="small" color="muted" style={tw`text-center`}>
          {t('donate.inBrowser')}
        </Text>
      </Card>
    </Screen>
  );
}
