import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Tile, TileRow } from '../../components/index.js';
import { useLiveQuery } from '../../hooks/index.js';
import { ExpiryBanner } from '../auth/ExpiryBanner.jsx';
import { OpenSyncButton } from '../sync/OpenSyncButton.jsx';
import { problemCount } from '../sync/problemCount.js';
import { Greeting } from './Greeting.jsx';

function SyncAdvice({ status }) {
  const { t } = useTranslation();
  const count = problemCount(status);
  if (count === 0 && status.lastDownloadAt) return null;
  return (
    <Banner
      tone={count > 0 ? 'warning' : 'info'}
      text={t(count > 0 ? 'home.needAttention' : 'home.notDownloaded', {
        count,
      })}
    >
      <OpenSyncButton />
    </Banner>
  );
}

/** What stands above the list: the greeting, the two ways to begin, and what needs attention. */
export function Overview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: status } = useLiveQuery(phone => phone.sync.status(), []);

  return (
    <>
      <Greeting
        unsent={status?.unsent}
        onOpenSync={() => navigation.navigate('Sync')}
      />
      <ExpiryBanner />
      <TileRow>
        <Tile
          icon="qrcode-scan"
          label={t('home.scan')}
          onPress={() => navigation.navigate('Scan')}
        />
        <Tile
          icon="account-plus"
          tone="success"
          label={t('home.newParticipant')}
          onPress={() => navigation.navigate('ParticipantForm')}
        />
      </TileRow>
      {status && <SyncAdvice status={status} />}
    </>
  );
}
