import { Platform } from 'react-native';
import { readAddresses } from './addresses.js';

// Babel writes the two values in when the app is bundled.
export const { serverUrl, donationUrl } = readAddresses({
  server: process.env.CCA_SERVER_URL,
  donation: process.env.CCA_DONATION_URL,
  isRelease: !__DEV__,
});

export const deviceName =
  Platform.OS === 'android'
    ? `${Platform.constants.Manufacturer} ${Platform.constants.Model}`
    : `${Platform.isPad ? 'iPad' : 'iPhone'} (iOS ${Platform.Version})`;
