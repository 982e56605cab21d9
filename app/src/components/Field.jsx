import { View } from 'react-native';
import { tw } from '../theme/index.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

const ON_CARD = { label: 'text', hint: 'muted', error: 'error' };
const ON_BRAND = {
  label: 'onFill',
  hint: 'onBrandMuted',
  error: 'onBrandError',
};

/** A label and a hint above any control, and its error beneath. */
export function Field({
  label,
  required,
  hint,
  error,
  onBrand,
  style,
  children,
}) {
  const ink = onBrand ? ON_BRAND : ON_CARD;
  return (
    <View style={[tw`gap-1`, style]}>
      {label && (
        <Text variant="label" color={ink.label}>
          {label}
          {required && (
            <Text variant="label" color={ink.error}>
              {'\u00a0*'}
            </Text>
          )}
        </Text>
      )}
      {!!hint && (
        <Text variant="small" color={ink.hint}>
          {hint}
        </Text>
      )}
      {children}
      {!!error && (
        <View style={tw`flex-row gap-1`}>
          <Icon
            name="alert-circle"
            size={18}
            color={ink.error}
            style={tw`pt-0.5`}
          />
          <Text
            role="alert"
            aria-live="polite"
            variant="smallLabel"
            color={ink.error}
            style={tw`flex-1`}
          >
            {error}
          </Text>
        </View>
      )}
    </View>
  );
}
