import { View } from 'react-native';
import { tw } from '../theme/index.js';
import { Text } from './Text.jsx';

/** `facts` are {label, value}, two to a row. One that does not fit in half a row gets a whole one. */
export function FactGrid({ facts }) {
  return (
    <View style={tw`flex-row flex-wrap gap-y-3`}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={tw`min-w-1/2 max-w-full pr-2`}>
          <Text variant="small" color="muted">
            {label}
          </Text>
          <Text variant="label">{value ?? '–'}</Text>
        </View>
      ))}
    </View>
  );
}
