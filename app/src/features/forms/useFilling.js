import { useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { hasProblems } from '../../../../protocol/problems.js';
import { ruleProblems } from '../../../../protocol/recordRules.js';
import { watchForeground } from '../../device/foreground';
import {
  chooseAnswers,
  recordIn,
  saveAnswers,
  typeAnswer,
} from './formThunks.js';
import { unreadableTexts } from './typedAnswers.js';
import { useFieldScroll } from './useFieldScroll.js';

const TYPING_PAUSE_MS = 400;

/** What the questions of an open form show and do. Answers are saved as they are given. */
export function useFilling(key, form) {
  const dispatch = useDispatch();
  const { scrollRef, anchor, scrollToFirst } = useFieldScroll(form.problems);
  const [typingIn, setTypingIn] = useState(null);
  const [isChecked, setChecked] = useState(false);

  useEffect(() => {
    const pause = setTimeout(() => dispatch(saveAnswers(key)), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [dispatch, key, form.texts]);

  useEffect(() => {
    const save = () => dispatch(saveAnswers(key));
    return watchForeground({ onLeave: save, onReturn: save });
  }, [dispatch, key]);

  // These stay the same, so that an answer draws only the questions that it changes.
  const actions = useMemo(
    () => ({
      anchor,
      choose: answers => dispatch(chooseAnswers(key, answers)),
      type(field, text) {
        setTypingIn(field);
        dispatch(typeAnswer(key, field, text));
      },
      endTyping() {
        setTypingIn(null);
        dispatch(saveAnswers(key));
      },
    }),
    [anchor, dispatch, key],
  );

  const record = recordIn(form);
  const unreadable = unreadableTexts(form);
  const obstacles = {
    ...ruleProblems(form.type, { ...record, status: 'complete' }, Date.now()),
    ...unreadable,
  };

  function problemAt(field) {
    if (isChecked && record.canFillIn && obstacles[field]) {
      return obstacles[field];
    }
    // Half a date is no mistake while it is being typed.
    return (field !== typingIn && unreadable[field]) || form.problems[field];
  }

  return {
    record,
    texts: form.texts,
    readOnly: !record.canFillIn,
    scrollRef,
    problemAt,
    actions,
    /** Whether the form can be completed. If not, it shows why. */
    check() {
      if (!hasProblems(obstacles)) return true;
      setChecked(true);
      scrollToFirst(obstacles);
      return false;
    },
  };
}
