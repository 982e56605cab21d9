import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { i18n } from '../src/i18n/index.js';
import Root from '../src/Root.jsx';
import { setAppState } from './support/fakePhone.js';

jest.mock('../src/api/client.js', () => require('./support/signInStandIn.js'));

const SLOW = { timeout: 20000 };
const field = key => screen.findByLabelText(i18n.t(key), {}, SLOW);
const back = () =>
  screen.findByRole('button', { name: i18n.t('common.back') }, SLOW);

async function type(key, text) {
  const input = await field(key);
  await act(async () => fireEvent.changeText(input, text));
}

async function signIn(email) {
  render(<Root />);
  await type('auth.email', email);
  await type('auth.password', 'a password');
  fireEvent.press(screen.getByRole('button', { name: i18n.t('auth.signIn') }));
}

test.each([
  [' Pending@site.example ', 'auth.pending'],
  ['wrong@site.example', 'auth.wrongPassword'],
  ['slow@site.example', 'auth.unreachable'],
])('%s stays on Sign-in and is told why', async (email, key) => {
  await signIn(email);
  expect(await screen.findByText(i18n.t(key))).toBeOnTheScreen();
  expect(await field('auth.email')).toBeOnTheScreen();
});

test('a return from the background hides the screens until the PIN is right', async () => {
  await signIn('officer@site.example');
  await type('auth.choosePin', '246810');
  await type('auth.repeatPin', '246810');
  await back();
  await act(async () => setAppState('background', 'active'));
  expect(
    screen.queryByRole('button', { name: i18n.t('common.back') }),
  ).toBeNull();
  await type('auth.enterPin', '000000');
  await screen.findByText(i18n.t('auth.triesLeft', { count: 4 }));
  await type('auth.enterPin', '๒๔๖๘๑๐');
  expect(await back()).toBeOnTheScreen();
});
