import { useTranslation } from 'react-i18next';
import { EmptyState, PendingScreen, Screen } from '../../components/index.js';
import { useLiveQuery } from '../../hooks/index.js';

/** A participant with their forms. `data` is null when the phone does not have them. */
export const usePerson = participantId =>
  useLiveQuery(
    phone => phone.participants.detail(participantId),
    [participantId],
  );

/** The screen while usePerson has nobody to show. */
export function PersonPending({ data, error }) {
  const { t } = useTranslation();
  if (error || data !== null) return <PendingScreen error={error} />;
  return (
    <Screen>
      <EmptyState
        icon="account-question"
        title={t('participants.gone')}
        text={t('participants.goBack')}
      />
    </Screen>
  );
}
