import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { bangkokDay, formatDay } from '../../../../protocol/dates.js';
import {
  Icon,
  Pill,
  Tappable,
  Text,
  TightText,
} from '../../components/index.js';
import { selectOnline } from '../../store/onlineSlice.js';
import { selectSite, selectUser } from '../../store/sessionSlice.js';
import { tw, useTheme } from '../../theme/index.js';

function SyncBadge({ unsent, onPress }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectOnline);
  return (
    <Tappable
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

/** Who works where, and whether their work has been sent. It hangs from the search bar. */
export function Greeting({ unsent, onOpenSync }) {
  const { t, i18n } = useTranslation();
  const { styles } = useTheme();
  const user = useSelector(selectUser);
  const site = useSelector(selectSite);
  return (
    <View
      style={[
        styles.surface,
        tw`-mx-4 -mt-3 flex-row items-center gap-2 rounded-b-2xl border-b px-4 py-2`,
      ]}
    >
      <TightText>
        <View style={tw`flex-1`}>
          <Text variant="small" color="muted">
            {t('home.greeting', { name: user?.displayName })}
          </Text>
          <Text variant="strong">{site?.name}</Text>
          <View style={tw`flex-row items-center gap-1`}>
            <Icon name="calendar" size={16} color="outline" />
            <Text variant="small" color="muted">
              {formatDay(bangkokDay(Date.now()), i18n.language)}
            </Text>
          </View>
        </View>
        <SyncBadge unsent={unsent} onPress={onOpenSync} />
      </TightText>
    </View>
  );
}
