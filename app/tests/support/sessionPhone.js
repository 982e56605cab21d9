import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../../server/demo/accounts.js';
import { createApi } from '../../src/api/client.js';
import { openPhone } from '../../src/phone.js';
import { createSession } from '../../src/session/session.js';
import { openNodeDatabase } from './nodeDatabase.js';
import { memoryFiles } from './testPhone.js';

export const PIN = '246810';

/** The real session on SQLite and a real server, with a keychain and files in memory. */
export async function sessionPhone({ url }) {
  const secrets = new Map();
  const self = { secrets, files: memoryFiles(), db: null, clockAheadMs: 0 };
  self.keychain = {
    readSecret: async name => secrets.get(name) ?? null,
    writeSecret: async (name, text) => secrets.set(name, text),
    deleteSecret: async name => secrets.delete(name),
  };

  async function openDatabase() {
    self.db ??= {
      ...openNodeDatabase(),
      destroy: async () => (self.db = null),
    };
    return self.db;
  }

  self.restart = () => {
    self.session = createSession({
      ...self,
      openDatabase,
      openPhone,
      now: () => Date.now() + self.clockAheadMs,
      connect: access =>
        createApi({ baseUrl: url, ...access, adapter: self.adapter }),
    });
    return self.session.start();
  };
  self.state = () => self.session.state();
  self.givePassword = who =>
    self.session.signIn({
      email: (DEMO_ACCOUNTS[who] ?? who).email,
      password: DEMO_PASSWORD,
    });
  self.signIn = async who => {
    await self.givePassword(who);
    await self.session.choosePin(PIN);
    await self.session.check();
  };
  self.unsent = () => self.session.phone.unsentCount();

  await self.restart();
  return self;
}
