/** The web app's place on the server. Screens name paths without it. */
export const basePath = '/app';

export const paths = { home: '/', signIn: '/sign-in', more: '/more' } as const;

export type Query = Readonly<Record<string, string | undefined>>;

export interface Place {
  path: string;
  query: Query;
  /** What follows the `#`, which a browser never sends to a server. */
  fragment: Query;
}

/** A path with its query. Empty values are left out. */
export function hrefOf(path: string, query: Readonly<Record<string, string | null | undefined>> = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value ? `${encodeURIComponent(name)}=${encodeURIComponent(value)}` : [],
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

const readPairs = (text: string): Query => Object.fromEntries(new URLSearchParams(text));

export function placeOf(href: string): Place {
  const [, path = '', query = '', fragment = ''] = /^([^?#]*)\??([^#]*)#?(.*)$/s.exec(href) ?? [];
  return { path: `/${segmentsOf(path).join('/')}`, query: readPairs(query), fragment: readPairs(fragment) };
}

const segmentsOf = (path: string) => path.split('/').filter(Boolean);

/** The values of a pattern's `:names` in this path, or null when the path has another shape. */
export function matchPath(pattern: string, path: string): Record<string, string> | null {
  const [wanted, given] = [segmentsOf(pattern), segmentsOf(path)];
  if (wanted.length !== given.length) return null;
  const params: Record<string, string> = {};
  for (const [index, segment] of given.entries()) {
    const part = wanted[index] ?? '';
    // A value goes on into API paths, so it is held to characters that cannot change one.
    if (part.startsWith(':') && /^\w[\w.-]*$/.test(segment)) params[part.slice(1)] = segment;
    else if (part !== segment) return null;
  }
  return params;
}

/** Whether `path` is `section` or lies under it. */
export const isWithin = (section: string, path: string) => path === section || path.startsWith(`${section}/`);
