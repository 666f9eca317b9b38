import { randomBytes } from 'node:crypto';
import { connectionConfig } from './adapters/postgres/connection';
import { readSettings } from './settings';

const whole = {
  DATABASE_URL: 'postgresql:///compliance',
  PUBLIC_URL: 'https://records.example.org/',
  SECRET_KEY: randomBytes(32).toString('base64'),
  FILES_DIR: '/srv/files',
  SMTP_URL: 'smtp://mail.example.org:587',
  MAIL_FROM: 'Records <records@example.org>',
  TRUSTED_PROXIES: '127.0.0.1, ::1/128',
};

test('reads a whole set of settings', () => {
  expect(readSettings(whole)).toMatchObject({
    publicUrl: 'https://records.example.org',
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: ['127.0.0.1', '::1/128'],
  });
});

test('names every missing setting at once', () => {
  for (const name of Object.keys(whole)) expect(() => readSettings({})).toThrow(name);
});

test.each([
  [{ SECRET_KEY: 'short' }, 'SECRET_KEY must be at least 32 random characters'],
  [{ SECRET_KEY: 'a'.repeat(64) }, 'SECRET_KEY must be at least 32 random characters'],
  [{ SECRET_KEY: 'change-me-now!'.repeat(3) }, 'SECRET_KEY must be at least 32 random characters'],
  [{ PUBLIC_URL: 'http://records.example.org' }, 'PUBLIC_URL must be the https:// address'],
  [{ PUBLIC_URL: 'https://records.example.org:port' }, 'PUBLIC_URL is not a valid URL'],
  [{ SMTP_URL: 'smtp://user:ab/cd@mail.example.org:587' }, 'SMTP_URL is not a valid URL'],
  [{ SMTP_URL: 'smtp://user:12#cd@mail.example.org:587' }, 'SMTP_URL is not a valid URL'],
  [{ PORT: 'eighty' }, 'PORT must be a whole number'],
  [{ TRUSTED_PROXIES: '' }, 'does not run without TLS'],
  [{ TRUSTED_PROXIES: '0.0.0.0/0' }, 'TRUSTED_PROXIES must list'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must list'],
  [{ TLS_CERT_FILE: 'cert.pem' }, 'Set both TLS_CERT_FILE and TLS_KEY_FILE'],
  [{ TLS_CERT_FILE: 'absent.pem', TLS_KEY_FILE: 'absent.pem' }, 'TLS_CERT_FILE cannot be read'],
])('refuses %j', (change, message) => {
  expect(() => readSettings({ ...whole, ...change })).toThrow(message);
});

test.each([
  ['postgresql://db.example.org/records', true],
  ['postgresql://db.example.org/records?sslmode=disable', false],
  ['postgresql://localhost/records', false],
  ['postgresql:///records', false],
])('PostgreSQL at %s gets TLS: %s', (url, ssl) => {
  expect(connectionConfig(url).ssl).toBe(ssl);
});
