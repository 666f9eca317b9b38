import { randomBytes } from 'node:crypto';
import { appCode } from '../test/accounts';
import { Deployment } from '../test/deployment/deployment';
import { createTestDatabase } from '../test/stores';

let database;
let deployment;
let admin;
let secret;

const signIn = (values) =>
  deployment.anonymous.post('/auth/sign-in', { email: admin.email, password: admin.password, ...values });

beforeEach(async () => {
  database = await createTestDatabase();
  deployment = await Deployment.create({ DATABASE_URL: database.url, DRAIN_SECONDS: '0' });
  await deployment.startServers(1);
  ({ admin } = await deployment.createProvider());
  ({ secret } = await admin.create('/me/authenticator'));
  await admin.create('/me/authenticator/confirm', { authenticatorCode: appCode(secret, new Date().toISOString()) });
});

afterEach(async () => {
  await deployment.destroy();
  await database.drop();
});

test('after change-key, an authenticator app works under the new key', async () => {
  const [server] = deployment.servers;
  const keys = { OLD_SECRET_KEY: deployment.env.SECRET_KEY, SECRET_KEY: randomBytes(32).toString('base64') };
  await server.stop('SIGTERM');
  expect(await deployment.runAdmin(['change-key'], keys)).toMatchObject({ exitCode: 0 });
  server.env.SECRET_KEY = keys.SECRET_KEY;
  await server.start();
  const nextCodeTime = new Date(Date.now() + 30_000).toISOString();
  await signIn({ authenticatorCode: appCode(secret, nextCodeTime) }).expect(200);
});

test('change-key fails if OLD_SECRET_KEY is wrong', async () => {
  const keys = { OLD_SECRET_KEY: 'wrong', SECRET_KEY: randomBytes(32).toString('base64') };
  expect(await deployment.runAdmin(['change-key'], keys)).toEqual({
    exitCode: 1,
    output: expect.stringContaining('Check OLD_SECRET_KEY'),
  });
});

test('after reset-authenticator, the sole admin signs in with the password alone', async () => {
  expect(await deployment.runAdmin(['reset-authenticator', admin.email.toUpperCase()])).toMatchObject({ exitCode: 0 });
  const { body } = await signIn();
  expect(body).toHaveProperty('accessToken');
});

test('reset-authenticator ends existing sign-ins', async () => {
  await deployment.runAdmin(['reset-authenticator', admin.email]);
  await admin.get('/me').expect(401);
});
