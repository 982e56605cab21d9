import assert from 'node:assert/strict';
import { test } from 'node:test';
import axios from 'axios';
import { createApi } from '../../src/api/client.js';

const EMPTY_PAGE = {
  cursor: '',
  participants: [],
  baselineForms: [],
  visits: [],
  images: [],
};

/** A request whose reply the test delivers, on a clock that the test moves. */
async function openRequest(t, call) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const line = {};
  await new Promise(opened => {
    const adapter = config =>
      new Promise((resolve, reject) => {
        config.signal.addEventListener('abort', () =>
          reject(new axios.CanceledError()),
        );
        Object.assign(line, {
          config,
          answer: data => resolve({ status: 200, data, headers: {}, config }),
        });
        opened();
      });
    line.reply = call(
      createApi({
        baseUrl: 'https://server.example',
        getToken: () => 'token',
        adapter,
      }),
    );
  });
  return line;
}

test('a page that is still arriving is not cut off at 10 s', async t => {
  const line = await openRequest(t, api => api.download({}));
  for (let seconds = 0; seconds < 120; seconds += 8) {
    t.mock.timers.tick(8000);
    line.config.onDownloadProgress();
  }
  line.answer(EMPTY_PAGE);
  assert.deepEqual([line.config.timeout, await line.reply], [0, EMPTY_PAGE]);
});

test('a page that stands still for 10 s times out', async t => {
  const line = await openRequest(t, api => api.download({}));
  line.config.onDownloadProgress();
  t.mock.timers.tick(10_000);
  await assert.rejects(line.reply, { code: 'timeout', wasHeard: true });
});

test('a large upload gets the time that it needs to leave the phone', async t => {
  const line = await openRequest(t, api =>
    api.upload([{ changeId: 'a', data: 'x'.repeat(400_000) }]),
  );
  t.mock.timers.tick(30_000);
  assert.equal(line.config.signal.aborted, false);
  t.mock.timers.tick(30_000);
  await assert.rejects(line.reply, { code: 'timeout' });
});
