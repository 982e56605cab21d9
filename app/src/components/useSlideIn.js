import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

const SLIDE_MS = 200;

/** The style of an Animated.View that slides to its place from `offset` below it. */
export function useSlideIn(offset) {
  const [translateY] = useState(() => new Animated.Value(offset));
  useEffect(() => {
    const slide = Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_MS,
      useNativeDriver: true,
    });
    slide.start();
    return () => slide.stop();
  }, [translateY]);
  return { transform: [{ translateY }] };
}
