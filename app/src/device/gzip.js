import { Platform } from 'react-native';

// On Android, React Native gzips a text body that is labelled so, and takes that label off any other body.
export const systemGzips = Platform.OS === 'android';
