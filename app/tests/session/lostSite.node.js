import assert from 'node:assert/strict';
import { test } from 'node:test';
import axios from 'axios';
import { DEMO_ACCOUNTS } from '../../../server/demo/accounts.js';
import {
  applicationOf,
  deciderFor,
  signedInVisitor,
  visitorOf,
} from '../../../server/tests/support/portal.js';
import { startTestServer } from '../../../server/tests/support/server.js';
import { completeVisit, paperForm, register } from '../support/fieldWork.js';
import { sessionPhone } from '../support/sessionPhone.js';

const SITE = { name: 'โรงพยาบาลสมมติใหม่', province: 'เลย' };
const NURSE = { email: 'nurse@new.example' };
const DOCTOR = { email: 'doctor@new.example' };

/** A program whose last backup was made at its start, so a restore is a new test server. */
async function newProgram(t) {
  let server;
  let admin;
  async function restore() {
    await server?.close();
    server = await startTestServer();
    admin = await signedInVisitor(server, DEMO_ACCOUNTS.admin);
  }
  await restore();
  t.after(() => server.close());
  const decide = (...decision) => deciderFor(server, admin)(...decision);

  return {
    restore,
    decide,
    records: async () => (await server.rows('records')).map(row => row.data),
    async saveSite(fields, id = 'new') {
      const reply = await admin.post(`/portal/sites/${id}`, fields);
      return /sites\/([\w-]+)/.exec(reply.headers.location)[1];
    },
    async enrol({ email }, siteId) {
      const form = applicationOf(email, { siteId });
      await visitorOf(server).upload('/portal/apply', form);
      await decide({ email }, 'approve', { siteId, role: 'officer' });
    },
    async phoneOf(who) {
      const phone = await sessionPhone(server);
      phone.adapter = config =>
        axios.getAdapter('http')({ ...config, baseURL: server.url });
      await phone.restart();
      await phone.signIn(who);
      return phone;
    },
  };
}

async function screenOnePerson(device, answers) {
  const phone = { ...device.session.phone, session: device.state() };
  const person = await register(phone, { ...paperForm(), phone: '0812345678' });
  await completeVisit(phone, person, answers);
  await phone.sync.upload();
  assert.equal(await device.unsent(), 0);
}

/** Without the fields that the server sets anew. */
const contentOf = records =>
  records
    .map(record => ({ ...record, commit: null, updatedAt: null }))
    .sort((a, b) => a.id.localeCompare(b.id));

async function assertAllGoesBack(program, phone, lost) {
  await phone.session.phone.sync.upload();
  await phone.session.phone.sync.download();
  assert.equal(lost.length, 2);
  assert.deepEqual(contentOf(await program.records()), contentOf(lost));
  assert.equal(await phone.unsent(), 0);
}

test('a site and its staff that are added again after a restore get their records back', async t => {
  const program = await newProgram(t);
  const siteId = await program.saveSite(SITE);
  await program.enrol(NURSE, siteId);
  await program.enrol(DOCTOR, siteId);
  const doctor = (await program.phoneOf(DOCTOR)).state().user;
  const phone = await program.phoneOf(NURSE);
  await phone.session.phone.sync.download();
  await screenOnePerson(phone, { examinerId: doctor.id });
  const lost = await program.records();

  await program.restore();
  const addedAgain = await program.saveSite(SITE);
  await program.enrol(NURSE, addedAgain);
  await phone.signIn(NURSE);

  // The visit waits for its examiner, and needs no correction once they are approved.
  await phone.session.phone.sync.download();
  const problems = await phone.session.phone.problems.list();
  assert.deepEqual(
    problems.map(problem => problem.fields),
    [{ examinerId: 'not_staff' }],
  );
  await program.enrol(DOCTOR, addedAgain);
  await assertAllGoesBack(program, phone, lost);
});

test('a phone of a lost site lets nobody in until the site has its ID back', async t => {
  const program = await newProgram(t);
  const siteId = await program.saveSite({ ...SITE, name: 'ชื่อเดิม' });
  await program.saveSite({ ...SITE, revision: 1 }, siteId);
  await program.enrol(NURSE, siteId);
  const phone = await program.phoneOf(NURSE);
  await screenOnePerson(phone);
  const lost = await program.records();

  await program.restore();
  for (const who of [NURSE, 'officer']) {
    await assert.rejects(phone.signIn(who), { code: 'site_lost', siteId });
  }

  await program.enrol(
    NURSE,
    await program.saveSite({ ...SITE, formerId: ` ${siteId.toUpperCase()}` }),
  );
  await phone.signIn(NURSE);
  await assertAllGoesBack(program, phone, lost);
});

test('a move that a restore undid does not wipe what the server lost', async t => {
  const program = await newProgram(t);
  const moveTo = siteId =>
    program.decide(DEMO_ACCOUNTS.officer, 'reassign', {
      siteId,
      role: 'officer',
    });
  await moveTo('site-b');
  const phone = await program.phoneOf('officer');
  await screenOnePerson(phone);
  const lost = await program.records();

  await program.restore();
  await assert.rejects(phone.signIn('officer'), { code: 'records_lost' });

  await moveTo('site-b');
  await phone.signIn('officer');
  await assertAllGoesBack(program, phone, lost);

  await moveTo('site-a');
  await phone.signIn('officer');
  assert.equal(await phone.session.phone.siteId(), 'site-a');
});
