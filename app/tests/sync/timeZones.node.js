import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../../server/tests/support/server.js';
import { paperForm, register } from '../support/fieldWork.js';
import { testPhone } from '../support/testPhone.js';

const server = await startTestServer();
after(server.close);

const ZONES = ['Asia/Bangkok', 'UTC', 'America/Los_Angeles'];

test('a birth date of 1970-01-01 is unchanged through phones and servers in any zone', async () => {
  for (const [typedIn, servedIn] of ZONES.flatMap(one =>
    ZONES.map(other => [one, other]),
  )) {
    const [writer, reader] = [
      await testPhone(server, 'officer'),
      await testPhone(server, 'officer2'),
    ];
    process.env.TZ = typedIn;
    const { id } = await register(writer, {
      ...paperForm(),
      birthDate: '1/1/2513',
    });
    process.env.TZ = servedIn;
    await writer.sync.upload();
    await reader.sync.download();
    assert.equal(
      (await reader.participants.detail(id)).birthDate,
      '1970-01-01',
    );
  }
});
