import { useFocusEffect } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useCallback, useState } from 'react';
import { usePhone } from './usePhone.js';

// A download changes the database page after page, and must not wait behind a query for each.
const PAUSE_MS = 100;

/**
 * Runs `query(phone)` while the screen is focused, and again after each change to the database.
 * `loading` is true until the answer for these `deps` is in; until then `data` is the last answer.
 * An answer that equals the last one draws nothing again, so it must be plain data.
 */
export function useLiveQuery(query, deps) {
  const phone = usePhone();
  // eslint-disable-next-line react-hooks/exhaustive-deps
  const ask = useCallback(async () => query(phone), [phone, ...deps]);
  const [answer, setAnswer] = useState({});

  useFocusEffect(
    useCallback(() => {
      let wanted = true;
      let running = false;
      let changed = false;
      let pause;

      async function run() {
        running = true;
        changed = false;
        const outcome = await ask().then(
          data => ({ data, error: undefined }),
          error => ({ error }),
        );
        if (!wanted) return;
        setAnswer(last => {
          const next = { ...last, ...outcome, ask };
          return isEqual(next, last) ? last : next;
        });
        if (changed) pause = setTimeout(run, PAUSE_MS);
        else running = false;
      }

      const unsubscribe = phone.subscribe(() => {
        if (running) changed = true;
        else run();
      });
      run();
      return () => {
        wanted = false;
        clearTimeout(pause);
        unsubscribe();
      };
    }, [phone, ask]),
  );

  const loading = answer.ask !== ask;
  return {
    data: answer.data,
    error: loading ? undefined : answer.error,
    loading,
  };
}
