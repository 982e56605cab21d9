import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import { passThroughDialog } from './appState.js';
import { state } from './state.js';

const BACK_CAMERA = { id: '0', position: 'back' };
const mounted = new Set();

export function Camera(props) {
  useEffect(() => {
    mounted.add(props);
    return () => mounted.delete(props);
  }, [props]);
  return <View testID="camera" style={props.style} />;
}

// Android cannot tell "never asked" from "refused".
Camera.getCameraPermissionStatus = () =>
  Platform.OS === 'android' && state.cameraPermission !== 'granted'
    ? 'denied'
    : state.cameraPermission;

Camera.requestCameraPermission = async () => {
  await null;
  if (state.cameraPermission === 'not-determined') {
    passThroughDialog();
    state.cameraPermission = state.allowsCamera ? 'granted' : 'denied';
  }
  return state.cameraPermission;
};

export const useCameraDevice = position =>
  state.hasCamera && position === 'back' ? BACK_CAMERA : undefined;

export const useCodeScanner = scanner => scanner;

export function showQrCode(value) {
  [...mounted]
    .filter(({ codeScanner }) => codeScanner.codeTypes.includes('qr'))
    .forEach(({ codeScanner }) =>
      codeScanner.onCodeScanned([{ type: 'qr', value }], {
        width: 1280,
        height: 720,
      }),
    );
}

export const breakCamera = code =>
  [...mounted].forEach(({ onError }) => onError({ code }));
