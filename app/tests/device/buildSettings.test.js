function startApp({ server, donation = '', isRelease = true }) {
  const before = { ...process.env };
  Object.assign(process.env, {
    CCA_SERVER_URL: server,
    CCA_DONATION_URL: donation,
  });
  global.__DEV__ = !isRelease;
  let settings;
  try {
    jest.isolateModules(() => {
      jest.doMock('react-native', () => ({ Platform: mockAndroid }));
      settings = require('../../src/device/buildSettings');
    });
    return settings;
  } finally {
    global.__DEV__ = true;
    process.env = before;
  }
}

const mockAndroid = {
  OS: 'android',
  constants: { Manufacturer: 'samsung', Model: 'SM-A155F' },
};

test("takes the address as people paste it, and defaults to the foundation's site", () => {
  expect(startApp({ server: ' https://cca.example:8443/ ' })).toMatchObject({
    serverUrl: 'https://cca.example:8443',
    donationUrl: 'https://cca.in.th',
    deviceName: 'samsung SM-A155F',
  });
});

test.each(['', 'cca.example', 'http://cca.example', 'https://'])(
  'a release refuses the server address "%s"',
  server => {
    expect(() => startApp({ server })).toThrow('CCA_SERVER_URL');
  },
);

test('a release refuses a plain HTTP donation page', () => {
  expect(() =>
    startApp({
      server: 'https://cca.example',
      donation: 'http://give.example',
    }),
  ).toThrow('CCA_DONATION_URL');
});

test('a debug build may use the demo over HTTP', () => {
  expect(
    startApp({ server: 'http://localhost:3000', isRelease: false }).serverUrl,
  ).toBe('http://localhost:3000');
});
