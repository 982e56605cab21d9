import { may } from '../../../protocol/access.js';

const STAFF_FIELDS = ['editedBy', 'registeredBy'];
// Sending the same file again cannot mend these.
const FILE_FAULTS = ['file_missing', 'image_too_large', 'not_a_jpeg'];

/**
 * What the officer can do about it. 'keep_local', 'keep_server', 'reopen', 'send_as_me' and
 * 'drop' go to `settle`. 'new_id' and 'correct' open the form; 'retry' is another upload;
 * 'wait_for_supervisor' is advice.
 */
export function waysOut({ type, data, unsent }, user) {
  const { outcome, reason, fields = {} } = unsent.problem;
  const takeServers = unsent.serverCopy ? ['keep_server'] : [];
  if (reason === 'duplicate_program_id') {
    // Two participants that are both on the server cannot be merged.
    return data.version === 0
      ? ['keep_local', 'keep_server', 'new_id']
      : ['new_id'];
  }
  if (outcome === 'conflict') {
    return ['keep_local', 'keep_server'];
  }
  if (reason === 'form_locked') {
    const canReopen = type !== 'image' && may(user, 'reopenForm');
    return [canReopen ? 'reopen' : 'wait_for_supervisor', ...takeServers];
  }
  if (reason === 'program_id_taken') {
    return ['new_id', ...takeServers];
  }
  const asMe = STAFF_FIELDS.some(field => field in fields)
    ? ['send_as_me']
    : [];
  if (type === 'image') {
    const retry = FILE_FAULTS.includes(reason) ? [] : ['retry'];
    return [...asMe, ...retry, ...(unsent.serverCopy ? takeServers : ['drop'])];
  }
  const canDrop = !unsent.serverCopy && reason !== 'invalid';
  return [
    ...asMe,
    reason === 'invalid' ? 'correct' : 'retry',
    ...takeServers,
    ...(canDrop ? ['drop'] : []),
  ];
}
