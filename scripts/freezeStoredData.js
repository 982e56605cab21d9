import { execFileSync } from 'node:child_process';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  attachImage,
  completeBaseline,
  completeVisit,
  draftVisit,
  paperForm,
  register,
} from '../app/tests/support/fieldWork.js';
import { sessionPhone } from '../app/tests/support/sessionPhone.js';
import { loseReply, testPhone } from '../app/tests/support/testPhone.js';
import { openDatabase } from '../server/db/database.js';
import { seedDemo } from '../server/demo/seed.js';
import { newDatabase } from '../server/tests/support/cluster.js';
import { startTestServer } from '../server/tests/support/server.js';
import { findPostgresFolder } from './programs.js';
import { startScratchPostgres } from './scratchPostgres.js';

// Saves what this release stores, with made-up records, for every later release to open:
// node scripts/freezeStoredData.js VERSION

const [version] = process.argv.slice(2);
if (!/^\d+$/.test(version))
  throw new Error('Give the format version, a whole number.');
const folder = join('app/tests/database/stored', version);
await mkdir(folder);

const postgres = await startScratchPostgres();
process.on('exit', postgres.remove);
const databaseUrl = await newDatabase(postgres);
const server = await startTestServer({
  open: () => openDatabase({ connectionString: databaseUrl }),
});
await seedDemo(server.database, server.files);

const device = await sessionPhone(server);
await device.signIn('supervisor');
const saved = JSON.parse(device.secrets.get('session'));
const phone = await testPhone(server, null, { session: saved, db: device.db });
const colleague = await testPhone(server, 'officer');
await Promise.all([phone.sync.download(), colleague.sync.download()]);

// One of each state: uploaded, rejected copy, conflict, sent but unanswered, reopened, pending.
const uploaded = await register(phone, {
  ...paperForm('70001'),
  phone: '0812345678',
});
await attachImage(phone, await completeVisit(phone, uploaded), 'ตับ');
const disputed = await Promise.all(
  ['00001', '00002'].map(phone.participants.idOf),
);
for (const id of disputed) {
  await phone.participants.update(id, { village: 'บ้านเรา' });
  await colleague.participants.update(id, { village: 'บ้านเขา' });
}
await colleague.sync.upload();
await phone.sync.upload();
await phone.problems.settle(disputed[1], 'keep_server');

const unanswered = await register(phone, paperForm('70002'));
await completeBaseline(phone, unanswered);
phone.fault = loseReply;
await phone.sync.upload();
await phone.participants.update(unanswered.id, { lastName: 'แก้ทีหลัง' });
const { baseline } = await phone.participants.detail(
  await phone.participants.idOf('00003'),
);
await phone.forms.reopen('baselineForm', baseline.id, 'ถามใหม่');
await attachImage(
  phone,
  await draftVisit(phone, unanswered, { kidney: 'cyst' }),
  'ไต',
);

const dump = execFileSync(
  join(findPostgresFolder(), 'pg_dump'),
  ['--inserts', '--no-owner', databaseUrl],
  { encoding: 'utf8' },
);
// Lines that start with a backslash are for psql alone.
await writeFile(
  join(folder, 'server.sql'),
  dump.replace(/^(\\|--).*\n/gm, '').replace(/\n{2,}/g, '\n'),
);
await cp(server.filesFolder, join(folder, 'server-files'), { recursive: true });
await phone.db.query('VACUUM INTO ?', [join(folder, 'phone.sqlite')]);
const rest = {
  frozenAt: new Date().toISOString(),
  keychain: Object.fromEntries(device.secrets),
  images: Object.fromEntries(
    [...phone.files.stored].map(([id, bytes]) => [
      id,
      bytes.toString('base64'),
    ]),
  ),
};
await writeFile(
  join(folder, 'phone.json'),
  `${JSON.stringify(rest, null, 2)}\n`,
);

await server.close();
