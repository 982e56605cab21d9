import { memo, useCallback, useMemo, useState } from 'react';
import { FlatList, Keyboard, View } from 'react-native';
import { bangkokDay } from '../../../../protocol/dates.js';
import { RowGap } from '../../components/index.js';
import { tw } from '../../theme/index.js';
import { ListHeading } from './ListHeading.jsx';
import { NobodyListed } from './NobodyListed.jsx';
import { Overview } from './Overview.jsx';
import { PersonRow } from './PersonRow.jsx';
import { usePeople } from './usePeople.js';

/** Those who match `search`. With no search, the overview and the chosen list. */
export const PeopleList = memo(function List({ search, navigation }) {
  const [chosenList, setChosenList] = useState('worklist');
  const list = search ? 'search' : chosenList;
  const people = usePeople(list, search);

  // A change of rows does not draw it again, but a new day does, since it shows the date.
  const today = bangkokDay(Date.now());
  const overview = useMemo(() => <Overview key={today} />, [today]);

  const open = useCallback(
    participantId => {
      Keyboard.dismiss();
      navigation.navigate('ParticipantDetail', { participantId });
    },
    [navigation],
  );

  return (
    <FlatList
      key={search ? 'search' : 'overview'}
      data={people.rows}
      keyExtractor={person => person.id}
      renderItem={({ item }) => <PersonRow person={item} onOpen={open} />}
      onEndReached={people.loadMore}
      initialNumToRender={5}
      windowSize={5}
      maxToRenderPerBatch={4}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`px-4 pb-4 pt-3`}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponent={
        search ? null : (
          <View style={tw`mb-2 gap-3`}>
            {overview}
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
  );
});
