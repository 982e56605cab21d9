import { useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, SearchField } from '../../components/index.js';
import { HomeMenu } from './HomeMenu.jsx';
import { PeopleList } from './PeopleList.jsx';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed.trim());

  useEffect(() => {
    const headerRight = () => <HomeMenu navigation={navigation} />;
    navigation.setOptions({ headerRight });
  }, [navigation]);

  return (
    <Screen
      scroll={false}
      top={
        <SearchField
          label={t('home.search')}
          placeholder={t('home.searchHint')}
          value={typed}
          onChangeText={setTyped}
        />
      }
    >
      <PeopleList search={search} navigation={navigation} />
    </Screen>
  );
}
