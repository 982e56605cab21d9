import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { formatInstant } from '../../../../protocol/dates.js';
import {
  EmptyState,
  PendingScreen,
  RowGap,
  Screen,
  Text,
} from '../../components/index.js';
import { useLiveQuery } from '../../hooks/index.js';
import { tw, useTheme } from '../../theme/index.js';
import { PersonStrip } from '../participants/PersonStrip.jsx';
import { RecordFacts } from './Copies.jsx';
import { RecordRow } from './RecordRow.jsx';

const PAGE = 50;

const noteOn = ({ side, rejectedAt }, { t, i18n }) =>
  t(`sync.rejected.${side}`, {
    when: formatInstant(rejectedAt, i18n.language),
  });

export function RejectedCopiesScreen({ navigation }) {
  const translation = useTranslation();
  const { t } = translation;
  const { styles } = useTheme();
  const [limit, setLimit] = useState(PAGE);
  const { data: copies, error } = useLiveQuery(
    phone => phone.problems.rejectedCopies(limit),
    [limit],
  );
  if (!copies) return <PendingScreen error={error} />;
  const row = ({ item: copy }) => (
    <RecordRow
      person={copy.person}
      type={copy.type}
      tone="neutral"
      note={noteOn(copy, translation)}
      style={[styles.card, tw`p-3`]}
      onPress={() => navigation.navigate('RejectedCopy', { copy })}
    />
  );
  return (
    <Screen scroll={false}>
      <FlatList
        data={copies}
        renderItem={row}
        contentContainerStyle={tw`p-4`}
        ItemSeparatorComponent={RowGap}
        onEndReached={() => copies.length === limit && setLimit(limit + PAGE)}
        ListEmptyComponent={
          <EmptyState
            icon="archive-outline"
            title={t('sync.rejected.none')}
            text={t('sync.rejected.kept')}
          />
        }
      />
    </Screen>
  );
}

export function RejectedCopyScreen({ route }) {
  const translation = useTranslation();
  const { copy } = route.params;
  return (
    <Screen top={copy.person && <PersonStrip person={copy.person} />}>
      <Text color="muted">{noteOn(copy, translation)}</Text>
      <RecordFacts
        title={translation.t(`fields.type.${copy.type}`)}
        type={copy.type}
        record={copy.data}
      />
    </Screen>
  );
}
