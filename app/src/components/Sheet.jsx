import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cleanLine } from '../../../protocol/text.js';
import { tw, useTheme } from '../theme/index.js';
import { IconButton } from './Button.jsx';
import { EmptyState } from './EmptyState.jsx';
import { Icon } from './Icon.jsx';
import { ListRow } from './ListRow.jsx';
import { Overlay } from './Overlay.jsx';
import { Text } from './Text.jsx';
import { TextField } from './TextField.jsx';

/** Rises from the bottom, for as long as it is rendered. */
export function Sheet({ title, onDismiss, style, children }) {
  const { t } = useTranslation();
  const { colors, styles } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      onDismiss={onDismiss}
      style={[tw`justify-end`, { paddingTop: top + 24 }]}
    >
      <View
        style={[
          styles.column,
          tw`shrink gap-2 rounded-t-3xl px-4 pt-2`,
          { backgroundColor: colors.card, paddingBottom: bottom + 16 },
          style,
        ]}
      >
        <View style={[styles.divider, tw`h-1 w-12 self-center rounded-full`]} />
        <View style={tw`flex-row items-center`}>
          <Text role="heading" variant="heading" style={tw`flex-1`}>
            {title}
          </Text>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onDismiss}
            style={{ backgroundColor: colors.page }}
          />
        </View>
        {children}
      </View>
    </Overlay>
  );
}

const searchable = text => cleanLine(text).toLowerCase();

/** Picks one of a long list of {value, label, detail}. A pick calls `onChange`, then `onDismiss`. */
export function SearchSheet({ title, options, value, onChange, onDismiss }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const wanted = searchable(typed);

  const row = ({ item }) => (
    <ListRow
      role="radio"
      aria-checked={item.value === value}
      label={item.label}
      detail={item.detail}
      right={item.value === value && <Icon name="check" color="link" />}
      onPress={() => {
        onChange(item.value);
        onDismiss();
      }}
    />
  );

  return (
    <Sheet title={title} onDismiss={onDismiss} style={tw`h-[480px]`}>
      <TextField
        hideLabel
        icon="magnify"
        label={t('common.search')}
        placeholder={t('common.search')}
        value={typed}
        onChangeText={setTyped}
      />
      <FlatList
        data={options.filter(({ label }) => searchable(label).includes(wanted))}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        renderItem={row}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('common.noMatch')}
            text={t('common.noMatchAdvice')}
          />
        }
      />
    </Sheet>
  );
}
