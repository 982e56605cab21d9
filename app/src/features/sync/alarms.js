import { isSuspected } from '../../../../protocol/visitAnswers.js';

/** Whether one copy of a visit is a suspected case and the other is not. */
export const disputesSuspicion = ({ type, local, server }) =>
  type === 'visit' && !!server && isSuspected(local) !== isSuspected(server);

/** Whether this way out throws away the only copy that is a suspected case. */
export function losesSuspicion(problem, way) {
  const { type, local, server } = problem;
  if (way === 'drop') return type === 'visit' && isSuspected(local);
  const loser = { keep_local: server, reopen: server, keep_server: local }[way];
  return !!loser && disputesSuspicion(problem) && isSuspected(loser);
}

/** The name of the texts that warn of a choice with grave results, or null. */
export function alarmOf(problem) {
  if (problem.differentPeople) return 'differentPeople';
  return disputesSuspicion(problem) ? 'suspicion' : null;
}
