import { parseDay } from '../../../../protocol/dates.js';
import { parseWholeNumber } from '../../../../protocol/identifiers.js';
import { readField } from '../../../../protocol/recordRules.js';

const PARSERS = {
  examDate: parseDay,
  massCount: parseWholeNumber,
  massMaxSizeMm: parseWholeNumber,
};

function readText(type, field, text) {
  const parsed = PARSERS[field]?.(text) ?? { value: text };
  return parsed.problem ? parsed : readField(type, field, parsed.value);
}

/** A date or number that cannot be read is unanswered. A note that is too long stays as it was. */
export function answersIn(type, field, text) {
  const { value, problem } = readText(type, field, text);
  if (!problem) return { [field]: value };
  return field in PARSERS ? { [field]: null } : {};
}

export const unreadableTexts = ({ type, texts }) =>
  Object.fromEntries(
    Object.entries(texts)
      .map(([field, text]) => [field, readText(type, field, text).problem])
      .filter(([, problem]) => problem),
  );
