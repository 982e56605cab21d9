/** The phone's records and image files, which can be opened, and wiped to start anew. */
export function createStorage({ openDatabase, openPhone, files }) {
  let db = null;
  let phone = null;

  async function open() {
    db ??= await openDatabase();
    phone ??= await openPhone(db);
  }

  async function erase() {
    await phone?.close();
    phone = null;
    db ??= await openDatabase();
    await files.wipeFiles();
    await db.destroy();
    db = null;
  }

  return {
    open,
    erase,
    get phone() {
      return phone;
    },
  };
}
