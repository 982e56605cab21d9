import { render, screen, waitFor } from '@testing-library/react-native';
import { pickPicture } from '../src/device/picker';
import { i18n } from '../src/i18n/index.js';
import Root from '../src/Root.jsx';
import { onEachSystem } from './device/onEachSystem.js';
import { smallJpeg } from './device/photos.js';
import { filesOnPhone, phone } from './support/fakePhone.js';

const SLOW = { timeout: 10000 };
const photos = () => filesOnPhone().filter(name => name.endsWith('.jpg'));

onEachSystem(() => {
  test('a photo that was never saved is gone after the next start', async () => {
    phone.nextPicture = await smallJpeg();
    await pickPicture('camera');
    expect(photos()).toHaveLength(1);

    render(<Root />);
    await screen.findByLabelText(i18n.t('auth.email'), {}, SLOW);
    await waitFor(() => expect(photos()).toEqual([]));
  });
});
