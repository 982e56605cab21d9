import { useTranslation } from 'react-i18next';
import { Banner, Button, Loading, Screen } from '../../components/index.js';
import { useLiveQuery } from '../../hooks/index.js';
import { ProblemsCard } from './ProblemsCard.jsx';
import { SyncCard } from './SyncCard.jsx';
import { SyncLogCard } from './SyncLogCard.jsx';

export default function SyncScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: status, error } = useLiveQuery(
    phone => phone.sync.status(),
    [],
  );
  const home = (
    <Button
      kind="secondary"
      icon="home-outline"
      label={t('sync.goHome')}
      onPress={() => navigation.popTo('Home')}
    />
  );

  return (
    <Screen footer={home}>
      {error && <Banner tone="danger" text={t('common.failed')} />}
      {!status && !error && <Loading />}
      {status && (
        <>
          <SyncCard status={status} />
          <ProblemsCard
            total={status.conflicts + status.refusals + status.failed}
          />
          <SyncLogCard />
        </>
      )}
    </Screen>
  );
}
