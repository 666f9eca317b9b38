import { Cluster } from '../server/test/deployment/cluster';
import { ensureDatabase } from './database';

let cluster;
let ownerUrl;

beforeAll(async () => {
  cluster = await Cluster.create();
  ownerUrl = await cluster.createDatabase('developer');
});

afterAll(() => cluster.destroy());

const buildSocketUrl = (user, database, port = cluster.port) =>
  `postgresql://${user}@localhost:${port}/${database}?host=${cluster.directory}`;

describe('ensureDatabase names the fix when', () => {
  test('PostgreSQL is not running', () =>
    expect(ensureDatabase(buildSocketUrl('developer', 'developer', cluster.port + 1))).rejects.toThrow('Start it'));

  test('the role is missing', () =>
    expect(ensureDatabase(buildSocketUrl('newcomer', 'developer'))).rejects.toThrow(
      'createuser --createdb --createrole newcomer',
    ));

  test('the role may not create databases', () =>
    expect(ensureDatabase(buildSocketUrl('developer', 'absent'))).rejects.toThrow('ALTER ROLE "developer" CREATEDB'));

  test('the database belongs to another role', async () => {
    await cluster.createDatabase('colleague');
    await cluster.queryAsSuperuser('REVOKE ALL ON DATABASE colleague FROM PUBLIC');
    await expect(ensureDatabase(buildSocketUrl('developer', 'colleague'))).rejects.toThrow('belongs to another role');
  });

  test('the password is missing', () =>
    expect(ensureDatabase(ownerUrl.replace(/:\w+@/, '@'))).rejects.toThrow('needs a password'));
});
