import { createTestDatabase } from '../../test/sqlDatabase';
import { migrateDatabase, MIGRATIONS, NewerSchemaError } from './migrations';

const FIRST_MIGRATION = 'CREATE TABLE First (value)';
const SECOND_MIGRATION = 'CREATE TABLE Second (value)';

function getSchema({ sqlite }) {
  return {
    version: sqlite.get('PRAGMA user_version').user_version,
    tables: sqlite
      .all("SELECT name FROM sqlite_schema WHERE type = 'table'")
      .map(({ name }) => name),
  };
}

it('creates the schema in an empty database', async () => {
  const database = createTestDatabase();

  await migrateDatabase(database);

  expect(getSchema(database)).toEqual({
    version: MIGRATIONS.length,
    tables: ['Game', 'Seat', 'Cell'],
  });
});

it('applies only the pending migrations', async () => {
  const database = createTestDatabase();
  await migrateDatabase(database, [FIRST_MIGRATION]);

  await migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(getSchema(database)).toEqual({ version: 2, tables: ['First', 'Second'] });
});

it('keeps the previous version whole when a statement of a migration fails', async () => {
  const database = createTestDatabase();
  const failingMigration = `${SECOND_MIGRATION}; INSERT INTO Missing VALUES (1)`;

  await expect(migrateDatabase(database, [FIRST_MIGRATION, failingMigration])).rejects.toThrow();

  expect(getSchema(database)).toEqual({ version: 1, tables: ['First'] });
});

it('rejects a newer database without writing to it', async () => {
  const database = createTestDatabase();
  database.sqlite.exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(migrateDatabase(database)).rejects.toThrow(NewerSchemaError);

  expect(database.statements).toEqual(['PRAGMA user_version']);
});
