// @dr.pogodin/react-native-fs on a real folder. Where Android and iOS differ, the stricter one is faked.
const fs = require('node:fs');
const { Platform } = require('react-native');
const { folder, state } = require('./state.js');

const excludedFromBackup = new Set();

function write(path, bytes) {
  fs.writeFileSync(path, Buffer.from(bytes).subarray(0, state.freeBytes));
  if (bytes.length > state.freeBytes) {
    throw new Error('write failed: ENOSPC (No space left on device)');
  }
}

function refuseExisting(path) {
  if (fs.existsSync(path)) {
    throw new Error('An item with the same name already exists');
  }
}

async function download({ fromUrl, toFile, headers, resumable }) {
  const { status, body, cutOff } = await state.answerDownload(fromUrl, headers);
  if (cutOff) {
    resumable?.({ jobId: 1 });
    return new Promise(() => {});
  }
  // Any status resolves, and only a 2xx writes the file.
  if (status >= 200 && status < 300) {
    write(toFile, body);
  }
  return { jobId: 1, statusCode: status };
}

module.exports = {
  get DocumentDirectoryPath() {
    return folder('files');
  },
  get CachesDirectoryPath() {
    return folder('cache');
  },
  get TemporaryDirectoryPath() {
    return Platform.OS === 'ios' ? `${folder('tmp')}/` : folder('cache');
  },
  get ExternalCachesDirectoryPath() {
    return Platform.OS === 'ios' ? undefined : folder('external cache');
  },
  exists: async path => fs.existsSync(path),
  stat: async path => ({ size: fs.statSync(path).size }),
  unlink: async path => fs.rmSync(path, { recursive: true }),
  getFSInfo: async () => ({ freeSpace: state.freeBytes, totalSpace: 64e9 }),
  downloadFile: options => ({ jobId: 1, promise: download(options) }),
  async mkdir(path, options = {}) {
    fs.mkdirSync(path, { recursive: true });
    if (options.NSURLIsExcludedFromBackupKey) {
      excludedFromBackup.add(path);
    }
  },
  async read(path, length, position, encoding) {
    const bytes = fs.readFileSync(path).subarray(position, position + length);
    if (bytes.length === 0) {
      throw new Error('Android fails on a read of no bytes');
    }
    return bytes.toString(encoding);
  },
  readDir: async path =>
    fs.readdirSync(path).map(name => ({
      name,
      path: `${path}/${name}`,
      size: fs.statSync(`${path}/${name}`).size,
    })),
  async copyFile(from, to) {
    refuseExisting(to);
    write(to, fs.readFileSync(from));
  },
  async moveFile(from, to) {
    refuseExisting(to);
    fs.renameSync(from, to);
  },

  // For the other fakes and the tests.
  excludedFromBackup,
  write,
};
