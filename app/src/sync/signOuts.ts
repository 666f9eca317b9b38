import type { Context } from './context';
import { type Http, hasStatus } from './http';
import { nobody, succeeds } from './shelf';

/** How a request names its sign-in. */
export type Credential = { cookie: true } | { refreshToken: string | undefined };

const key = 'sign-outs';

/** Sign-outs that the server has yet to hear of, so that one made with no signal still ends the sign-in there. */
export function createSignOuts({ shelf }: Context, http: Http) {
  const owed = async () => (await shelf.read<Credential[]>(nobody, key).catch(() => null)) ?? [];
  const keep = (credentials: Credential[]) => succeeds(shelf.write(nobody, key, credentials));
  const tell = (credential: Credential) =>
    http.request('POST', '/auth/sign-out', credential).then(
      () => true,
      (error) => hasStatus(error, 400, 401),
    );

  return {
    async add(credential: Credential) {
      if (!(await keep([...(await owed()), credential]))) await tell(credential);
    },
    async send() {
      const all = await owed();
      const told = await Promise.all(all.map(tell));
      if (told.includes(true)) await keep(all.filter((_, index) => !told[index]));
    },
    /** A new sign-in replaces the cookie, which must then not be signed out in the old one's place. */
    forgetCookie: () => succeeds(shelf.remove(nobody, key)),
  };
}
