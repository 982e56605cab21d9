import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Icon, Tappable, Text } from '../../components/index.js';
import { useLiveQuery } from '../../hooks/index.js';
import { tw, useTheme } from '../../theme/index.js';
import { PLACE_FIELDS, suggestPlaces } from './placeSuggestions.js';

const Suggestion = memo(function PlaceButton({ place, onPick }) {
  const { t } = useTranslation();
  const { ground, ink } = useTheme().tones.info;
  const [name, ...wider] = Object.values(place);
  return (
    <Tappable
      aria-label={t('participants.usePlace', {
        place: Object.values(place).join(', '),
      })}
      onPress={() => {
        Keyboard.dismiss();
        onPick(place);
      }}
      style={[
        tw`flex-row items-center gap-2 rounded-xl px-3 py-1`,
        { backgroundColor: ground },
      ]}
    >
      <Icon name="history" size={20} color={ink} />
      <Text variant="label" color={ink} style={tw`flex-1`}>
        {name}
        <Text variant="small" color={ink}>
          {wider.map(part => ` · ${part}`).join('')}
        </Text>
      </Text>
    </Tappable>
  );
}, isEqual);

/** `textField(name)` draws a field. Under each stand the site's places that match it. */
export function PlaceFields({ texts, textField, onPick }) {
  const { data: places = [] } = useLiveQuery(
    phone => phone.participants.places(),
    [],
  );
  // A wider place is offered only once the narrower one is typed.
  const suggestionsAt = (field, index) =>
    index === 0 || texts[PLACE_FIELDS[index - 1]]
      ? suggestPlaces(places, field, texts)
      : [];

  return PLACE_FIELDS.map((field, index) => (
    <View key={field} style={tw`gap-2`}>
      {textField(field)}
      {suggestionsAt(field, index).map(place => (
        <Suggestion
          key={Object.values(place).join('\t')}
          {...{ place, onPick }}
        />
      ))}
    </View>
  ));
}
