import { randomInt, randomUUID } from 'node:crypto';
import { TOTP } from 'otpauth';
import { apiClient } from './client';

export const goodPassword = 'quokka ledger marmalade tram';

export const anEmail = () => `lee.${randomUUID().slice(0, 8)}@example.org`;

/** An address reserved for documentation. It only ever goes into a forwarding header. */
export const anAddress = () => `2001:db8:${randomInt(65_536).toString(16)}:${randomInt(65_536).toString(16)}::1`;

/** What an authenticator app shows at that instant. */
export const appCode = (secret, at) => new TOTP({ secret }).generate({ timestamp: Date.parse(at) });

export const linkIn = ({ text }) => text.match(/http\S+/)[0];
export const codeIn = (message) => linkIn(message).split('#code=')[1];

/** Lets each request say where it comes from. */
export const behindProxy = { proxied: true };

/** The steps that account tests share. Each request comes from a new address unless it is given one. */
export function accountSteps(t) {
  const auth = (path, body, from = anAddress()) => t.anonymous.post(`/auth/${path}`, body).set('x-forwarded-for', from);
  const signIn = ({ email, password }, { from, ...more } = {}) => auth('sign-in', { email, password, ...more }, from);
  const clientOf = (admission) => ({ ...apiClient(t.url, () => admission.accessToken), ...admission });
  const mailTo = async (user) => {
    await t.settle();
    return t.mail.to(user);
  };
  const lastCode = async (user) => codeIn((await mailTo(user)).at(-1));
  return {
    auth,
    signIn,
    clientOf,
    mailTo,
    lastCode,
    session: async (user, more) => clientOf((await signIn(user, more).expect(200)).body),
    refresh: ({ refreshToken }) => auth('refresh', { refreshToken }),
    subjectsTo: async (user) => (await mailTo(user)).map(({ subject }) => subject),
    accept: ({ email, code }, password = goodPassword) => auth('accept-invite', { email, code, password }),
    async invite(values = {}) {
      const user = await t.admin.create('/users', { email: anEmail(), role: 'staff', ...values });
      return { ...user, code: await lastCode(user) };
    },
  };
}

/** The PostgreSQL tables, the job queue's included, in which the text appears in any letter case. */
export async function tablesHolding({ sql }, text) {
  const tables = await sql(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname IN ('public', 'graphile_worker')`,
  );
  const searches = tables.map(
    ({ name }) => `SELECT '${name}' AS name FROM ${name} t WHERE strpos(lower(t::text), lower($1)) > 0`,
  );
  return (await sql(`${searches.join(' UNION ')} ORDER BY 1`, [text])).map(({ name }) => name);
}
