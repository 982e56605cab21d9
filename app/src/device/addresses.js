export const DEFAULT_DONATION_URL = 'https://cca.in.th';

const RELEASE_ADDRESS = /^https:\/\/[^\s/?#@]+([/?#]\S*)?$/;
const DEBUG_ADDRESS = /^https?:\/\/\S+$/;

function checked(setting, value, isRelease) {
  const address = value?.trim() ?? '';
  if (!(isRelease ? RELEASE_ADDRESS : DEBUG_ADDRESS).test(address)) {
    throw new Error(
      `${setting} must be an address that starts with https://, but it is "${address}". See docs/building-the-app.md.`,
    );
  }
  return address;
}

/** Metro calls this when it bundles, and the app again when it starts. */
export function readAddresses({ server, donation, isRelease }) {
  return {
    serverUrl: checked('CCA_SERVER_URL', server, isRelease).replace(/\/+$/, ''),
    donationUrl: checked(
      'CCA_DONATION_URL',
      donation || DEFAULT_DONATION_URL,
      isRelease,
    ),
  };
}
