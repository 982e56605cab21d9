import { View } from 'react-native';
import { Icon as PaperIcon } from 'react-native-paper';
import { tw, useTheme } from '../theme/index.js';

/** A Material Design icon. Screen readers skip it, so a word must say the same. */
export function Icon({ name, size = 24, color = 'text', style }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <PaperIcon source={name} size={size} color={colors[color] ?? color} />
    </View>
  );
}

export function IconDisc({ name, tone = 'info', size = 48, color }) {
  const { ground, ink } = useTheme().tones[tone];
  return (
    <Icon
      name={name}
      size={Math.round(size * 0.54)}
      color={color ?? ink}
      style={[
        tw`items-center justify-center rounded-full`,
        { width: size, height: size, backgroundColor: ground },
      ]}
    />
  );
}
