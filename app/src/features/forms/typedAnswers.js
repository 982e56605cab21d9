import { parseDay } from '../../../../protocol/dates.js';
import { parseWholeNumber } from '../../../../protocol/identifiers.js';
import { readWith } from '../../../../protocol/problems.js';
import { RECORD_SCHEMAS } from '../../../../protocol/recordSchemas.js';

const PARSERS = {
  examDate: parseDay,
  massCount: parseWholeNumber,
  massMaxSizeMm: parseWholeNumber,
};

function readText(type, field, text) {
  const parsed = PARSERS[field]?.(text) ?? { value: text };
  if (parsed.problem) return parsed;
  const { value, problems } = readWith(
    RECORD_SCHEMAS[type].shape[field],
    parsed.value,
  );
  return { value, problem: problems?.body };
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
