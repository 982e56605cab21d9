import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, Sheet } from '../../components/index.js';

const ENTRIES = [
  { screen: 'Sync', icon: 'sync', label: 'sync.title' },
  { screen: 'Donate', icon: 'hand-heart-outline', label: 'donate.title' },
  { screen: 'Settings', icon: 'cog-outline', label: 'settings.title' },
];

export function HomeMenu({ navigation }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('home.menu')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('home.menu')} onDismiss={() => setOpen(false)}>
          {ENTRIES.map(({ screen, icon, label }) => (
            <ListRow
              key={screen}
              icon={icon}
              label={t(label)}
              onPress={() => {
                setOpen(false);
                navigation.navigate(screen);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
