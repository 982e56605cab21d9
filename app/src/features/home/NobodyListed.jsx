import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { parseProgramId } from '../../../../protocol/identifiers.js';
import {
  Button,
  EmptyState,
  Loading,
  Unreadable,
} from '../../components/index.js';

const ICONS = {
  worklist: 'clipboard-list-outline',
  suspected: 'check-circle-outline',
  search: 'account-search-outline',
};

export function NobodyListed({ list, search, people }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (people.error) return <Unreadable />;
  if (!people.rows) return <Loading />;

  const programId = parseProgramId(search).value;
  return (
    <EmptyState
      icon={ICONS[list]}
      title={t(`home.empty.${list}`)}
      text={t(`home.emptyAdvice.${list}`)}
    >
      {list === 'search' && (
        <Button
          kind="secondary"
          icon="account-plus"
          disabled={people.loading}
          label={t(programId ? 'scan.register' : 'home.newParticipant')}
          onPress={() => navigation.navigate('ParticipantForm', { programId })}
        />
      )}
    </EmptyState>
  );
}
