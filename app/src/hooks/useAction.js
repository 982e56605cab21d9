import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { failureKey, useToast } from '../components/feedback.js';

/** Answers [run, running]. `run` does nothing while an earlier call is under way, and toasts a failure. */
export function useAction(action) {
  const { t } = useTranslation();
  const toast = useToast();
  const [running, setRunning] = useState(false);
  // State would be a render too late for a second tap.
  const underWay = useRef(false);

  async function run(...args) {
    if (underWay.current) return;
    underWay.current = true;
    try {
      const result = action(...args);
      if (result?.then) {
        setRunning(true);
        await result;
      }
    } catch (error) {
      toast(t(failureKey(error)), 'danger');
    } finally {
      underWay.current = false;
      setRunning(false);
    }
  }

  return [run, running];
}
