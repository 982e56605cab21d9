import { DAY_MS } from '../../../protocol/dates.js';
import { normalAnswersFor } from '../../../protocol/visitAnswers.js';
import { openDatabase } from '../../src/device/database';
import * as files from '../../src/device/files';
import { openPhone } from '../../src/phone';

// On the phone's own database file, SQLite 3.39 and the globals that Hermes has.

const SESSION = {
  user: {
    id: 'nurse',
    role: 'officer',
    siteId: 'site',
    approvalStatus: 'approved',
  },
  site: { id: 'site' },
  siteKey: 'ab'.repeat(32),
};
const PAPER = {
  programId: '๐๐๐๑๒',
  nationalId: '1-2345-67890-12-1',
  firstName: ' น\u0e33\u0e49ฝน ',
  lastName: 'Sommut',
  sex: 'F',
  birthDate: '29/02/2503',
  phone: '+66 81 234 5678',
  village: 'บ้านสมมติ',
  district: 'อำเภอสมมติ',
  province: 'ขอนแก่น',
  consentGiven: true,
};

let db, phone, time;
beforeEach(async () => {
  time = Date.parse('2027-01-06T03:00:00Z');
  db = await openDatabase();
  phone = await openPhone({ db, files, api: {}, now: () => time++ });
  await phone.useSession(SESSION);
});

const ANYWAY = { confirmed: ['check_digit', 'national_id_known'] };
const register = (typed, options) =>
  phone.participants.register(phone.newId(), { ...PAPER, ...typed }, options);
const idsOf = rows => rows.map(row => row.programId);

test('typed text is stored clean, and neither number is stored in the clear', async () => {
  expect(await register()).toMatchObject({
    programId: '00012',
    firstName: 'น้ำฝน',
    birthDate: '1960-02-29',
    phone: '0812345678',
    syncState: 'pending',
  });
  const stored = JSON.stringify(
    await db.query('SELECT * FROM participants, outbox'),
  );
  expect(stored).not.toMatch(/1234567890121|812345678/);
});

test('three taps on Save make one record', async () => {
  const id = phone.newId();
  await Promise.all(
    [1, 2, 3].map(() => phone.participants.register(id, PAPER)),
  );
  expect(await phone.unsentCount()).toBe(1);
});

test('every fault of a registration is named at once, and nothing is saved', async () => {
  await expect(
    register({
      programId: '12',
      birthDate: '2560',
      phone: '1',
      village: ' ',
      consentGiven: false,
    }),
  ).rejects.toMatchObject({
    problems: {
      programId: 'program_id_digits',
      birthDate: 'under_age',
      phone: 'phone_digits',
      village: 'required',
      consentGiven: 'consent_needed',
    },
  });
  expect(await phone.unsentCount()).toBe(0);
});

test('a used ID is refused; a wrong check digit or a known national ID asks first', async () => {
  const { id } = await register();
  await expect(register({ programId: '0000012' })).rejects.toMatchObject({
    problems: { programId: 'program_id_in_use' },
  });
  await expect(register({ programId: '00013' })).rejects.toMatchObject({
    code: 'national_id_known',
    participant: { id },
  });
  const misread = { programId: '00013', nationalId: '1234567890122' };
  await expect(register(misread)).rejects.toMatchObject({
    code: 'check_digit',
  });
  await register(misread, { confirmed: ['check_digit'] });
  expect(await phone.unsentCount()).toBe(2);
});

test('search finds by ID, card digits and parts of the name, and takes text as text', async () => {
  await register();
  await register(
    { programId: '00121', nationalId: '9999999999999', firstName: 'สมชาย' },
    ANYWAY,
  );
  const found = async typed => idsOf(await phone.participants.search(typed));
  expect(await found('๑๒')).toEqual(['00012']);
  expect(await found('0121')).toEqual(['00121', '00012']);
  expect(await found('1 2345 67890 12 1')).toEqual(['00012']);
  expect(await found('SOMM น\u0e4d\u0e49\u0e32')).toEqual(['00012']);
  for (const typed of ['%', '_', "' OR 1=1 --", ' ']) {
    expect(await found(typed)).toEqual([]);
  }
});

test('opening a form creates nothing, and the examiner is remembered for the day', async () => {
  const { id } = await register();
  const visit = phone.forms.blank('visit', id);
  await phone.forms.save('visit', visit, { otherFindings: ' ' });
  expect(await phone.unsentCount()).toBe(1);

  await phone.forms.save('visit', visit, { examinerId: 'nurse' });
  expect(phone.forms.blank('visit', id)).toMatchObject({
    examDate: '2027-01-06',
    examinerId: 'nurse',
    liverEcho: null,
  });
  time += DAY_MS;
  expect(phone.forms.blank('visit', id).examinerId).toBeNull();
});

test("the worklist holds today's people and open forms; suspected cases have their own list", async () => {
  const examine = (person, answers) =>
    phone.forms.save('visit', phone.forms.blank('visit', person.id), {
      ...normalAnswersFor({}),
      examinerId: 'nurse',
      ...answers,
    });
  const [open, suspected, discarded] = await Promise.all(
    ['10001', '10002', '10003'].map(programId =>
      register({ programId }, ANYWAY),
    ),
  );
  await examine(open);
  await phone.forms.complete(
    'visit',
    await examine(suspected, { conclusion: 'suspected_cca' }),
  );
  await phone.forms.discardVisit(
    (await examine(discarded, { conclusion: 'suspected_cca' })).id,
  );
  time += DAY_MS;
  await register({ programId: '10004', village: 'บ้านล่าสุด' }, ANYWAY);

  const { rows } = await phone.participants.worklist();
  expect(rows.map(row => [row.programId, row.nextStep])).toEqual([
    ['10004', 'baseline'],
    ['10001', 'finish_visit'],
  ]);
  expect(idsOf((await phone.participants.suspected()).rows)).toEqual(['10002']);
  expect(
    (await phone.participants.places()).map(place => place.village),
  ).toEqual(['บ้านล่าสุด', 'บ้านสมมติ']);
});

test('a suspected person is listed once, at their latest suspected visit', async () => {
  const people = {};
  for (const [programId, examDate] of [
    ['10001', '2025-01-01'],
    ['10002', '2026-01-01'],
    ['10003', '2024-01-01'],
    ['10001', '2027-01-01'],
    ['10001', '2027-01-01'],
  ]) {
    people[programId] ??= await register({ programId }, ANYWAY);
    await phone.forms.save(
      'visit',
      phone.forms.blank('visit', people[programId].id),
      {
        examDate,
        conclusion: 'suspected_cca',
      },
    );
  }
  const { rows, total } = await phone.participants.suspected(2);
  expect([idsOf(rows), total]).toEqual([['10001', '10002'], 3]);
});

test('the next step follows the forms, and those who are done come last', async () => {
  const { id } = await register();
  const steps = [];
  const noteStep = async () =>
    steps.push((await phone.participants.detail(id)).nextStep);
  const fillIn = async (type, answers) => {
    const draft = await phone.forms.save(
      type,
      phone.forms.blank(type, id),
      answers,
    );
    await noteStep();
    await phone.forms.complete(type, draft);
    await noteStep();
  };
  await noteStep();
  await fillIn('baselineForm', {
    flukeHistory: 'never',
    rawFishFreq: 'weekly',
    alcohol: 'never',
    smoking: 'never',
    familyCca: false,
    praziquantelUse: false,
  });
  await fillIn('visit', { ...normalAnswersFor({}), examinerId: 'nurse' });
  expect(steps).toEqual([
    'baseline',
    'finish_baseline',
    'ultrasound',
    'finish_visit',
    'done',
  ]);

  time -= 1000;
  await register({ programId: '10001' }, ANYWAY);
  expect(idsOf((await phone.participants.worklist()).rows)).toEqual([
    '10001',
    '00012',
  ]);
});
