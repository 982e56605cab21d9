import { useCallback, useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, View } from 'react-native';
import {
  Icon,
  IconButton,
  Screen,
  Tappable,
  Text,
  TextField,
} from '../../components/index.js';
import { tw } from '../../theme/index.js';
import { HomeMenu } from './HomeMenu.jsx';
import { NobodyListed } from './NobodyListed.jsx';
import { Overview } from './Overview.jsx';
import { PersonRow } from './PersonRow.jsx';
import { usePeople } from './usePeople.js';

function ListHeading({ list, total, onChange }) {
  const { t } = useTranslation();
  const isOn = list === 'suspected';
  return (
    <View
      style={tw`-mb-2 flex-row flex-wrap items-center justify-between gap-x-3`}
    >
      <Text role="heading" variant="heading">
        {t(`home.${list}`)}
        {total > 0 && ` (${total})`}
      </Text>
      <Tappable
        role="switch"
        aria-checked={isOn}
        aria-label={t('home.showSuspected')}
        onPress={() => onChange(isOn ? 'worklist' : 'suspected')}
        style={tw`flex-row items-center gap-1`}
      >
        <Text variant="smallLabel" color={isOn ? 'error' : 'muted'}>
          {t('home.showSuspected')}
        </Text>
        <Icon
          name={isOn ? 'toggle-switch' : 'toggle-switch-off-outline'}
          size={44}
          color={isOn ? 'error' : 'muted'}
        />
      </Tappable>
    </View>
  );
}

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
        <TextField
          hideLabel
          icon="magnify"
          label={t('home.search')}
          placeholder={t('home.searchHint')}
          enterKeyHint="search"
          autoCapitalize="none"
          value={typed}
          onChangeText={setTyped}
          right={
            !!typed && (
              <IconButton
                icon="close-circle"
                color="muted"
                label={t('home.clearSearch')}
                onPress={() => setTyped('')}
              />
            )
          }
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
