import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatInstant } from '../../../../protocol/dates.js';
import { Card, IconDisc, ListRow, Text } from '../../components/index.js';
import { useLiveQuery } from '../../hooks/index.js';
import { tw } from '../../theme/index.js';
import { describeSync } from './wording.js';

const SHOWN = 10;

function LogRow({ entry }) {
  const { t, i18n } = useTranslation();
  const { tone, title, lines } = describeSync(entry, t);
  return (
    <View accessible style={tw`flex-row gap-3`}>
      <IconDisc name={`arrow-${entry.direction}`} tone={tone} size={36} />
      <View style={tw`flex-1`}>
        <Text variant="label">{title}</Text>
        <Text variant="small" color="muted">
          {[formatInstant(entry.startedAt, i18n.language), ...lines].join('\n')}
        </Text>
      </View>
    </View>
  );
}

export function SyncLogCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: [log, rejected] = [[], []] } = useLiveQuery(
    phone => Promise.all([phone.sync.log(), phone.problems.rejectedCopies(1)]),
    [],
  );
  return (
    <>
      {rejected.length > 0 && (
        <Card style={tw`py-2`}>
          <ListRow
            icon="archive-clock-outline"
            tone="neutral"
            label={t('sync.titleRejected')}
            detail={t('sync.rejected.kept')}
            onPress={() => navigation.navigate('RejectedCopies')}
          />
        </Card>
      )}
      {log.length > 0 && (
        <Card title={t('sync.log')}>
          {log.slice(0, SHOWN).map(entry => (
            <LogRow key={entry.id} entry={entry} />
          ))}
        </Card>
      )}
    </>
  );
}
