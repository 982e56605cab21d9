import { View } from 'react-native';
import { tw } from '../theme/index.js';
import { Text } from './Text.jsx';

/** `facts` are {label, value}, two to a row unless `wide`. */
export function FactGrid({ facts }) {
  return (
    <View style={tw`flex-row flex-wrap gap-y-3`}>
      {facts.map(({ label, value, wide }) => (
        <View key={label} accessible style={wide ? tw`w-full` : tw`w-1/2 pr-2`}>
          <Text variant="small" color="muted">
            {label}
          </Text>
          <Text variant="label">{value ?? '–'}</Text>
        </View>
      ))}
    </View>
  );
}
