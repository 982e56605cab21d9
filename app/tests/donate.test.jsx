import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FeedbackHost } from '../src/components/index.js';
import { donationUrl } from '../src/device/buildSettings';
import DonateScreen from '../src/features/donate/DonateScreen.jsx';
import { i18n } from '../src/i18n/index.js';
import { setOnline } from './support/fakePhone.js';

async function donate() {
  const openURL = jest
    .spyOn(Linking, 'openURL')
    .mockReset()
    .mockResolvedValue();
  render(
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider>
        <FeedbackHost>
          <DonateScreen />
        </FeedbackHost>
      </SafeAreaProvider>
    </I18nextProvider>,
  );
  const button = await screen.findByLabelText(i18n.t('donate.open'));
  await act(async () => fireEvent.press(button));
  return {
    opened: openURL.mock.calls.flat(),
    saysOffline: !!screen.queryByText(i18n.t('donate.offline')),
  };
}

test('the foundation’s page opens while only our server is down', async () => {
  setOnline(false, { connected: true });
  expect(await donate()).toEqual({ opened: [donationUrl], saysOffline: false });
});

test('with no network, nothing opens and the screen says why', async () => {
  setOnline(false);
  expect(await donate()).toEqual({ opened: [], saysOffline: true });
});
