import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { bangkokDay, formatDay } from '../../../../protocol/dates.js';
import {
  Banner,
  Button,
  Pill,
  Tappable,
  Text,
  TightText,
} from '../../components/index.js';
import { useLiveQuery } from '../../hooks/index.js';
import { selectOnline } from '../../store/onlineSlice.js';
import { selectSite, selectUser } from '../../store/sessionSlice.js';
import { tw } from '../../theme/index.js';
import { ExpiryBanner } from '../auth/ExpiryBanner.jsx';
import { Tile, TileRow } from './Tile.jsx';

function SyncBadge({ unsent, onPress }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectOnline);
  return (
    <Tappable
      testID="sync-badge"
      accessibilityHint={t('home.openSync')}
      onPress={onPress}
      style={tw`items-end gap-1`}
    >
      <Pill
        tone={isOnline ? 'success' : 'neutral'}
        icon={isOnline ? 'wifi' : 'wifi-off'}
        label={t(isOnline ? 'common.online' : 'common.offline')}
      />
      {unsent !== undefined && (
        <Pill
          tone={unsent > 0 ? 'warning' : 'neutral'}
          icon="cloud-upload-outline"
          label={t('home.pending', { count: unsent })}
        />
      )}
    </Tappable>
  );
}

function SyncAdvice({ status, onPress }) {
  const { t } = useTranslation();
  const count = status.conflicts + status.refusals + status.failed;
  if (count === 0 && status.lastDownloadAt) return null;
  return (
    <Banner
      tone={count > 0 ? 'warning' : 'info'}
      text={t(count > 0 ? 'home.needAttention' : 'home.notDownloaded', {
        count,
      })}
    >
      <Button kind="secondary" label={t('home.openSync')} onPress={onPress} />
    </Banner>
  );
}

/** Who works where, whether their work has been sent, and the two ways to begin. */
export function Overview() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const site = useSelector(selectSite);
  const { data: status } = useLiveQuery(phone => phone.sync.status(), []);
  const openSync = () => navigation.navigate('Sync');

  return (
    <>
      <ExpiryBanner />
      <TightText>
        <View style={tw`flex-row items-center gap-2`}>
          <View style={tw`flex-1`}>
            <Text variant="label">
              {t('home.greeting', { name: user?.displayName })}
            </Text>
            <Text variant="small" color="muted">
              {site?.name} · {formatDay(bangkokDay(Date.now()), i18n.language)}
            </Text>
          </View>
          <SyncBadge unsent={status?.unsent} onPress={openSync} />
        </View>
      </TightText>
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
      {status && <SyncAdvice status={status} onPress={openSync} />}
    </>
  );
}
