// What phones last said that they hold. A report belongs to a phone and a site, so a
// colleague who uploads the work from that phone clears it, and a move does not.

export async function reportUnsent(tx, user, unsent, now) {
  const place = { siteId: user.siteId, phone: user.deviceId ?? user.sessionId };
  if (unsent === 0) {
    await tx
      .deleteFrom('unsentWork')
      .where(row => row.and(place))
      .execute();
    return;
  }
  const report = {
    userId: user.id,
    deviceName: user.deviceName,
    unsent,
    reportedAt: now,
  };
  await tx
    .insertInto('unsentWork')
    .values({ ...place, ...report })
    .onConflict(conflict =>
      conflict.columns(['siteId', 'phone']).doUpdateSet(report),
    )
    .execute();
}

export const unsentWorkOf = (tx, userId) =>
  tx
    .selectFrom('unsentWork')
    .innerJoin('sites', 'sites.id', 'unsentWork.siteId')
    .select([
      'siteId',
      'sites.name as siteName',
      'deviceName',
      'unsent',
      'reportedAt',
    ])
    .where('userId', '=', userId)
    .orderBy('reportedAt', 'desc')
    .execute();

/** How many records a move away from this site would strand. */
export const unsentAt = (reports, siteId) =>
  reports
    .filter(report => report.siteId === siteId)
    .reduce((total, report) => total + report.unsent, 0);
