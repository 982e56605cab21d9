import { normalAnswersFor } from '../../../protocol/visitAnswers.js';
import { makeJpeg } from '../../../server/tests/support/records.js';

// What an officer does on a test phone, with made-up people.

const BASELINE_ANSWERS = {
  flukeHistory: 'never',
  rawFishFreq: 'weekly',
  alcohol: 'never',
  smoking: 'former',
  familyCca: false,
  praziquantelUse: false,
};

let lastProgramId = 20000;
export const freeProgramId = () => String(++lastProgramId);

export const paperForm = (programId = freeProgramId()) => ({
  programId,
  nationalId: programId.padStart(13, '3'),
  firstName: 'บุญมี',
  lastName: 'นามสมมติ',
  sex: 'F',
  birthDate: '29/02/2503',
  phone: '',
  village: 'บ้านสมมติ',
  district: 'อำเภอสมมติ',
  province: 'ขอนแก่น',
  consentGiven: true,
});

export const CONFIRMED = { confirmed: ['check_digit', 'national_id_known'] };

export const register = (phone, typed = paperForm()) =>
  phone.participants.register(phone.newId(), typed, CONFIRMED);

export const draftBaseline = (phone, person, answers) =>
  phone.forms.save(
    'baselineForm',
    phone.forms.blank('baselineForm', person.id),
    { ...BASELINE_ANSWERS, ...answers },
  );

export const draftVisit = (phone, person, answers) =>
  phone.forms.save('visit', phone.forms.blank('visit', person.id), {
    ...normalAnswersFor({}),
    examinerId: phone.session.user.id,
    ...answers,
  });

export const completeBaseline = async (phone, person, answers) =>
  phone.forms.complete(
    'baselineForm',
    await draftBaseline(phone, person, answers),
  );

export const completeVisit = async (phone, person, answers) =>
  phone.forms.complete('visit', await draftVisit(phone, person, answers));

const jpeg = makeJpeg(16, 12);

export async function attachImage(phone, visit, caption = '') {
  const id = phone.newId();
  const bytes = await jpeg;
  const picture = {
    uri: bytes,
    widthPx: 16,
    heightPx: 12,
    sizeBytes: bytes.length,
  };
  await phone.images.add(id, visit.id, picture, { caption, region: 'liver' });
  return id;
}
