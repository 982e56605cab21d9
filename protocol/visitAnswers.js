// How one answer on the ultrasound form bears on the others.

const NORMAL_EXAM = {
  liverEcho: 'normal',
  massCount: 0,
  ductDilatation: 'none',
  gallbladder: 'normal',
  kidney: 'normal',
  conclusion: 'normal',
  followUp: 'annual',
};

const isBlank = answer => answer === null || answer === undefined;

export const isSuspected = visit => visit.conclusion === 'suspected_cca';

export const forcedFollowUp = visit =>
  isSuspected(visit) ? 'refer_ct_mri' : null;

/** The answers of a change, with those that follow from them. */
export function withConsequences(change) {
  const followUp = forcedFollowUp(change);
  return {
    ...change,
    ...(followUp && { followUp }),
    ...(change.massCount === 0 && { massMaxSizeMm: null, massSegments: [] }),
  };
}

/** As withConsequences, on this visit. Nobody chose a referral that the conclusion forced, so it goes with that conclusion. */
export function changeTo(visit, chosen) {
  const isReleased =
    forcedFollowUp(visit) && !forcedFollowUp({ ...visit, ...chosen });
  return { ...(isReleased && { followUp: null }), ...withConsequences(chosen) };
}

/** What "No abnormal findings" would fill in, or null when it is not on offer. */
export function normalAnswersFor(visit) {
  const normal = Object.entries(NORMAL_EXAM);
  const hasAbnormal =
    normal.some(
      ([field, answer]) => !isBlank(visit[field]) && visit[field] !== answer,
    ) ||
    visit.massMaxSizeMm > 0 ||
    visit.massSegments?.length > 0 ||
    Boolean(visit.otherFindings);
  const blank = normal.filter(([field]) => isBlank(visit[field]));
  return hasAbnormal || blank.length === 0 ? null : Object.fromEntries(blank);
}
