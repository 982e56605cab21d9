import { useTranslation } from 'react-i18next';
import { Button, Loading, Screen, Unreadable } from '../../components/index.js';
import { useLiveQuery } from '../../hooks/index.js';
import { problemCount } from './problemCount.js';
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
      {error && <Unreadable />}
      {!status && !error && <Loading />}
      {status && (
        <>
          <SyncCard status={status} />
          <ProblemsCard total={problemCount(status)} />
          <SyncLogCard />
        </>
      )}
    </Screen>
  );
}
