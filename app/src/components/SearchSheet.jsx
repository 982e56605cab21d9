import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { searchable } from '../../../protocol/text.js';
import { tw, useTheme } from '../theme/index.js';
import { EmptyState } from './EmptyState.jsx';
import { Icon } from './Icon.jsx';
import { ListRow } from './ListRow.jsx';
import { RowGap } from './RowGap.jsx';
import { SearchField } from './SearchField.jsx';
import { Sheet } from './Sheet.jsx';

/** Picks one of a long list of {value, label}. A pick calls `onChange`, then `onDismiss`. */
export function SearchSheet({ title, options, value, onChange, onDismiss }) {
  const { t } = useTranslation();
  const { colors, styles, tones } = useTheme();
  const [typed, setTyped] = useState('');
  const wanted = searchable(typed);

  function row({ item }) {
    const isChosen = item.value === value;
    return (
      <ListRow
        role="radio"
        aria-checked={isChosen}
        label={item.label}
        right={isChosen && <Icon name="check" color="link" />}
        onPress={() => {
          onChange(item.value);
          onDismiss();
        }}
        style={[
          styles.card,
          tw`px-4 py-3`,
          { backgroundColor: isChosen ? tones.info.ground : colors.page },
        ]}
      />
    );
  }

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <SearchField
        label={t('common.search')}
        placeholder={t('common.search')}
        value={typed}
        onChangeText={setTyped}
      />
      <FlatList
        data={options.filter(({ label }) => searchable(label).includes(wanted))}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`pb-4 pt-1`}
        ItemSeparatorComponent={RowGap}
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
