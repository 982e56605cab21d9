import { useCallback, useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, View } from 'react-native';
import { Screen, SearchField } from '../../components/index.js';
import { tw } from '../../theme/index.js';
import { HomeMenu } from './HomeMenu.jsx';
import { ListHeading } from './ListHeading.jsx';
import { NobodyListed } from './NobodyListed.jsx';
import { Overview } from './Overview.jsx';
import { PersonRow } from './PersonRow.jsx';
import { usePeople } from './usePeople.js';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [chosenList, setChosenList] = useState('worklist');
  const search = useDeferredValue(typed.trim());
  const list = search ? 'search' : chosenList;
  const people = usePeople(list, search);

  useEffect(() => {
    const headerRight = () => <HomeMenu navigation={navigation} />;
    navigation.setOptions({ headerRight });
  }, [navigation]);

  const open = useCallback(
    participantId => {
      Keyboard.dismiss();
      navigation.navigate('ParticipantDetail', { participantId });
    },
    [navigation],
  );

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
      <FlatList
        key={search ? 'search' : 'overview'}
        data={people.rows}
        keyExtractor={person => person.id}
        renderItem={({ item }) => <PersonRow person={item} onOpen={open} />}
        onEndReached={people.loadMore}
        initialNumToRender={6}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`gap-2 px-4 pb-4 pt-3`}
        ListHeaderComponent={
          search ? null : (
            <View style={tw`gap-3`}>
              <Overview />
              <ListHeading
                list={list}
                total={people.total}
                onChange={setChosenList}
              />
            </View>
          )
        }
        ListEmptyComponent={<NobodyListed {...{ list, search, people }} />}
      />
    </Screen>
  );
}
