import { Problem } from '@compliance/domain/records/problem';
import type { Context } from './context';
import { type FileRequest, type Http, hasStatus, type Method, unreachable } from './http';
import type { SavedData } from './saved/savedData';
import { nobody, succeeds } from './shelf';
import { type Credential, createSignOuts } from './signOuts';
import { type Identity, signedIn, signedOut } from './state';

interface SignIn extends Identity {
  accessToken: string;
  /** Absent in a browser, whose cookie holds it. */
  refreshToken?: string;
}

const isIdentity = (reply: unknown): reply is Identity => {
  const { user, organisation } = (reply ?? {}) as Partial<Identity>;
  return Boolean(user?.id && organisation?.id);
};

const isSignIn = (reply: unknown): reply is SignIn => isIdentity(reply) && 'accessToken' in reply;

const signInEnded = () => new Problem(401, 'Your sign-in has ended. Sign in again.');

/** A token taken over from another tab may itself have run out, so a second renewal is allowed. */
const mostRenewals = 2;

/** Who is signed in on this device, and requests made in their name. */
export function createSession(context: Context, http: Http, saved: SavedData) {
  const { device, shelf, dispatch } = context;
  const usesCookie = device.refreshTokenHome === 'cookie';
  const signOuts = createSignOuts(context, http);
  let firstRead = Promise.resolve();
  const alone = <T>(work: () => Promise<T>) => firstRead.then(() => device.exclusively('session', work));
  const credentialOf = ({ refreshToken }: SignIn): Credential => (usesCookie ? { cookie: true } : { refreshToken });

  let current: SignIn | null = null;
  /** The access token last seen in storage. Any other there is the work of another tab. */
  let lastStored: string | undefined;

  async function readStored(): Promise<SignIn | null> {
    const userId = await shelf.read<string>(nobody, 'last-user');
    return userId ? shelf.read<SignIn>(userId, 'sign-in') : null;
  }

  async function show(next: SignIn) {
    const before = current;
    if (before?.user.id !== next.user.id) await saved.open(next.user.id);
    // What was saved under one role may be more than the next may see.
    else if (before.user.role !== next.user.role) await saved.erase(next.user.id);
    current = next;
    const identityOf = (signIn: SignIn | null) => JSON.stringify([signIn?.user, signIn?.organisation]);
    if (identityOf(before) !== identityOf(next))
      dispatch(signedIn({ user: next.user, organisation: next.organisation }));
  }

  /** On a full device the sign-in lasts until the app closes, which is enough to empty the queue. */
  async function keep({ user, organisation, accessToken, refreshToken }: SignIn) {
    const next = { user, organisation, accessToken, refreshToken };
    const stored = shelf.write(nobody, 'last-user', user.id).then(() => shelf.write(user.id, 'sign-in', next));
    if (await succeeds(stored)) lastStored = accessToken;
    await show(next);
  }

  function hide(ended: boolean) {
    current = null;
    dispatch(signedOut({ ended }));
  }

  async function clearSaved({ user }: SignIn) {
    saved.close();
    await saved.erase(user.id);
  }

  async function end(signIn: SignIn, ended: boolean) {
    await clearSaved(signIn);
    await succeeds(shelf.remove(signIn.user.id, 'sign-in'));
    lastStored = undefined;
    hide(ended);
  }

  /** Takes over whatever another tab has done: a renewal, a sign-out, or a sign-in as someone else. */
  async function followStorage() {
    const stored = await readStored().catch(() => undefined);
    if (stored === undefined || stored?.accessToken === lastStored) return;
    lastStored = stored?.accessToken;
    if (current && stored?.user.id !== current.user.id) await clearSaved(current).then(() => hide(false));
    if (stored) await show(stored);
  }

  const renew = (spent: SignIn) =>
    alone(async () => {
      await followStorage();
      if (current?.accessToken !== spent.accessToken) return;
      try {
        const reply = await http.request('POST', '/auth/refresh', credentialOf(current));
        if (!isSignIn(reply)) throw unreachable();
        await (reply.user.id === spent.user.id ? keep(reply) : end(spent, true));
      } catch (error) {
        if (!hasStatus(error, 401)) throw error;
        await end(spent, true);
      }
    });

  /** The user is named for every try, so that nothing begun by one person is finished under another's name. */
  async function withToken<T>(userId: string, attempt: (token: string) => Promise<T>): Promise<T> {
    for (let renewals = 0; ; renewals++) {
      const signIn = current;
      if (signIn?.user.id !== userId) throw signInEnded();
      try {
        return await attempt(signIn.accessToken);
      } catch (error) {
        if (!hasStatus(error, 401) || renewals === mostRenewals) throw error;
        await renew(signIn);
      }
    }
  }

  /** With no user, the request is made as a member of the public. */
  const request = <T>(userId: string | null, method: Method, url: string, body?: unknown, idempotencyKey?: string) =>
    userId === null
      ? http.request<T>(method, url, body)
      : withToken(userId, (token) => http.request<T>(method, url, body, token, idempotencyKey));

  async function identify(userId: string): Promise<Identity> {
    const reply = await request(userId, 'GET', '/me');
    if (!isIdentity(reply)) throw unreachable();
    return reply;
  }

  return {
    request,
    identify,

    upload: <T>(userId: string, file: FileRequest) => withToken(userId, (token) => http.upload<T>(userId, file, token)),

    /** Needs no network, and no lock, which another tab may hold while it waits on a bad one. */
    async restore() {
      firstRead = followStorage();
      await firstRead;
      if (current) return;
      // A browser may clear a site's storage and leave its cookie.
      if (usesCookie && !(await shelf.read(nobody, 'last-user').catch(() => null))) {
        await alone(async () => {
          const reply = await http.request('POST', '/auth/refresh', { cookie: true }).catch(() => null);
          if (isSignIn(reply)) await keep(reply);
        });
      }
      if (!current) hide(false);
    },

    /** Posts to a route under `/auth`, and starts the session if the reply is a sign-in. */
    authenticate: <T = Identity>(path: string, body: object) =>
      alone(async () => {
        await followStorage();
        await signOuts.send();
        const reply = await http.request<T>('POST', path, usesCookie ? { ...body, cookie: true } : body);
        if (!isSignIn(reply)) return reply;
        if (usesCookie) await signOuts.forgetCookie();
        else if (current) await signOuts.add(credentialOf(current));
        if (current) await end(current, false);
        await keep(reply);
        return reply;
      }),

    /** Clears saved data, and keeps drafts and the queue. */
    signOut: () =>
      alone(async () => {
        await followStorage();
        if (!current) return;
        await signOuts.add(credentialOf(current));
        await end(current, false);
        await signOuts.send();
      }),

    /** Learns whether the server is there, and what has become of the user and their organisation. */
    async check() {
      await alone(() => followStorage().then(signOuts.send));
      if (!current) return void (await http.request('GET', '/health'));
      const reply = await identify(current.user.id);
      await alone(async () => {
        await followStorage();
        if (current?.user.id === reply.user.id) await keep({ ...current, ...reply });
      });
    },
  };
}

export type Session = ReturnType<typeof createSession>;
