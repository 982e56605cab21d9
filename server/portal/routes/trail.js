import * as z from 'zod';
import {
  DAY_MS,
  parseDay,
  startOfBangkokDay,
} from '../../../protocol/dates.js';
import { key, uuid } from '../../../protocol/fields.js';
import { parseLookupId } from '../../../protocol/identifiers.js';
import { LIMITS } from '../../../protocol/limits.js';
import { hasProblems } from '../../../protocol/problems.js';
import { cleanEmail, cleanLine } from '../../../protocol/text.js';
import { later } from '../../accounts/time.js';
import { blankOr } from '../forms.js';
import { needs } from '../needs.js';
import { personWith, searchPeople, staffOf } from '../queries/people.js';
import { siteChoices, siteWith } from '../queries/sites.js';
import { findRecords, readTrail, TRAIL_CURSOR } from '../queries/trail.js';
import { TRAIL_ACTIONS } from '../texts/trail.js';

const typed = z.string().max(LIMITS.emailLength).default('');
const trailQuery = z.looseObject({
  person: typed,
  siteId: blankOr(key),
  record: typed,
  action: blankOr(z.enum(TRAIL_ACTIONS)),
  from: typed,
  to: typed,
  after: z.string().regex(TRAIL_CURSOR).optional(),
});

// Like the parsers in protocol/, these answer {value} or {problem}.

async function readPerson(tx, text) {
  if (!cleanLine(text)) return {};
  const exact = await personWith(tx, 'email', cleanEmail(text));
  const rows = exact
    ? [exact]
    : (await searchPeople(tx, { search: text })).rows;
  if (rows.length === 1) return { value: rows[0] };
  return { problem: rows.length === 0 ? 'person_unknown' : 'person_unclear' };
}

async function readRecord(tx, text) {
  if (!cleanLine(text)) return {};
  const id = uuid.safeParse(cleanLine(text)).data;
  const programId = parseLookupId(text).value;
  if (!id && !programId) return { problem: 'record_format' };
  const value = await findRecords(tx, { id, programId });
  return value.recordIds.length > 0 ? { value } : { problem: 'record_unknown' };
}

/** A download takes a whole site, so each one since the record was stored may hold it. */
const readersOf = async (tx, { siteId, since }) => ({
  site: await siteWith(tx, siteId),
  staff: await staffOf(tx, siteId),
  downloads: await readTrail(tx, {
    siteId,
    action: 'downloaded',
    from: since,
    withRecords: true,
  }),
});

async function search(tx, query) {
  const read = {
    person: await readPerson(tx, query.person),
    record: await readRecord(tx, query.record),
    from: parseDay(query.from),
    to: parseDay(query.to),
  };
  const [person, record, from, to] = Object.values(read).map(one => one.value);
  if (from && to && from > to) read.to.problem = 'date_order';
  const problems = Object.fromEntries(
    Object.entries(read)
      .filter(([, one]) => one.problem)
      .map(([name, one]) => [name, one.problem]),
  );
  if (hasProblems(problems)) return { problems };

  return {
    problems,
    readers: record?.siteId && (await readersOf(tx, record)),
    entries: await readTrail(tx, {
      siteId: query.siteId,
      action: query.action,
      after: query.after,
      personId: person?.id,
      recordIds: record?.recordIds,
      from: from && startOfBangkokDay(from),
      until: to && later(new Date(startOfBangkokDay(to)), DAY_MS),
    }),
  };
}

export default async function trailRoutes(app) {
  app.get(
    '/trail',
    { ...needs('administer'), schema: { querystring: trailQuery } },
    async ({ query }, reply) => {
      const found = await app.database.asAccounts(async tx => ({
        sites: await siteChoices(tx),
        ...(await search(tx, query)),
      }));
      return reply
        .code(found.entries ? 200 : 400)
        .page('trail', { ...found, values: query, actions: TRAIL_ACTIONS });
    },
  );
}
