import { dropDatabase, siblingUrl } from '../../../dev/database';
import { createTestDatabase } from '../../test/stores';
import { connectionConfig, withOwner } from './connection';
import { migrate } from './migrate';
import { listAppliedMigrations, listKnownMigrations, markSchemaInUse } from './schema-version';

let database;
let config;

beforeEach(async () => {
  database = await createTestDatabase();
  config = connectionConfig(database.url);
});

afterEach(() => database.drop());

test('servers that start together apply each migration once', async () => {
  await Promise.all([migrate(config), migrate(config), migrate(config)]);
  expect(await withOwner(config, listAppliedMigrations)).toEqual(await listKnownMigrations());
});

test('refuses a database that is newer than the server', async () => {
  await migrate(config);
  await withOwner(config, (owner) => owner.query("INSERT INTO kysely_migration VALUES ('999-future', now())"));
  await expect(migrate(config)).rejects.toThrow('written by a newer version');
});

test('refuses to migrate while an older server is running', () =>
  withOwner(config, async (olderServerSession) => {
    await markSchemaInUse(olderServerSession);
    await expect(migrate(config)).rejects.toThrow('a server of an older version is using it');
  }));

test('refuses a database that is not UTF8', async () => {
  const name = `${config.database}_ascii`;
  await withOwner(config, (owner) =>
    owner.query(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'SQL_ASCII' LOCALE 'C'`),
  );
  const migration = migrate({ ...config, database: name }).finally(() => dropDatabase(siblingUrl(name)));
  await expect(migration).rejects.toThrow('encoding is SQL_ASCII, not UTF8');
});
