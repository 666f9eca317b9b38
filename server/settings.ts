import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { number, object, string, ValidationError } from 'yup';
import { defaultRequestsPerMinute } from './src/http/rate-limit';

const matching = (shape: RegExp, expected: string) =>
  string().matches(shape, ({ path }) => `${path} must be ${expected}.`);

const needed = (shape: RegExp, expected: string) =>
  matching(shape, expected).required(({ path }) => `${path} is not set. It must be ${expected}.`);

const wholeNumber = (min: number, max: number) => {
  const message = ({ path }: { path: string }) => `${path} must be a whole number from ${min} to ${max}.`;
  return number().typeError(message).integer(message).min(min, message).max(max, message);
};

const listed = (text?: string) => text?.split(',').map((item) => item.trim());

/** A range must leave someone out: trusting every address would let any client claim to be another. */
function isProxyRange(range: string): boolean {
  const [address = '', bits = '1'] = range.split('/');
  return /^[1-9]\d*$/.test(bits) && Number(bits) <= ({ 4: 32, 6: 128 }[isIP(address)] ?? 0);
}

const keyAdvice = 'at least 32 random characters. Make one with: openssl rand -base64 32';

const schema = object({
  DATABASE_URL: needed(/^postgres(ql)?:\/\//, 'a postgresql:// address'),
  PUBLIC_URL: needed(/^https:\/\/[\w.:[\]-]+\/?$/, 'the https:// address that people use, with no path'),
  HOST: string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(3000),
  SECRET_KEY: needed(/^.{32,}$/, keyAdvice).test(
    'varied',
    `SECRET_KEY must be ${keyAdvice}.`,
    (key) => !key || (new Set(key).size >= 10 && !/^(.+)\1+$/.test(key)),
  ),
  FILES_DIR: needed(/./, 'the directory that stores uploaded files'),
  SMTP_URL: needed(/^smtps?:\/\/./, 'an smtp:// or smtps:// address'),
  MAIL_FROM: needed(/^[^@\r\n]+@[^@\s]+$/, 'the e-mail address that mail comes from'),
  TLS_CERT_FILE: string(),
  TLS_KEY_FILE: string(),
  TRUSTED_PROXIES: string().test(
    'addresses',
    'TRUSTED_PROXIES must list the addresses or ranges of your proxies, such as 127.0.0.1,10.0.1.0/24.',
    (text) => listed(text)?.every(isProxyRange) ?? true,
  ),
  METRICS_HOST: string().default('127.0.0.1'),
  METRICS_PORT: wholeNumber(1, 65535),
  REQUESTS_PER_MINUTE: wholeNumber(600, 100_000_000).default(defaultRequestsPerMinute),
  DRAIN_SECONDS: wholeNumber(0, 60).default(1),
  PHONE_APP_ID: matching(/^\w+(\.\w+)+$/, "the phone apps' id, such as au.org.example.compliance"),
  APPLE_TEAM_ID: matching(/^[A-Z0-9]{10}$/, 'the ten-character id of your Apple developer team'),
  ANDROID_CERT_SHA256: matching(
    /^([0-9A-F]{2}(:[0-9A-F]{2}){31}(, ?|$))+$/,
    'SHA-256 fingerprints, as keytool prints them',
  ),
}).test(
  'tls',
  'The server does not run without TLS. Set both TLS_CERT_FILE and TLS_KEY_FILE or, behind a TLS proxy, TRUSTED_PROXIES.',
  ({ TLS_CERT_FILE: cert, TLS_KEY_FILE: key, TRUSTED_PROXIES: proxies }) =>
    Boolean(cert || key ? cert && key : proxies),
);

function check(environment: NodeJS.ProcessEnv) {
  const given = Object.fromEntries(Object.keys(schema.fields).map((name) => [name, environment[name] || undefined]));
  try {
    return schema.validateSync(given, { abortEarly: false });
  } catch (error) {
    throw ValidationError.isError(error) ? new Error([...new Set(error.errors)].join('\n')) : error;
  }
}

function readSettingFile(name: string, path: string): Buffer {
  try {
    return readFileSync(path);
  } catch (error) {
    throw new Error(`${name} cannot be read: ${(error as Error).message}`);
  }
}

/** The production settings, or an error that lists each one that is missing or weak. */
export function readSettings(environment: NodeJS.ProcessEnv) {
  const { TLS_CERT_FILE, TLS_KEY_FILE, ...given } = check(environment);
  return {
    databaseUrl: given.DATABASE_URL,
    publicUrl: new URL(given.PUBLIC_URL).origin,
    host: given.HOST,
    port: given.PORT,
    secretKey: given.SECRET_KEY,
    filesDir: resolve(given.FILES_DIR),
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM,
    tls:
      TLS_CERT_FILE && TLS_KEY_FILE
        ? { cert: readSettingFile('TLS_CERT_FILE', TLS_CERT_FILE), key: readSettingFile('TLS_KEY_FILE', TLS_KEY_FILE) }
        : undefined,
    trustedProxies: listed(given.TRUSTED_PROXIES),
    metrics: given.METRICS_PORT ? { host: given.METRICS_HOST, port: given.METRICS_PORT } : undefined,
    requestsPerMinute: given.REQUESTS_PER_MINUTE,
    drainMs: given.DRAIN_SECONDS * 1000,
    phoneApps: {
      appId: given.PHONE_APP_ID,
      appleTeamId: given.APPLE_TEAM_ID,
      androidFingerprints: listed(given.ANDROID_CERT_SHA256),
    },
  };
}

export type Settings = ReturnType<typeof readSettings>;
