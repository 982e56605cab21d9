import { useEffect } from 'react';
import { BackHandler, Keyboard, Pressable, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { tw, useTheme } from '../theme/index.js';
import { useCovered } from './Coverable.jsx';

/** Dims the screen behind its child. It is no native Modal, which would show above the lock. */
export function Overlay({ label, onDismiss, style, children }) {
  const { colors } = useTheme();
  const covered = useCovered();

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (covered) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => back.remove();
  }, [covered, onDismiss]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        style={[tw`absolute inset-0`, style]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={[tw`absolute inset-0`, { backgroundColor: colors.backdrop }]}
        />
        {children}
      </View>
    </Portal>
  );
}
