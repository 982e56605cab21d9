import { Pressable } from 'react-native';
import { tw } from '../theme/index.js';
import { useCovered } from './Coverable.jsx';

/** The base of everything that can be tapped: 48 or more each way, and it dims under the finger. */
export function Tappable({ role = 'button', style, onPress, ...rest }) {
  // A hardware keyboard's focus is not stopped by the lock's picture.
  const covered = useCovered();
  return (
    <Pressable
      role={role}
      focusable={!covered}
      onPress={covered ? undefined : onPress}
      style={({ pressed }) => [
        tw`min-h-12 min-w-12 justify-center`,
        style,
        pressed && tw`opacity-70`,
      ]}
      {...rest}
    />
  );
}
