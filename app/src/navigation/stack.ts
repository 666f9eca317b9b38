import type { Role } from '@compliance/domain/users/roles';
import { findFocusedRoute, type InitialState, type NavigationAction, StackActions } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { tabAt } from './catalogue';
import { paths, placeOf } from './href';

/** Every route of a stack has this name. Its `href` says which screen it shows. */
export const routeName = 'screen';

export type StackParams = { [routeName]: { href: string } };
export type StackedProps = NativeStackScreenProps<StackParams, typeof routeName>;

export const stackAt = (href: string) => ({ index: 0, routes: [{ name: routeName, params: { href } }] });

/** Signed in, each tab has a stack. Signed out, there is one stack alone. */
export const stateAt = (href: string, role: Role | undefined) =>
  role ? { routes: [{ name: tabAt(role, placeOf(href).path), state: stackAt(href) }] } : stackAt(href);

export function hrefIn(state: InitialState | undefined): string {
  const route = state && findFocusedRoute(state);
  if (route?.params && 'href' in route.params) return String(route.params.href);
  // A tab that has not been drawn yet has no stack. Its name is the path of its first screen.
  return route?.name ?? paths.home;
}

export const pushing = (href: string): NavigationAction => StackActions.push(routeName, { href });
export const replacing = (href: string): NavigationAction => StackActions.replace(routeName, { href });
