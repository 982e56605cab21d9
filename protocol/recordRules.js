import { ageOn, bangkokDay } from './dates.js';
import { contentFields } from './entities.js';
import { isFinished } from './formStatus.js';
import { LIMITS } from './limits.js';
import { hasProblems, readWith } from './problems.js';
import { RECORD_SCHEMAS } from './recordSchemas.js';
import { forcedFollowUp } from './visitAnswers.js';

const OPTIONAL_ANSWERS = ['massMaxSizeMm', 'deletedAt'];

const unanswered = (type, form) =>
  Object.fromEntries(
    contentFields(type)
      .filter(
        field => form[field] === null && !OPTIONAL_ANSWERS.includes(field),
      )
      .map(field => [field, 'required']),
  );

/** A registration stamped in the future must not make a minor an adult. */
export function birthDateProblem(birthDate, registeredAt, now) {
  const day = bangkokDay(Math.min(Date.parse(registeredAt), now));
  if (birthDate > day) return 'date_in_future';
  return ageOn(birthDate, day) < LIMITS.adultAge ? 'under_age' : null;
}

function participantProblems({ birthDate, registeredAt }, now) {
  const problem = birthDateProblem(birthDate, registeredAt, now);
  return problem ? { birthDate: problem } : {};
}

function massProblems({ massCount, massMaxSizeMm, massSegments }) {
  const problems = {};
  if (massCount > 0) {
    if (!(massMaxSizeMm >= 1 && massMaxSizeMm <= LIMITS.massSizeMm)) {
      problems.massMaxSizeMm = 'mass_size';
    }
    if (massSegments.length === 0) problems.massSegments = 'required';
  } else if (massCount === 0) {
    if (massMaxSizeMm) problems.massMaxSizeMm = 'needs_mass';
    if (massSegments.length > 0) problems.massSegments = 'needs_mass';
  }
  return problems;
}

function visitProblems(visit, now) {
  const problems = { ...unanswered('visit', visit), ...massProblems(visit) };
  if (visit.examDate > bangkokDay(now)) problems.examDate = 'date_in_future';

  const isDilated =
    visit.ductDilatation !== null && visit.ductDilatation !== 'none';
  if (visit.conclusion === 'normal' && (isDilated || visit.massCount > 0)) {
    problems.conclusion = 'normal_with_findings';
  }
  const followUp = forcedFollowUp(visit);
  if (followUp && visit.followUp !== followUp) problems.followUp = 'must_refer';
  // Only a draft or a reopened visit can be discarded.
  if (visit.deletedAt) problems.deletedAt = 'invalid';
  return problems;
}

const RULES = {
  participant: participantProblems,
  baselineForm: form =>
    isFinished(form) ? unanswered('baselineForm', form) : {},
  visit: (visit, now) => (isFinished(visit) ? visitProblems(visit, now) : {}),
  image: () => ({}),
};

/** What is wrong with a record that already has the right shape. */
export const ruleProblems = (type, record, now) => RULES[type](record, now);

/** Cleans and checks a record at the instant `now`. Answers {value} or {problems}. */
export function readRecord(type, input, now) {
  const shaped = readWith(RECORD_SCHEMAS[type], input);
  if (shaped.problems) return shaped;
  const problems = ruleProblems(type, shaped.value, now);
  return hasProblems(problems) ? { problems } : shaped;
}

/** Cleans and checks the shape of one field. Answers {value} or {problem}. */
export function readField(type, field, input) {
  const { value, problems } = readWith(
    RECORD_SCHEMAS[type].shape[field],
    input,
  );
  return { value, problem: problems?.body };
}
