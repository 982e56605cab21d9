import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tw, useTheme } from '../theme/index.js';
import { TONE_ICONS } from './Banner.jsx';
import { useCovered } from './Coverable.jsx';
import { Icon } from './Icon.jsx';
import { Text, TightText } from './Text.jsx';

const GOOD_NEWS_MS = 3000;
const BAD_NEWS_MS = 7000;

export function Toast({ text, tone, onDone }) {
  const { tones } = useTheme();
  const { top } = useSafeAreaInsets();
  const covered = useCovered();
  const [translateY] = useState(() => new Animated.Value(-120));

  // It waits behind the lock, so that news of a failure is not missed.
  useEffect(() => {
    if (covered) return;
    const slide = Animated.timing(translateY, {
      toValue: 0,
      duration: 180,
      useNativeDriver: true,
    });
    slide.start();
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(
      onDone,
      tone === 'success' ? GOOD_NEWS_MS : BAD_NEWS_MS,
    );
    return () => {
      slide.stop();
      clearTimeout(timer);
    };
  }, [covered, onDone, text, tone, translateY]);

  return (
    <Animated.View
      role="status"
      pointerEvents="none"
      style={[
        tw`absolute w-11/12 max-w-[480px] flex-row items-center gap-2 self-center rounded-2xl px-4 py-2.5`,
        { top: top + 5, backgroundColor: tones[tone].fill },
        { transform: [{ translateY }] },
      ]}
    >
      <Icon name={TONE_ICONS[tone]} color="onFill" />
      <TightText>
        <Text variant="label" color="onFill" style={tw`flex-1`}>
          {text}
        </Text>
      </TightText>
    </Animated.View>
  );
}
