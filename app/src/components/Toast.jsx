import { useEffect } from 'react';
import { AccessibilityInfo, Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tw, useTheme } from '../theme/index.js';
import { TONE_ICONS } from './Banner.jsx';
import { useCovered } from './Coverable.jsx';
import { Icon } from './Icon.jsx';
import { Text, TightText } from './Text.jsx';
import { useSlideIn } from './useSlideIn.js';

const GOOD_NEWS_MS = 3000;
const BAD_NEWS_MS = 7000;

export function Toast({ text, tone, onDone }) {
  const { styles, tones } = useTheme();
  const { top } = useSafeAreaInsets();
  const covered = useCovered();
  const slide = useSlideIn(-120);

  // It waits behind the lock, so that news of a failure is not missed.
  useEffect(() => {
    if (covered) return;
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(
      onDone,
      tone === 'success' ? GOOD_NEWS_MS : BAD_NEWS_MS,
    );
    return () => clearTimeout(timer);
  }, [covered, onDone, text, tone]);

  // It lies over the title, clear of the back arrow and of the person's name under it.
  return (
    <Animated.View
      role="status"
      pointerEvents="none"
      style={[
        tw`absolute left-14 right-2 items-center`,
        { top: top + 8 },
        slide,
      ]}
    >
      <View
        style={[
          tw`w-full max-w-[480px] flex-row items-center gap-2 rounded-xl px-3 py-2`,
          styles.raised,
          { backgroundColor: tones[tone].fill },
        ]}
      >
        <Icon name={TONE_ICONS[tone]} size={20} color="onFill" />
        <TightText>
          <Text variant="smallLabel" color="onFill" style={tw`flex-1`}>
            {text}
          </Text>
        </TightText>
      </View>
    </Animated.View>
  );
}
