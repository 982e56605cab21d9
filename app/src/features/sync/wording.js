import { formatInstant } from '../../../../protocol/dates.js';
import { failureKey } from '../../components/feedback.js';
import texts from '../../i18n/texts/sync.js';

// A newer server may give a code that this release has no words for.
const known = (group, code) => (code in texts.en[group] ? code : 'unknown');

export const errorKey = code => `sync.error.${known('error', code)}`;

export const isKnownCause = reason => reason in texts.en.cause;

/** The short cause of a conflict, a refusal or a failed image. */
export const causeKey = ({ outcome, reason }) =>
  outcome === 'failed'
    ? 'sync.cause.not_sent'
    : `sync.cause.${known('cause', reason)}`;

/** What happened, at more length. */
export const storyKey = ({ outcome, reason }) =>
  outcome === 'failed'
    ? errorKey(reason === 'storage_full' ? 'server_full' : reason)
    : `sync.story.${known('story', reason)}`;

/** Why a choice was not carried out. */
export const unsettledKey = error =>
  error.code in texts.en.unsettled
    ? `sync.unsettled.${error.code}`
    : failureKey(error);

/** Whose copy was not kept, and when. */
export const describeRejection = ({ side, rejectedAt }, { t, language }) =>
  t(`sync.rejected.${side}`, { when: formatInstant(rejectedAt, language) });

const TONES = { ok: 'success', partial: 'warning', failed: 'danger' };
const COUNTS = ['received', 'sent', 'images', 'conflicts', 'refusals'];

/** A log entry as {tone, title, lines}. */
export function describeSync({ direction, result, message }, t) {
  const counts = COUNTS.filter(name => message[name] > 0).map(name =>
    t(`sync.count.${name}`, { count: message[name] }),
  );
  const lines = [
    message.error && t(errorKey(message.error)),
    message.restored && t('sync.restored'),
    ...counts,
  ].filter(Boolean);
  return {
    tone: TONES[result],
    title: t(`sync.result.${direction}.${result}`),
    lines: lines.length > 0 ? lines : [t(`sync.nothing.${direction}`)],
  };
}
