import { fieldLabel } from '../../utils/describeRecord.js';

/** The props that word a required field and its problem, if it has one. */
export const describeQuestion = (field, problem, words) => ({
  label: fieldLabel(field, words),
  error: problem && words.t(`problems.${problem}`),
  required: true,
});
