import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Screen,
  Text,
} from '../../components/index.js';
import { donationUrl } from '../../device/buildSettings';
import { watchConnection } from '../../device/network';
import { tw } from '../../theme/index.js';

export default function DonateScreen() {
  const { t } = useTranslation();
  // Not Home's badge, which is about our server: the foundation's page is elsewhere.
  const [connected, setConnected] = useState(true);
  useEffect(() => watchConnection(setConnected), []);
  return (
    <Screen
      footer={
        <>
          {!connected && (
            <Banner tone="warning" icon="wifi-off" text={t('donate.offline')} />
          )}
          <Button
            icon="open-in-new"
            label={t('donate.open')}
            onPress={() => connected && Linking.openURL(donationUrl)}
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
