import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { i18n } from '../src/i18n/index.js';
import { ROUTES } from '../src/navigation/routes.js';
import Root from '../src/Root.jsx';
import { onEachSystem } from './device/onEachSystem.js';
import { smallJpeg } from './device/photos.js';
import { phone, setAppState, showQrCode } from './support/fakePhone.js';

// The server already has each uploaded participant's ID, with another village.
jest.mock('../src/api/client.js', () => {
  const { ApiError } = require('../src/api/ApiError.js');
  const answerTo = ({ changeId, entityType, data }) =>
    entityType === 'participant'
      ? {
          changeId,
          outcome: 'conflict',
          reason: 'duplicate_program_id',
          serverSnapshot: {
            ...data,
            id: 'twin',
            version: 1,
            commit: '1.a',
            village: 'บ้านเขา',
          },
        }
      : { changeId, outcome: 'refused', reason: 'missing_parent' };
  return {
    createApi: () => ({
      ...require('./support/signInStandIn.js').createApi(),
      upload: async records => ({
        results: records.map(answerTo),
        head: '1.a',
      }),
      uploadImage: () =>
        Promise.reject(new ApiError('server_error', { status: 500 })),
    }),
  };
});

const SLOW = { timeout: 30000 };
// The database answers between the test's steps, and Redux times its own development checks.
const ABOUT_TIMING = /not wrapped in act|InvariantMiddleware took/;
const PERSON = {
  nationalId: '1101700230708',
  firstName: 'บุญมี',
  lastName: 'ทดสอบ',
  birthDate: '05 03 2510',
  village: 'บ้านทดลอง',
  district: 'น้ำพอง',
  province: 'ขอนแก่น',
};

const visited = new Set();
for (const [name, route] of Object.entries(ROUTES)) {
  const Screen = route.screen;
  route.screen = props => {
    visited.add(name);
    return <Screen {...props} />;
  };
}

const t = i18n.t;
const last = async found => (await found).at(-1);
const see = text => last(screen.findAllByText(text, {}, SLOW));
const labelled = key => last(screen.findAllByLabelText(t(key), {}, SLOW));

/** Text outside a Text, which a browser shows and a phone does not. */
const strayText = node =>
  node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(child =>
        typeof child === 'string' ? [child] : strayText(child),
      );

async function press(found) {
  const element = await found;
  expect(strayText(screen.UNSAFE_root)).toEqual([]);
  await act(async () => fireEvent.press(element));
}
const tap = key => press(see(t(key)));
const back = () => press(labelled('common.back'));

async function type(key, text) {
  const input = await labelled(key);
  await act(async () => fireEvent.changeText(input, text));
}

async function signIn() {
  await type('auth.email', 'officer@site.example');
  await type('auth.password', 'a password');
  await tap('auth.signIn');
  await type('auth.choosePin', '246810');
  await type('auth.repeatPin', '246810');
  await tap('sync.goHome');
}

async function register() {
  await tap('home.scan');
  await screen.findByTestId('camera', {}, SLOW);
  await act(async () => showQrCode('90001'));
  await tap('scan.register');
  for (const [field, text] of Object.entries(PERSON)) {
    await type(`fields.label.${field}`, text);
  }
  await tap('fields.answer.sex.F');
  await tap('participants.consent');
  await tap('common.save');
}

async function examine() {
  await tap('participants.baseline');
  await tap('fields.answer.rawFishFreq.monthly');
  await tap('forms.saveDraft');

  await tap('participants.newVisit');
  await press(see('Made Up'));
  await tap('forms.allNormal');
  await tap('forms.attachImages');
  phone.nextPicture = await smallJpeg();
  await tap('images.camera');
  await tap('fields.answer.region.liver');
  await tap('common.save');
  await press(screen.findByTestId('image-pending', {}, SLOW));
  await see(t('images.delete'));
  await back();
  await back();
  await tap('forms.complete');
  await see(t('fields.status.complete'));
  await back();
}

async function openFromMenu(title) {
  await press(labelled('home.menu'));
  await tap(title);
}

async function settleConflict() {
  await openFromMenu('sync.title');
  await tap('sync.upload');
  await press(see(new RegExp(t('sync.cause.duplicate_program_id'))));
  await see('บ้านเขา');
  // A choice made sooner is taken for a double tap.
  await act(() => new Promise(resolve => setTimeout(resolve, 600)));
  await tap('sync.way.keep_server');
  await tap('sync.backToSync');
  await tap('sync.titleRejected');
  await press(see(/^90001/));
  await see(PERSON.village);
  for (let screens = 0; screens < 3; screens++) await back();
}

onEachSystem(() => {
  test('every screen opens on the phone’s own device files, with no stray text and no warning', async () => {
    visited.clear();
    const complaints = [];
    for (const level of ['error', 'warn']) {
      jest.spyOn(console, level).mockImplementation(message => {
        if (!ABOUT_TIMING.test(message)) complaints.push(message);
      });
    }
    render(<Root />);

    await signIn();
    await register();
    await examine();
    await settleConflict();
    await openFromMenu('donate.title');
    await back();
    await openFromMenu('settings.title');
    await tap('settings.changePin');
    await act(async () => setAppState('background', 'active'));
    await type('auth.enterPin', '246810');
    await see(t('settings.currentPin'));

    expect([...visited].sort()).toEqual(Object.keys(ROUTES).sort());
    expect(complaints).toEqual([]);
  }, 240000);
});
