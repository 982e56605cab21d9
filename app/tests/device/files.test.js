import { writeFileSync } from 'node:fs';
import * as disk from '@dr.pogodin/react-native-fs';
import {
  clearTemporaryPictures,
  deleteImageFile,
  fetchImageFile,
  imageBytes,
  imageFileUri,
  imageUploadPart,
  listImageFiles,
  storeImageFile,
  wipeFiles,
} from '../../src/device/files';
import { filesOnPhone, phone, updateApp } from '../support/fakePhone.js';
import { onEachSystem } from './onEachSystem.js';
import { bytesAt, capture, smallJpeg } from './photos.js';

const fetchImage = id =>
  fetchImageFile(id, `https://server.example/images/${id}`, {
    Authorization: 'Bearer token',
  });

onEachSystem(() => {
  test('images still show and upload after an update moves the folder and empties the cache', async () => {
    const bytes = bytesAt(await capture('a'));
    updateApp();
    expect(bytesAt(await imageFileUri('a'))).toEqual(bytes);
    const part = await imageUploadPart('a');
    expect(part).toMatchObject({ name: 'a.jpg', type: 'image/jpeg' });
    expect(bytesAt(part.uri)).toEqual(bytes);
  });

  test('a wipe leaves no picture in any folder', async () => {
    await capture('a');
    expect(filesOnPhone()).toHaveLength(4);
    await wipeFiles();
    expect(filesOnPhone()).toEqual([]);
  });

  test('clearing leftovers keeps stored images and what is not ours', async () => {
    await capture('a');
    writeFileSync(
      `${disk.DocumentDirectoryPath}/images/99999.part`,
      'from a killed app',
    );
    writeFileSync(`${disk.CachesDirectoryPath}/other.db`, '');
    await clearTemporaryPictures();
    expect(filesOnPhone().sort()).toEqual([
      'cache/other.db',
      'files/images/a.jpg',
    ]);
  });
});

test('images are listed, measured and deleted by ID, and stay out of backups', async () => {
  expect([await listImageFiles(), await imageBytes()]).toEqual([[], 0]);
  const uri = await capture('a');
  await storeImageFile('a', uri);
  await storeImageFile('b', uri);
  await deleteImageFile('b');
  await deleteImageFile('b');
  expect(await listImageFiles()).toEqual(['a']);
  expect(await imageBytes()).toBe(bytesAt(uri).length);
  expect(await imageFileUri('b')).toBeNull();
  await expect(imageUploadPart('b')).rejects.toThrow('no file');
  expect(disk.excludedFromBackup).toContain(
    `${disk.DocumentDirectoryPath}/images`,
  );
});

test('an ID cannot name a file outside the image folder', async () => {
  await capture('../a');
  await clearTemporaryPictures();
  expect(filesOnPhone()).toEqual(['files/images/..%2Fa.jpg']);
});

test('a full disk stores nothing', async () => {
  const uri = await capture('a');
  const before = filesOnPhone();
  phone.freeBytes = 100;
  await expect(storeImageFile('b', uri)).rejects.toMatchObject({
    code: 'storage_full',
  });
  expect(filesOnPhone()).toEqual(before);
});

test('a fetched image is asked for with the token, and kept', async () => {
  const body = await smallJpeg();
  phone.answerDownload = (_, headers) => ({
    status: headers.Authorization === 'Bearer token' ? 200 : 401,
    body,
  });
  await fetchImage('a');
  expect(bytesAt(await imageFileUri('a'))).toEqual(body);
});

test.each([
  ['a 401', { status: 401 }, { status: 401 }],
  [
    'a Wi-Fi sign-in page',
    { status: 200, body: '<html></html>' },
    { code: 'not_a_picture' },
  ],
  ['an empty reply', { status: 200, body: '' }, { code: 'not_a_picture' }],
  [
    'a broken connection',
    { cutOff: true },
    { message: 'The download was cut off' },
  ],
])('%s is refused and leaves no file', async (_, reply, error) => {
  phone.answerDownload = () => reply;
  await expect(fetchImage('a')).rejects.toMatchObject(error);
  expect(filesOnPhone()).toEqual([]);
});

test('a fetch that a wipe overtakes leaves no file', async () => {
  const body = await smallJpeg();
  phone.answerDownload = async () => {
    await wipeFiles();
    await disk.mkdir(`${disk.DocumentDirectoryPath}/images`);
    return { status: 200, body };
  };
  await expect(fetchImage('a')).rejects.toThrow('wiped');
  expect(filesOnPhone()).toEqual([]);
});
