import { View } from 'react-native';
import { tw, useTheme } from '../theme/index.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

export const TONE_ICONS = {
  neutral: 'information-outline',
  info: 'information',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

/** A message that stays. Its children, such as a button, stand under it. */
export function Banner({ tone = 'info', icon, title, text, style, children }) {
  const { ground, ink } = useTheme().tones[tone];
  return (
    <View
      role={['warning', 'danger'].includes(tone) ? 'alert' : 'status'}
      aria-live="polite"
      style={[tw`gap-3 rounded-2xl p-3`, { backgroundColor: ground }, style]}
    >
      <View style={tw`flex-row gap-2`}>
        <Icon name={icon ?? TONE_ICONS[tone]} color={ink} />
        <View style={tw`flex-1`}>
          {!!title && (
            <Text variant="label" color={ink}>
              {title}
            </Text>
          )}
          {!!text && (
            <Text variant={title ? 'small' : 'body'} color={ink}>
              {text}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}
