import { useTranslation } from 'react-i18next';
import { Banner } from './Banner.jsx';
import { Loading } from './EmptyState.jsx';
import { Screen } from './Screen.jsx';

/** A whole screen whose query has not answered yet, or has failed. */
export function PendingScreen({ error }) {
  const { t } = useTranslation();
  return (
    <Screen>
      {error ? <Banner tone="danger" text={t('common.failed')} /> : <Loading />}
    </Screen>
  );
}
