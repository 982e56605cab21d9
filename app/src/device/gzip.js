import { Platform } from 'react-native';

// On Android, React Native gzips a text body that is labelled so, off the JavaScript thread.
// On iOS it looks for the label in a spelling that XMLHttpRequest does not keep, so records go plain.
export const gzip = Platform.OS === 'android' ? text => text : null;
