import { openDatabase } from '../../src/device/database';
import { filesOnPhone, phone, updateApp } from '../support/fakePhone.js';

let database;
const values = async () =>
  (await database.query('SELECT value FROM notes ORDER BY rowid')).map(
    row => row.value,
  );
const insert = value => ['INSERT INTO notes VALUES (?)', [value]];

beforeEach(async () => {
  database = await openDatabase();
  await database.batch([['CREATE TABLE notes (value UNIQUE)']]);
});

test("runs on the phone's SQLite version, with safe settings", async () => {
  const [{ version }] = await database.query(
    'SELECT sqlite_version() AS version',
  );
  expect(version).toMatch(/^3\.39\./);
  expect(await database.query('PRAGMA synchronous')).toEqual([
    { synchronous: 2 },
  ]);
  expect(await database.query('PRAGMA page_size')).toEqual([
    { page_size: 16384 },
  ]);
  expect(await database.query('PRAGMA temp_store')).toEqual([
    { temp_store: 2 },
  ]);
});

test('keeps text, numbers and null as they were given', async () => {
  const given = ["น้ำ 'ดี'", '00001', 7, 1.5, 1799218990000, null];
  await database.batch(given.map(insert));
  expect(await values()).toEqual(given);
});

test('takes a page of records as one numbered JSON parameter', async () => {
  const page = Array.from({ length: 5000 }, (_, n) => `ผู้ร่วม ${n}`);
  await database.batch([
    [
      'INSERT INTO notes SELECT value FROM json_each(?1) WHERE ?1 IS NOT NULL',
      [JSON.stringify(page)],
    ],
  ]);
  expect(await values()).toEqual(page);
});

test('a batch is all or nothing, its schema version included', async () => {
  await database.batch([insert(1), ['PRAGMA user_version = 1']]);
  await expect(
    database.batch([insert(2), ['PRAGMA user_version = 2'], insert(1)]),
  ).rejects.toThrow('UNIQUE');
  expect(await values()).toEqual([1]);
  expect(await database.query('PRAGMA user_version')).toEqual([
    { user_version: 1 },
  ]);
});

test('a commit that meets a full disk is reported, and the next save works', async () => {
  phone.failStatement = sql => sql === 'COMMIT' && 'database or disk is full';
  await expect(database.batch([insert(1)])).rejects.toMatchObject({
    code: 'storage_full',
  });
  phone.failStatement = () => null;
  await database.batch([insert(2)]);
  expect(await values()).toEqual([2]);
});

test('calls run in order, and none sees half a batch', async () => {
  const [, first, , second] = await Promise.all([
    database.batch([insert(1), insert(2)]),
    values(),
    database.batch([insert(3)]),
    values(),
  ]);
  expect([first, second]).toEqual([
    [1, 2],
    [1, 2, 3],
  ]);
});

test('records outlast an update, and stay out of backups', async () => {
  const {
    DocumentDirectoryPath,
    excludedFromBackup,
  } = require('@dr.pogodin/react-native-fs');
  expect(excludedFromBackup).toContain(`${DocumentDirectoryPath}/records`);
  await database.batch([insert(1)]);
  updateApp();
  database = await openDatabase();
  expect(await values()).toEqual([1]);
});

test('destroy leaves no file, and a late save cannot reach the next database', async () => {
  await database.destroy();
  expect(filesOnPhone()).toEqual([]);
  const next = await openDatabase();
  await expect(database.batch([['CREATE TABLE late (a)']])).rejects.toThrow(
    'deleted',
  );
  expect(await next.query('SELECT * FROM sqlite_master')).toEqual([]);
});
