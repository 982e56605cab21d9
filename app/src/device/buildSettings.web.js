export { DEFAULT_DONATION_URL as donationUrl } from './addresses.js';

export const serverUrl = window.location.origin;

export const deviceName = 'Web browser';
