import { TouchableRipple } from 'react-native-paper';
import { tw } from '../theme/index.js';
import { useCovered } from './Coverable.jsx';

// A middle grey shows on pale, dark and filled grounds alike.
const RIPPLE = { color: tw.color('gray-400/40'), foreground: true };

/** The base of everything that can be tapped: 48 or more each way, and it ripples under the finger. */
export function Tappable({
  role = 'button',
  style,
  onPress,
  children,
  ...rest
}) {
  // A hardware keyboard's focus is not stopped by the lock's picture.
  const covered = useCovered();
  return (
    <TouchableRipple
      role={role}
      focusable={!covered}
      onPress={covered ? undefined : onPress}
      rippleColor={RIPPLE.color}
      background={RIPPLE}
      style={[tw`min-h-12 min-w-12 justify-center overflow-hidden`, style]}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
