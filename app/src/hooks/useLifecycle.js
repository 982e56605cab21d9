import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { clearTemporaryPictures } from '../device/files';
import { watchForeground } from '../device/foreground';
import { watchNetwork } from '../device/network';
import { restoreLanguage } from '../i18n/savedLanguage.js';
import { onlineChanged } from '../store/onlineSlice.js';
import { sessionChanged } from '../store/sessionSlice.js';
import { useServices } from './usePhone.js';

const CLOCK_READING_MS = 5 * 60 * 1000;

/** Starts the session and tells it of the network, the clock and the foreground. Answers whether the user is away. */
export function useLifecycle() {
  const dispatch = useDispatch();
  const { session } = useServices();
  const [away, setAway] = useState(false);

  // An app that was killed before a photo was saved has left the original, with its GPS tags.
  useEffect(() => {
    clearTemporaryPictures().catch(() => {});
  }, []);

  useEffect(() => {
    const unsubscribe = session.subscribe(state =>
      dispatch(sessionChanged(state)),
    );
    const started = restoreLanguage().then(session.start);
    const readings = setInterval(session.noteTime, CLOCK_READING_MS);
    const stopNetwork = watchNetwork(online => {
      dispatch(onlineChanged(online));
      if (online) started.then(session.check);
    });
    const stopForeground = watchForeground({
      onLeave() {
        setAway(true);
        session.noteTime();
      },
      onReturn({ mustLock }) {
        if (mustLock) session.lock();
        setAway(false);
      },
    });
    return () => {
      unsubscribe();
      clearInterval(readings);
      stopNetwork();
      stopForeground();
    };
  }, [dispatch, session]);

  return away;
}
