import { Problem } from '@compliance/domain/records/problem';
import type { Exchange } from '../http/route';

/**
 * A browser's refresh token, which no script can read. Another site's page cannot use it or plant one: the cookie is
 * SameSite, asking for it takes a JSON body, and a request that the browser says is from elsewhere is refused.
 */
export function refreshCookie({
  request,
  reply,
  services: { publicUrl },
}: Pick<Exchange, 'request' | 'reply' | 'services'>) {
  const { 'sec-fetch-site': site, origin = publicUrl } = request.headers;
  if (site ? site !== 'same-origin' : origin !== publicUrl) {
    throw new Problem(403, 'This request came from another site, and was refused.');
  }
  const secure = publicUrl.startsWith('https:');
  // The prefix keeps other subdomains from setting it, and browsers accept it only over HTTPS.
  const name = secure ? '__Host-sign-in' : 'sign-in';
  const options = { httpOnly: true, sameSite: 'strict', secure, path: '/' } as const;
  return {
    token: request.cookies[name] ?? '',
    set: (token: string, maxAge: number) => void reply.setCookie(name, token, { ...options, maxAge }),
    clear: () => void reply.clearCookie(name, options),
  };
}

export type RefreshCookie = ReturnType<typeof refreshCookie>;
