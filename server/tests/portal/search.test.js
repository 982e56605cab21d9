import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DEMO_ACCOUNTS } from '../../demo/accounts.js';
import { searchPeople } from '../../portal/queries/people.js';
import { searchSites } from '../../portal/queries/sites.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.close);
const { asAccounts } = server.database;
const { officer, officerB } = DEMO_ACCOUNTS;

const idsFrom = find => async search =>
  (await asAccounts(tx => find(tx, { search }))).rows.map(row => row.id);
const people = idsFrom(searchPeople);
const sites = idsFrom(searchSites);
const change = (table, id, values) =>
  asAccounts(tx =>
    tx.updateTable(table).set(values).where('id', '=', id).execute(),
  );

test('words of any length are found inside a name or an address, in any order', async () => {
  for (const search of ['รุณ', 'ณี', 'ณ', 'ณ B', 'SITE-B ณ', 'b.example อรุณี']) {
    assert.deepEqual(await people(search), [officerB.id], search);
  }
  assert.deepEqual(await people('อรุณี site-a'), []);
});

test('a search follows a renamed site, a move and a new name', async () => {
  await change('sites', 'site-b', { name: 'โรงพยาบาลริมโขง' });
  assert.deepEqual(await sites('ริมโขง'), ['site-b']);
  assert.deepEqual(await people('ริมโขง'), [officerB.id]);

  await change('users', officerB.id, { siteId: 'site-a' });
  await change('users', officer.id, { siteId: 'site-b' });
  assert.deepEqual(await people('ริมโขง'), [officer.id]);

  await change('users', officer.id, { displayName: 'จันทร์เพ็ญ สมมติ' });
  assert.deepEqual(await people('เพ็ญ ริมโขง'), [officer.id]);
  assert.deepEqual(await people('มาลี'), []);
});
