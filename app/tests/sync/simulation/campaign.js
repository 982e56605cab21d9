import { startPhoneSession } from '../../../../server/accounts/phoneSessions.js';
import {
  addDemoAccounts,
  DEMO_SECRET_KEY,
  madeUpAccount,
} from '../../../../server/demo/accounts.js';
import { siteKeyOf } from '../../../../server/secretKey.js';
import { backUp } from '../../../../server/tests/support/backup.js';
import { openNodeDatabase } from '../../support/nodeDatabase.js';
import { testPhone } from '../../support/testPhone.js';
import { killable } from './faults.js';

const TEAM = [
  ['a', 'officer'],
  ['a', 'officer'],
  ['a', 'supervisor'],
  ['b', 'supervisor'],
];
export const PHONE_COUNT = TEAM.length;
const IDS_A_CAMPAIGN = 1000;

let campaigns = 0;

/** Two new sites and four phones on a running server, with a record of what people did. */
export async function startCampaign(server) {
  const { owner } = server.database;
  const number = ++campaigns;
  const siteIds = ['a', 'b'].map(site => `${site}${number}`);
  const users = TEAM.map(([site, role], n) =>
    madeUpAccount(`${n}@c${number}.example`, 'Made Up', site + number, role),
  );
  await owner
    .insertInto('sites')
    .values(siteIds.map(id => ({ id, name: id, province: id })))
    .execute();
  await addDemoAccounts(owner, users);

  // Sessions are started directly: hashing a password would take longer than a whole history.
  const sessions = [];
  const phones = [];
  for (const user of users) {
    const { token } = await startPhoneSession(owner, user, {}, new Date());
    const session = {
      token,
      user,
      site: { id: user.siteId },
      siteKey: siteKeyOf(DEMO_SECRET_KEY, user.siteId),
    };
    sessions.push(session);
    phones.push(
      await testPhone(server, null, {
        session,
        db: killable(openNodeDatabase()),
      }),
    );
  }

  let marks = 0;
  let spareIds = 100;
  const programId = n => String(100000 + number * IDS_A_CAMPAIGN + n);
  return {
    server,
    siteIds,
    sessions,
    phones,
    restore: await backUp(server, siteIds),
    programId,
    spareProgramId: () => programId(++spareIds),

    // Every edit writes a mark that no other has, so the end shows what became of it.
    newMark: () => `mark${++marks}`,
    /** Marks that were saved, each with the site and the ID of its record. */
    saved: new Map(),
    /** Marks that someone saw and then wrote over or chose against. */
    replaced: new Set(),
    /** Records that were made, each with its phone, its type and its parent's ID. */
    made: new Map(),
    /** Forms that were completed and not touched again. */
    completed: new Map(),
    /** Images that someone deleted or dropped. */
    deleted: new Set(),
  };
}
