import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useLeaveGuard } from '../forms/useLeaveGuard.js';

/** Asks before unsaved work is left. Answers a function that leaves without asking. */
export function useLeaveQuestion(isUnsaved) {
  const navigation = useNavigation();
  const isDone = useRef(false);
  useLeaveGuard(isUnsaved, () => isDone.current);
  return () => {
    isDone.current = true;
    navigation.goBack();
  };
}
