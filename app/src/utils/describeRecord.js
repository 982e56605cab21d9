import { CHOICES } from '../../../protocol/choices.js';
import {
  ageOn,
  bangkokDay,
  formatDay,
  formatInstant,
} from '../../../protocol/dates.js';

// A record in the form's own words. `words` is {t, language, staff}, from useWords().

const DAYS = ['birthDate', 'examDate'];
const INSTANTS = ['registeredAt', 'completedAt', 'editedAt'];
const PEOPLE = ['examinerId', 'registeredBy', 'editedBy'];

export const fullName = person => `${person.firstName} ${person.lastName}`;

export const describeAge = (birthDate, { t }) =>
  t('fields.age', { age: ageOn(birthDate, bangkokDay(Date.now())) });

export const fieldLabel = (field, { t }) =>
  t(`fields.label.${field}`, { defaultValue: field });

/** The answers to a closed question as {value, label}. One with no list is a yes or no. */
export const answerOptions = (field, words) =>
  (CHOICES[field] ?? [true, false]).map(value => ({
    value,
    label: describeValue(field, { [field]: value }, words),
  }));

export function describeValue(field, record, { t, language, staff }) {
  if (field === 'nationalIdHash') return t('fields.notShown');
  if (field === 'deletedAt')
    return t(record.deletedAt ? 'fields.yes' : 'fields.no');

  const value = field === 'phoneEncrypted' ? record.phone : record[field];
  if (value === null || value === undefined || value.length === 0) {
    return t('fields.notAnswered');
  }
  if (typeof value === 'boolean') return t(value ? 'fields.yes' : 'fields.no');
  if (field === 'status') return t(`fields.status.${value}`);
  if (DAYS.includes(field)) return formatDay(value, language);
  if (INSTANTS.includes(field)) return formatInstant(value, language);
  if (PEOPLE.includes(field)) {
    const person = staff.find(({ id }) => id === value);
    return person?.displayName ?? t('fields.unknownPerson');
  }
  if (field in CHOICES) {
    return [value]
      .flat()
      .map(answer => t(`fields.answer.${field}.${answer}`))
      .join(', ');
  }
  return String(value);
}

/** Answers {label, value}. */
export const describeField = (field, record, words) => ({
  label: fieldLabel(field, words),
  value: describeValue(field, record, words),
});
