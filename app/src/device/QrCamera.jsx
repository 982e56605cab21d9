import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';
import { askForCamera } from './cameraPermission.js';

// Android lists its cameras a moment after the app starts.
const WAIT_FOR_CAMERA_MS = 3000;

export default function QrCamera({ active, onCode, onUnavailable, style }) {
  const [allowed, setAllowed] = useState(false);
  const device = useCameraDevice('back');
  const giveUp = useEffectEvent(reason => onUnavailable(reason));

  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned(codes) {
      const text = codes.find(code => code.value)?.value;
      // Frames already taken still arrive after the camera is paused.
      if (active && text) {
        onCode(text);
      }
    },
  });

  useEffect(() => {
    let mounted = true;
    askForCamera().then(
      granted => mounted && (granted ? setAllowed(true) : giveUp('denied')),
      () => mounted && giveUp('failed'),
    );
    return () => {
      mounted = false;
    };
  }, []);

  useEffect(() => {
    if (allowed && !device) {
      const timer = setTimeout(() => giveUp('failed'), WAIT_FOR_CAMERA_MS);
      return () => clearTimeout(timer);
    }
  }, [allowed, device]);

  if (!allowed || !device) {
    return <View style={style} />;
  }
  return (
    <Camera
      device={device}
      isActive={active}
      codeScanner={codeScanner}
      onError={() => onUnavailable('failed')}
      style={style}
    />
  );
}
