import { createContext, useContext } from 'react';
import type { Place } from './href';

export interface Router {
  /** Opens a path such as `/incidents/ID` or `/tasks?view=overdue`. */
  go(href: string): void;
  /** Opens a path in place of this screen, so that Back passes over it. */
  replace(href: string): void;
  /** Returns to the screen before, or opens `otherwise` when there is none. */
  back(otherwise: string): void;
  /** Changes this screen's query in place. An empty value removes its name. */
  setQuery(changes: Readonly<Record<string, string | null | undefined>>): void;
}

export interface Route extends Place {
  /** The values of the `:names` in the screen's path. */
  params: Readonly<Record<string, string>>;
  /** Names this visit to the screen, and is the same after Back. */
  key: string;
}

export const RouterContext = createContext<Router | null>(null);
export const RouteContext = createContext<Route>({ path: '/', query: {}, fragment: {}, params: {}, key: '' });

export function useRouter(): Router {
  const router = useContext(RouterContext);
  if (!router) throw new Error('useRouter needs a screen around it.');
  return router;
}

export const useRoute = () => useContext(RouteContext);

/** The `:id` of this screen's path. */
export const useRouteId = () => useRoute().params.id ?? '';

/** Where Back leads on a screen that names no path of its own for it. Without a value, that screen has no Back. */
export const DefaultBackContext = createContext<string | undefined>(undefined);

export const OpenableContext = createContext<(path: string) => boolean>(() => false);

/** Whether the path leads to a screen that this user may open. */
export const useHasScreen = (path: string) => useContext(OpenableContext)(path);
