import { View } from 'react-native';
import { tw, useTheme } from '../theme/index.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

/** A status in a word. `strong` fills it, for what must not be missed. */
export function Pill({ label, tone = 'neutral', icon, strong, style }) {
  const { colors, tones } = useTheme();
  const ink = strong ? colors.onFill : tones[tone].ink;
  return (
    <View
      style={[
        tw`max-w-full flex-row items-center gap-1 rounded-full px-2.5`,
        { backgroundColor: tones[tone][strong ? 'fill' : 'ground'] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text variant="smallLabel" color={ink} style={tw`shrink`}>
        {label}
      </Text>
    </View>
  );
}
