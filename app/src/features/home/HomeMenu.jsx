import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, ListRow, Overlay } from '../../components/index.js';
import { tw, useTheme } from '../../theme/index.js';

const ENTRIES = [
  { screen: 'Sync', icon: 'sync', label: 'sync.title' },
  { screen: 'Donate', icon: 'hand-heart-outline', label: 'donate.title' },
  { screen: 'Settings', icon: 'cog-outline', label: 'settings.title' },
];

/** The header's three dots, and the card that opens under them. */
export function HomeMenu({ navigation }) {
  const { t } = useTranslation();
  const { styles } = useTheme();
  const { top, right } = useSafeAreaInsets();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('home.menu')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Overlay
          label={t('home.menu')}
          onDismiss={() => setOpen(false)}
          style={[
            tw`items-end`,
            { paddingTop: top + 52, paddingRight: right + 12 },
          ]}
        >
          <View style={[styles.card, styles.raised, tw`w-60 p-2`]}>
            {ENTRIES.map(({ screen, icon, label }) => (
              <ListRow
                key={screen}
                icon={icon}
                label={t(label)}
                right={false}
                onPress={() => {
                  setOpen(false);
                  navigation.navigate(screen);
                }}
                style={tw`rounded-xl p-2`}
              />
            ))}
          </View>
        </Overlay>
      )}
    </>
  );
}
