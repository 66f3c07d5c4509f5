import { nodeServices } from '@/scripts/nodeServices';
import { newFolder } from '@/test/folders';
import { insertRows, migrate, openDatabase, schemaVersion } from '.';

const NOTES = 'CREATE TABLE notes (text TEXT)';

async function notesDatabase() {
  const db = await openDatabase(nodeServices(newFolder(), '').databases, 'notes.db');
  await migrate(db, [NOTES]);
  return db;
}

it('keeps an unrelated write out of a transaction that fails', async () => {
  const db = await notesDatabase();

  const doomed = db.transaction(async (sql) => {
    await sql.run(`INSERT INTO notes VALUES ('doomed')`);
    throw new Error('No.');
  });
  await Promise.allSettled([doomed, db.run(`INSERT INTO notes VALUES ('unrelated')`)]);

  expect(await db.column('SELECT text FROM notes')).toEqual(['unrelated']);
});

it('reports a full disk as that', async () => {
  const db = await notesDatabase();
  await db.exec('PRAGMA max_page_count = 3');

  const write = db.transaction((sql) => sql.run('INSERT INTO notes VALUES (?)', ['x'.repeat(1e5)]));

  await expect(write).rejects.toMatchObject({ message: 'database or disk is full' });
});

it('inserts more rows than one statement holds', async () => {
  const db = await notesDatabase();

  await insertRows(db, 'INSERT INTO notes', Array(1001).fill({ text: 'a' }));

  expect(await db.number('SELECT count(*) FROM notes')).toBe(1001);
});

it('runs only the migrations that are missing', async () => {
  const db = await notesDatabase();

  await migrate(db, [NOTES, 'ALTER TABLE notes ADD author TEXT']);

  expect(await schemaVersion(db)).toBe(2);
});

it('leaves no part of a migration that fails', async () => {
  const db = await notesDatabase();

  await migrate(db, [NOTES, `INSERT INTO notes VALUES ('half'); NONSENSE`]).catch(() => {});

  expect(await db.column('SELECT text FROM notes')).toEqual([]);
});
