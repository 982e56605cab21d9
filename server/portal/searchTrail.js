import { DAY_MS, parseDay, startOfBangkokDay } from '../../protocol/dates.js';
import { uuid } from '../../protocol/fields.js';
import { parseLookupId } from '../../protocol/identifiers.js';
import { hasProblems } from '../../protocol/problems.js';
import { cleanEmail, cleanLine } from '../../protocol/text.js';
import { later } from '../accounts/time.js';
import {
  personWith,
  searchPeople,
  staffWithDecisions,
} from './queries/people.js';
import {
  searchSites,
  siteLabel,
  siteLabelled,
  siteWith,
} from './queries/sites.js';
import { findRecords, readTrail } from './queries/trail.js';

// Like the parsers in protocol/, these answer {value} or {problem}.

/** `choices` pairs a text that would pick one row alone with its label. */
function onlyOne(rows, noun, choiceOf) {
  if (rows.length === 1) return { value: rows[0] };
  if (rows.length === 0) return { problem: `${noun}_unknown` };
  return { problem: 'unclear', choices: rows.map(choiceOf) };
}

async function readPerson(tx, text) {
  if (!cleanLine(text)) return {};
  const value = await personWith(tx, 'email', cleanEmail(text));
  if (value) return { value };
  const { rows } = await searchPeople(tx, { search: text });
  return onlyOne(rows, 'person', ({ email, displayName }) => [
    email,
    `${displayName} (${email})`,
  ]);
}

/** A link names a site by its ID; an administrator types words. */
async function readSite(tx, { site: text, siteId }) {
  if (!cleanLine(text)) {
    if (!siteId) return {};
    return onlyOne([await siteWith(tx, siteId)].filter(Boolean), 'site');
  }
  const value = await siteLabelled(tx, cleanLine(text));
  if (value) return { value };
  const { rows } = await searchSites(tx, { search: text });
  return onlyOne(rows, 'site', site => [siteLabel(site), siteLabel(site)]);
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
  staff: await staffWithDecisions(tx, siteId),
  downloads: await readTrail(tx, {
    siteId,
    action: 'downloaded',
    from: since,
    withRecords: true,
  }),
});

/** Reads the filters as an administrator typed them. Answers their {problems}, or the {entries}. */
export async function searchTrail(tx, query) {
  const read = {
    person: await readPerson(tx, query.person),
    site: await readSite(tx, query),
    record: await readRecord(tx, query.record),
    from: parseDay(query.from),
    to: parseDay(query.to),
  };
  const [person, site, record, from, to] = Object.values(read).map(
    one => one.value,
  );
  if (from && to && from > to) read.to.problem = 'date_order';
  const problems = Object.fromEntries(
    Object.entries(read)
      .filter(([, one]) => one.problem)
      .map(([name, one]) => [name, one.problem]),
  );
  const values = { ...query, ...(site && { site: siteLabel(site) }) };
  if (hasProblems(problems)) {
    const choices = { person: read.person.choices, site: read.site.choices };
    return { values, problems, choices };
  }

  return {
    values,
    readers: record?.siteId && (await readersOf(tx, record)),
    entries: await readTrail(tx, {
      siteId: site?.id,
      action: query.action,
      after: query.after,
      personId: person?.id,
      recordIds: record?.recordIds,
      from: from && startOfBangkokDay(from),
      until: to && later(new Date(startOfBangkokDay(to)), DAY_MS),
    }),
  };
}
