export const staffOf = (tx, siteId) =>
  tx
    .selectFrom('siteStaff')
    .select(['userId as id', 'displayName', 'active'])
    .where('siteId', '=', siteId)
    .orderBy('userId')
    .execute();
