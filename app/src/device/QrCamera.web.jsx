import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { watchForCodes } from './browser/watchForCodes.js';

const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

export default function QrCamera({ active, onCode, onUnavailable, style }) {
  const video = useRef(null);
  const found = useEffectEvent(text => onCode(text));
  const giveUp = useEffectEvent(reason => onUnavailable(reason));

  useEffect(() => {
    if (!active) {
      return;
    }
    const watching = new AbortController();
    watchForCodes(video.current, text => found(text), watching.signal).catch(
      error => {
        if (!watching.signal.aborted) {
          giveUp(error.name === 'NotAllowedError' ? 'denied' : 'failed');
        }
      },
    );
    return () => watching.abort();
  }, [active]);

  return (
    <View style={style}>
      <video ref={video} muted playsInline aria-hidden style={FILL} />
    </View>
  );
}
