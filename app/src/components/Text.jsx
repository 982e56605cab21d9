import { Text as NativeText } from 'react-native';
import { TYPE, useTheme } from '../theme/index.js';

/** `variant` is a key of TYPE. `color` is a key of the theme's colours, or a colour. */
export function Text({ variant = 'body', color = 'text', style, ...rest }) {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[TYPE[variant], { color: colors[color] ?? color }, style]}
      {...rest}
    />
  );
}
