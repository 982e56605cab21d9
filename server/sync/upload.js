import { uuid } from '../../protocol/fields.js';
import { isFinished, statusOnServer } from '../../protocol/formStatus.js';
import { readWith } from '../../protocol/problems.js';
import { RECORD_SCHEMAS } from '../../protocol/recordSchemas.js';
import { audit } from '../audit.js';
import { digestOf, loadAcceptedChanges } from './acceptedChanges.js';
import { beginCommit } from './history.js';
import { invalidRecord, objectionTo } from './objections.js';
import { loadSiteView } from './siteView.js';
import { acceptedEntries, objectionEntry } from './trailEntries.js';

function readChange(
  { entityType: type, data, editedBy, editedAt, ...rest },
  user,
  now,
) {
  const { value: record, problems } = readWith(RECORD_SCHEMAS[type], data);
  return {
    ...rest,
    type,
    record,
    problems,
    recordId: record?.id ?? uuid.safeParse(data.id).data,
    editedBy: editedBy ?? user.id,
    editedAt: editedAt ?? now.toISOString(),
  };
}

/** The incoming record, with the parts that are not the phone's to decide. */
function asServerHasIt({ type, record, editedAt }, stored) {
  if (type === 'image') return { ...stored, ...record };
  if (type === 'participant') {
    const { registeredAt, registeredBy } = stored ?? record;
    return { ...record, registeredAt, registeredBy };
  }
  const form = { ...record, status: statusOnServer(record, stored) };
  if (type === 'baselineForm') {
    form.completedAt = isFinished(form)
      ? (record.completedAt ?? editedAt)
      : null;
  }
  return form;
}

/** Decides each change on its own, and stores those accepted as one commit. */
export async function uploadChanges(tx, user, { records, seen }, now) {
  const changes = records.map(change => readChange(change, user, now));
  const commit = await beginCommit(tx, user.siteId, seen, now);
  const view = await loadSiteView(
    tx,
    user.siteId,
    changes.filter(change => change.record),
  );
  const accepted = await loadAcceptedChanges(
    tx,
    user.siteId,
    changes.map(change => change.changeId),
  );
  const trail = [];

  function turnDown({ type, recordId }, objection) {
    trail.push(objectionEntry(user, type, recordId, objection));
    return objection;
  }

  function decide(change) {
    const { changeId, type } = change;
    if (change.problems)
      return turnDown(change, invalidRecord(change.problems));

    const digest = digestOf(type, change.record);
    const earlier = accepted.get(changeId);
    if (earlier?.digest === digest) return earlier.result;
    if (earlier)
      return turnDown(change, invalidRecord({ changeId: 'change_id_reused' }));

    const stored = view.find(type, change.recordId);
    const record = asServerHasIt(change, stored);
    const objection = objectionTo(
      { ...change, record },
      { stored, user, view, now },
    );
    if (objection) {
      return turnDown(change, {
        ...objection,
        version: stored?.version ?? 0,
        status: stored?.status,
      });
    }

    const written = commit.write(type, record, stored);
    const { version, status, updatedAt } = written;
    const result = {
      outcome: 'accepted',
      version,
      status,
      updatedAt,
      commit: written.commit,
    };
    view.put(type, written);
    accepted.add({ changeId, digest, result });
    trail.push(...acceptedEntries(user, change, stored, written));
    return result;
  }

  // Participants go first, so that a form may come before its participant in the list.
  const results = new Map();
  for (const isFirst of [true, false]) {
    for (const change of changes.filter(
      ({ type }) => (type === 'participant') === isFirst,
    )) {
      results.set(change, { changeId: change.changeId, ...decide(change) });
    }
  }

  const head = await commit.finish();
  await accepted.save();
  await audit(tx, ...trail);
  return { results: changes.map(change => results.get(change)), head };
}
