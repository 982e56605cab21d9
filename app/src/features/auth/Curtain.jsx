import { View } from 'react-native';
import { tw, useTheme } from '../../theme/index.js';
import { Mark } from './Mark.jsx';

/** Only the mark, for when nothing else may be seen. */
export function Curtain() {
  const { colors } = useTheme();
  return (
    <View
      style={[
        tw`flex-1 items-center justify-center`,
        { backgroundColor: colors.brandGround },
      ]}
    >
      <Mark size={96} />
    </View>
  );
}
