import { View } from 'react-native';
import { tw } from '../theme/index.js';

/** A FlatList's separator. With a `gap` instead, the list misjudges its place and may never draw its last rows. */
export const RowGap = () => <View style={tw`h-2`} />;
