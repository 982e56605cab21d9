import { describeProblems } from '../../protocol/problems.js';

export class Refusal extends Error {
  constructor(statusCode, code, message, fields) {
    super(message);
    Object.assign(this, { statusCode, code, fields });
  }
}

export const invalid = fields =>
  new Refusal(400, 'invalid', describeProblems(fields), fields);
export const notSignedIn = () =>
  new Refusal(401, 'not_signed_in', 'Sign in again.');
export const forbidden = () =>
  new Refusal(403, 'forbidden', 'This account may not do that.');
export const notFound = () =>
  new Refusal(404, 'not_found', 'There is nothing at this address.');
export const tooManyTries = retryAfter =>
  Object.assign(
    new Refusal(
      429,
      'too_many_tries',
      `Too many tries. Wait ${retryAfter} seconds.`,
    ),
    { retryAfter },
  );

const FRAMEWORK_CODES = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
};
const DISK_FULL = ['ENOSPC', 'EDQUOT', '53100'];

/** Any error as something that may be shown. Logs those that are the server's own fault. */
export function refusalFor(error, log) {
  if (error instanceof Refusal) return error;
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(
      error.statusCode,
      FRAMEWORK_CODES[error.statusCode] ?? 'invalid',
      error.message,
    );
  }
  // A database error's message can quote a record, so only its code and place are logged.
  const place = error.stack
    ?.split('\n')
    .filter(line => line.startsWith('    at '));
  log.error({ name: error.name, code: error.code, place }, 'request failed');
  return DISK_FULL.includes(error.code)
    ? new Refusal(
        507,
        'storage_full',
        'The server has no free disk space. Nothing was stored.',
      )
    : new Refusal(
        500,
        'server_error',
        'The server could not finish this. Try again.',
      );
}

export function setRefusalStatus(reply, { statusCode, retryAfter }) {
  if (retryAfter) reply.header('retry-after', retryAfter);
  return reply.code(statusCode);
}

export function replyWithError(error, request, reply) {
  const refusal = refusalFor(error, request.log);
  const { code, message, fields } = refusal;
  return setRefusalStatus(reply, refusal).send({ code, message, fields });
}
