import { useCallback, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { tw } from '../theme/index.js';
import { Dialog } from './Dialog.jsx';
import { Feedback } from './feedback.js';
import { Toast } from './Toast.jsx';

function Question({ title, text, action, cancel, danger, icon, onAnswer }) {
  return (
    <Dialog
      icon={icon ?? (danger ? 'alert' : 'help')}
      tone={danger ? 'danger' : 'info'}
      title={title}
      text={text}
      actions={[
        {
          kind: danger ? 'danger' : 'primary',
          label: action,
          onPress: () => onAnswer(true),
        },
      ]}
      cancel={cancel}
      onDismiss={() => onAnswer(false)}
    />
  );
}

/** Holds its children's dialogs, sheets and toasts, so that what covers it covers them too. */
export function FeedbackHost({ children }) {
  const [news, setNews] = useState(null);
  const [question, setQuestion] = useState(null);
  const newsCount = useRef(0);
  const answer = useRef(null);

  const feedback = useMemo(
    () => ({
      toast: (text, tone = 'success') =>
        setNews({ text, tone, id: ++newsCount.current }),
      confirm: asked =>
        new Promise(resolve => {
          answer.current?.(false);
          answer.current = resolve;
          setQuestion(asked);
        }),
    }),
    [],
  );
  const clearNews = useCallback(() => setNews(null), []);

  // "Saved" must not stand over the next form. Answering false leaves the touch to its target.
  function clearGoodNews() {
    if (news?.tone === 'success') clearNews();
    return false;
  }

  function settle(agreed) {
    setQuestion(null);
    answer.current(agreed);
  }

  return (
    <Feedback.Provider value={feedback}>
      <View style={tw`flex-1`} onStartShouldSetResponderCapture={clearGoodNews}>
        <Portal.Host>
          {children}
          {question && <Question {...question} onAnswer={settle} />}
        </Portal.Host>
      </View>
      {news && (
        <Toast
          key={news.id}
          text={news.text}
          tone={news.tone}
          onDone={clearNews}
        />
      )}
    </Feedback.Provider>
  );
}
