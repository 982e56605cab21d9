import { ActivityIndicator } from 'react-native';
import { useAction } from '../hooks/useAction.js';
import { tw, useTheme } from '../theme/index.js';
import { Icon } from './Icon.jsx';
import { Tappable } from './Tappable.jsx';
import { Text } from './Text.jsx';

const CLEAR = 'transparent';

const looksIn = ({ colors, tones }) => ({
  primary: { ground: colors.action, ink: colors.onFill },
  secondary: { ground: colors.card, ink: colors.link, edge: colors.link },
  neutral: { ground: tones.neutral.ground, ink: tones.neutral.ink },
  danger: { ground: tones.danger.fill, ink: colors.onFill },
  plain: { ground: CLEAR, ink: colors.link },
  plainDanger: { ground: CLEAR, ink: colors.error },
  plainBrand: { ground: CLEAR, ink: colors.brandText },
  onBrand: { ground: colors.onFill, ink: colors.brand },
  plainOnBrand: { ground: CLEAR, ink: colors.onFill },
});

/** While the promise of `onPress` is open, it is busy and ignores taps. Its label wraps, where Paper's is cut. */
export function Button({
  label,
  icon,
  kind = 'primary',
  busy = false,
  disabled = false,
  onPress,
  style,
  ...rest
}) {
  const { ground, ink, edge = CLEAR } = looksIn(useTheme())[kind];
  const [press, running] = useAction(onPress);
  const waiting = busy || running;
  return (
    <Tappable
      aria-label={label}
      aria-busy={waiting}
      disabled={disabled}
      onPress={() => busy || press()}
      style={[
        tw`flex-row items-center gap-2 rounded-xl border px-4 py-2`,
        { backgroundColor: ground, borderColor: edge },
        disabled && tw`opacity-50`,
        style,
      ]}
      {...rest}
    >
      {waiting && <ActivityIndicator aria-hidden color={ink} />}
      {!waiting && icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant="label" color={ink} style={tw`shrink text-center`}>
        {label}
      </Text>
    </Tappable>
  );
}

export function IconButton({ icon, label, color, onPress, style, ...rest }) {
  const [press] = useAction(onPress);
  return (
    <Tappable
      aria-label={label}
      onPress={() => press()}
      style={[tw`items-center rounded-full`, style]}
      {...rest}
    >
      <Icon name={icon} color={color} />
    </Tappable>
  );
}
