import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

const MARGIN = 12;

/**
 * Spread `anchor(field)` on a View around each field, and give `scrollRef` to the Screen.
 * `scrollToFirst(problems)` then shows the topmost of their fields.
 */
export function useFieldScroll(initialProblems) {
  const scrollRef = useRef(null);
  const [views] = useState(() => new Map());
  const [wanted, setWanted] = useState(initialProblems);

  useEffect(() => {
    if (!wanted) return;
    // The errors take room, so the fields are measured once they are drawn.
    const frame = requestAnimationFrame(async () => {
      const page = scrollRef.current.getInnerViewRef();
      const topOf = view =>
        new Promise(resolve => view.measureLayout(page, (x, y) => resolve(y)));
      const shown = Object.keys(wanted).map(field => views.get(field));
      const tops = await Promise.all(shown.filter(Boolean).map(topOf));
      if (tops.length > 0) {
        scrollRef.current?.scrollTo({ y: Math.min(...tops) - MARGIN });
      }
    });
    return () => cancelAnimationFrame(frame);
  }, [wanted, views]);

  const anchor = useCallback(
    field => ({
      collapsable: false,
      ref: view => {
        views.set(field, view);
      },
    }),
    [views],
  );

  return {
    scrollRef,
    anchor,
    scrollToFirst(problems) {
      Keyboard.dismiss();
      setWanted({ ...problems });
    },
  };
}
