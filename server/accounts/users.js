/** What a request knows of its caller. */
export const CALLER_COLUMNS = [
  'users.id',
  'email',
  'displayName',
  'role',
  'siteId',
  'approvalStatus',
];

export const userByEmail = (tx, email) =>
  tx.selectFrom('users').selectAll().where('email', '=', email);

/** Holds the user until the transaction ends, so that changes to one person come one at a time. */
export const lockUser = (tx, id) =>
  tx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();

export const updateUser = (tx, id, change) =>
  tx.updateTable('users').set(change).where('id', '=', id).execute();
