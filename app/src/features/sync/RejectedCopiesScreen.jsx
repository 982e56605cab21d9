import { useState } from 'react';
import { FlatList } from 'react-native';
import {
  EmptyState,
  PendingScreen,
  RowGap,
  Screen,
} from '../../components/index.js';
import { useLiveQuery } from '../../hooks/index.js';
import { tw, useTheme } from '../../theme/index.js';
import { useWords } from '../../utils/useWords.js';
import { RecordRow } from './RecordRow.jsx';
import { describeRejection } from './wording.js';

const PAGE = 50;

export default function RejectedCopiesScreen({ navigation }) {
  const words = useWords();
  const { t } = words;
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
      note={describeRejection(copy, words)}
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
