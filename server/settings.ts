import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { number, object, string, ValidationError } from 'yup';
import { defaultRequestsPerMinute } from './src/http/rate-limit';

const matchPattern = (pattern: RegExp, expected: string) =>
  string().matches(pattern, ({ path }) => `${path} must be ${expected}.`);

const requirePattern = (pattern: RegExp, expected: string) =>
  matchPattern(pattern, expected).required(({ path }) => `${path} is not set. It must be ${expected}.`);

const matchInteger = (min: number, max: number) => {
  const message = ({ path }: { path: string }) => `${path} must be a whole number from ${min} to ${max}.`;
  return number().typeError(message).integer(message).min(min, message).max(max, message);
};

const splitList = (text?: string) => text?.split(',').map((item) => item.trim());

/** A range must leave someone out: trusting every address would let any client claim to be another. */
function isProxyRange(range: string): boolean {
  const [address = '', bits = '1'] = range.split('/');
  return /^[1-9]\d*$/.test(bits) && Number(bits) <= ({ 4: 32, 6: 128 }[isIP(address)] ?? 0);
}

/** An unescaped `/`, `?` or `#` in a password ends the authority before its `@`. */
const truncatedAuthority = /^\w+:\/\/[^/?#@]*[/?#][^=]*@/;

const isValidUrl = (text: string) => URL.canParse(text) && !truncatedAuthority.test(text);

const requireUrl = (pattern: RegExp, expected: string) =>
  requirePattern(pattern, expected).test(
    'url',
    ({ path }) => `${path} is not a valid URL. Check its port, and percent-encode any special character in a password.`,
    (text = '') => !pattern.test(text) || isValidUrl(text),
  );

const keyAdvice = 'at least 32 random characters. Make one with: openssl rand -base64 32';

const schema = object({
  DATABASE_URL: requirePattern(/^postgres(ql)?:\/\//, 'a postgresql:// address'),
  PUBLIC_URL: requireUrl(/^https:\/\/[\w.:[\]-]+\/?$/, 'the https:// address that people use, with no path'),
  HOST: string().default('127.0.0.1'),
  PORT: matchInteger(0, 65535).default(3000),
  SECRET_KEY: requirePattern(/^.{32,}$/, keyAdvice).test(
    'varied',
    `SECRET_KEY must be ${keyAdvice}.`,
    (key) => !key || (new Set(key).size >= 10 && !/^(.+)\1+$/.test(key)),
  ),
  FILES_DIR: requirePattern(/./, 'the directory that stores uploaded files'),
  SMTP_URL: requireUrl(/^smtps?:\/\/./, 'an smtp:// or smtps:// address'),
  MAIL_FROM: requirePattern(/^[^@\r\n]+@[^@\s]+$/, 'the e-mail address that mail comes from'),
  TLS_CERT_FILE: string(),
  TLS_KEY_FILE: string(),
  TRUSTED_PROXIES: string().test(
    'addresses',
    'TRUSTED_PROXIES must list the addresses or ranges of your proxies, such as 127.0.0.1,10.0.1.0/24.',
    (text) => splitList(text)?.every(isProxyRange) ?? true,
  ),
  METRICS_HOST: string().default('127.0.0.1'),
  METRICS_PORT: matchInteger(1, 65535),
  REQUESTS_PER_MINUTE: matchInteger(600, 100_000_000).default(defaultRequestsPerMinute),
  DRAIN_SECONDS: matchInteger(0, 60).default(1),
  PHONE_APP_ID: matchPattern(/^\w+(\.\w+)+$/, "the phone apps' id, such as au.org.example.compliance"),
  APPLE_TEAM_ID: matchPattern(/^[A-Z0-9]{10}$/, 'the ten-character id of your Apple developer team'),
  ANDROID_CERT_SHA256: matchPattern(
    /^([0-9A-F]{2}(:[0-9A-F]{2}){31}(, ?|$))+$/,
    'SHA-256 fingerprints, as keytool prints them',
  ),
}).test(
  'tls',
  'The server does not run without TLS. Set both TLS_CERT_FILE and TLS_KEY_FILE or, behind a TLS proxy, TRUSTED_PROXIES.',
  ({ TLS_CERT_FILE: cert, TLS_KEY_FILE: key, TRUSTED_PROXIES: proxies }) =>
    Boolean(cert || key ? cert && key : proxies),
);

function validateEnvironment(environment: NodeJS.ProcessEnv) {
  const values = Object.fromEntries(Object.keys(schema.fields).map((name) => [name, environment[name] || undefined]));
  try {
    return schema.validateSync(values, { abortEarly: false });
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
  const { TLS_CERT_FILE, TLS_KEY_FILE, ...values } = validateEnvironment(environment);
  return {
    databaseUrl: values.DATABASE_URL,
    publicUrl: new URL(values.PUBLIC_URL).origin,
    host: values.HOST,
    port: values.PORT,
    secretKey: values.SECRET_KEY,
    filesDir: resolve(values.FILES_DIR),
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    tls:
      TLS_CERT_FILE && TLS_KEY_FILE
        ? { cert: readSettingFile('TLS_CERT_FILE', TLS_CERT_FILE), key: readSettingFile('TLS_KEY_FILE', TLS_KEY_FILE) }
        : undefined,
    trustedProxies: splitList(values.TRUSTED_PROXIES),
    metrics: values.METRICS_PORT ? { host: values.METRICS_HOST, port: values.METRICS_PORT } : undefined,
    requestsPerMinute: values.REQUESTS_PER_MINUTE,
    drainMs: values.DRAIN_SECONDS * 1000,
    phoneApps: {
      appId: values.PHONE_APP_ID,
      appleTeamId: values.APPLE_TEAM_ID,
      androidFingerprints: splitList(values.ANDROID_CERT_SHA256),
    },
  };
}

export type Settings = ReturnType<typeof readSettings>;
