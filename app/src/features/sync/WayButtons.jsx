import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/index.js';
import { tw } from '../../theme/index.js';

/** The one way out that is no button. */
export const ADVICE = 'wait_for_supervisor';
// In the order of the columns above them.
const KEEPING = ['keep_local', 'keep_server'];
const DROP_KINDS = { primary: 'danger', secondary: 'plainDanger' };

/** A problem's ways out, with the likeliest on top and filled. */
export function WayButtons({ problem: { waysOut, differentPeople }, onTake }) {
  const { t } = useTranslation();
  const [saysSamePerson, setSaysSamePerson] = useState(false);
  const ways = waysOut.filter(way => way !== ADVICE);
  const others = ways.filter(way => !KEEPING.includes(way));

  const button = (way, kind, style) => (
    <Button
      key={way}
      kind={way === 'drop' ? DROP_KINDS[kind] : kind}
      label={t(`sync.way.${way}`)}
      onPress={() => onTake(way)}
      style={style}
    />
  );
  // The server's copy is not urged, since it costs this phone's work.
  const urgingFirst = list =>
    list.map((way, place) =>
      button(
        way,
        place === 0 && way !== 'keep_server' ? 'primary' : 'secondary',
      ),
    );
  const pair = kind => (
    <View style={tw`flex-row gap-2`}>
      {KEEPING.map(way => button(way, kind, tw`flex-1 px-1`))}
    </View>
  );

  if (!ways.includes('keep_local')) return urgingFirst(ways);
  if (!differentPeople) {
    return (
      <>
        {pair('primary')}
        {others.map(way => button(way, 'secondary'))}
      </>
    );
  }
  return (
    <>
      {urgingFirst(others)}
      {saysSamePerson ? (
        pair('secondary')
      ) : (
        <Button
          kind="plain"
          label={t('sync.differentPeople.merge')}
          onPress={() => setSaysSamePerson(true)}
        />
      )}
    </>
  );
}
