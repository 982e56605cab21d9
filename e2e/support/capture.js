// The steps of capturing records. Each says which screen it starts and ends on.

const exact = true;

export const PERSON = {
  programId: '90001',
  nationalId: '1101700230708',
  firstName: 'บุญมี',
  lastName: 'ทดสอบ',
  birthDate: '05/03/2510',
  village: 'บ้านทดลอง',
  district: 'น้ำพอง',
  province: 'ขอนแก่น',
  phone: '0812345678',
};

/** Thirteen digits that end in the right check digit, and differ for each number. */
export function madeUpNationalId(number) {
  const digits = `9${String(number).padStart(11, '0')}`;
  const sum = [...digits].reduce(
    (total, digit, place) => total + digit * (13 - place),
    0,
  );
  return digits + ((11 - (sum % 11)) % 10);
}

export const textField = (phone, field) => phone.field(`fields.label.${field}`);

export const question = (phone, field) =>
  phone.page.getByRole('radiogroup', {
    name: phone.t(`fields.label.${field}`),
    exact,
  });

export function option(phone, field, value) {
  const yesOrNo = value ? 'fields.yes' : 'fields.no';
  const key =
    typeof value === 'boolean' ? yesOrNo : `fields.answer.${field}.${value}`;
  return question(phone, field).getByRole('radio', {
    name: phone.t(key),
    exact,
  });
}

export async function answer(phone, answers) {
  for (const [field, value] of Object.entries(answers)) {
    await option(phone, field, value).click();
  }
}

export async function type(phone, texts) {
  for (const [field, text] of Object.entries(texts)) {
    await textField(phone, field).fill(text);
  }
}

/** One of the detail's tiles, whose name goes on with its status. */
export const tile = (phone, name) =>
  phone.page
    .getByRole('button', {
      name: new RegExp(`^${phone.t(`participants.${name}`)}`),
    })
    .first();

export const onDetail = phone =>
  phone.button('participants.scanNext').waitFor();

/** From any screen that has a back arrow and nothing unsaved. */
export async function goHome(phone) {
  const menu = phone.button('home.menu');
  const back = phone.button('common.back');
  for (;;) {
    await menu.or(back).first().waitFor();
    if (await menu.isVisible()) break;
    await back.click();
  }
  await phone.field('home.search').fill('');
  await phone.button('home.scan').waitFor();
}

/** From Home. `title` is the key of an entry's text. */
export async function openFromMenu(phone, title) {
  await phone.tap('home.menu');
  await phone.page.getByRole('dialog').getByText(phone.t(title)).click();
}

/** From Home to the detail. */
export async function openById(phone, programId) {
  await phone.field('home.search').fill(programId);
  await phone.button('home.scan').waitFor({ state: 'detached' });
  await phone.page
    .getByRole('button', { name: `${programId} ·` })
    .first()
    .click();
  await onDetail(phone);
}

/** Fills in the open participant form, without saving it. */
export async function fillRegistration(phone, { sex = 'F', ...texts } = {}) {
  await type(phone, { ...PERSON, ...texts });
  await answer(phone, { sex });
  await phone.page
    .getByRole('checkbox', { name: phone.t('participants.consent') })
    .click();
}

/** From Home to the new participant's detail. */
export async function register(phone, details) {
  await phone.tap('home.newParticipant');
  await fillRegistration(phone, details);
  await phone.tap('common.save');
  await onDetail(phone);
}

/** From the detail and back to it, like the next two. */
export async function editParticipant(phone, texts) {
  await phone.tap('common.edit');
  await type(phone, texts);
  await phone.tap('common.save');
  await onDetail(phone);
}

export async function fillBaseline(phone, answers) {
  await tile(phone, 'baseline').click();
  await answer(phone, {
    flukeHistory: 'treated',
    rawFishFreq: 'monthly',
    alcohol: 'never',
    smoking: 'former',
    familyCca: false,
    praziquantelUse: true,
    ...answers,
  });
  await phone.tap('forms.complete');
  await onDetail(phone);
}

export const pickExaminer = phone =>
  question(phone, 'examinerId').getByRole('radio').first().click();

export async function normalExam(phone) {
  await tile(phone, 'newVisit').click();
  await pickExaminer(phone);
  await phone.tap('forms.allNormal');
  await phone.tap('forms.complete');
  await onDetail(phone);
}

/** On a submitted form, as a supervisor. */
export async function reopen(phone, reason = '') {
  await phone.tap('forms.reopen');
  await phone.field('forms.reopenReason').fill(reason);
  await phone.tap('forms.reopenConfirm');
  await phone.button('forms.complete').waitFor();
}

/** A signed-in phone on Home, which has not downloaded. */
export async function phoneAtHome(world, { who, ...settings } = {}) {
  const phone = await world.newPhone(settings);
  await phone.signIn(who);
  await goHome(phone);
  return phone;
}
