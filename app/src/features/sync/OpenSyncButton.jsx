import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/index.js';

/** For a banner whose trouble is settled on the Sync screen. */
export function OpenSyncButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      kind="secondary"
      label={t('home.openSync')}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
