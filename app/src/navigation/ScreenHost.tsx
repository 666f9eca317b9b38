import type { Role } from '@compliance/domain/users/roles';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SearchShortcut } from '../search/SearchShortcut';
import { useDevice, useSession } from '../sync';
import { AfterPaint, ScreenPlaceholder, useDesk } from '../ui';
import { useAddressFragment } from './address';
import { ConnectionBar } from './ConnectionBar';
import { isInMenu, mayOpen, needsSignIn, screenAt, tabsFor } from './catalogue';
import { NotForYourRole, NotFound, SignOutFirst } from './deadEnds';
import { ErrorBoundary } from './ErrorBoundary';
import { hrefOf, matchPath, paths, placeOf } from './href';
import { LazyScreen } from './LazyScreen';
import { Masthead } from './Masthead';
import { More } from './More';
import { DefaultBackContext, RouteContext, type Router, RouterContext, useRouter } from './router';
import type { StackedProps } from './stack';

function GoHome() {
  const router = useRouter();
  // The container takes no action until it has finished its own first effects.
  useEffect(() => queueMicrotask(() => router.replace(paths.home)), [router]);
  return null;
}

function contentAt(path: string, role: Role | undefined): { title: string; content: ReactNode } {
  // Signing in happens at the address that was asked for, so that the link outlasts a reload too.
  const screen = screenAt(!role && needsSignIn(path) ? paths.signIn : path);
  if (role && path === paths.more) return { title: 'More', content: <More /> };
  if (!screen) return { title: 'Page not found', content: <NotFound /> };
  if (!role || mayOpen(screen, role)) return { title: screen.title, content: <LazyScreen screen={screen} /> };
  if (screen.access !== 'signed-out') return { title: 'Not for your role', content: <NotForYourRole /> };
  return { title: screen.title, content: path === paths.signIn ? <GoHome /> : <SignOutFirst /> };
}

export const getScreenTitle = (href: string, role: Role | undefined) => contentAt(placeOf(href).path, role).title;

/** Work that ends after its screen was left, such as a slow save, must not move the screen now in view. */
function whileFocused(router: Router, isFocused: () => boolean): Router {
  const guard =
    <T,>(move: (given: T) => void) =>
    (given: T) =>
      void (isFocused() && move(given));
  return {
    go: guard(router.go),
    replace: guard(router.replace),
    back: guard(router.back),
    setQuery: guard(router.setQuery),
  };
}

/** A separate component, so that losing the focus does not render the rest of a screen. */
function CrashReportLabel({ title }: { title: string }) {
  const { crashReports } = useDevice();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) crashReports.setScreen(title);
  }, [crashReports, title, isFocused]);
  return null;
}

function removeSearchText(href: string): string {
  const { path, query } = placeOf(href);
  return hrefOf(path, { ...query, q: null });
}

/** Returns `href`. A change to its search text alone is rendered as a transition, so that it cannot delay typing. */
function useDeferredSearch(href: string): string {
  const deferredHref = useDeferredValue(href);
  return href === deferredHref || removeSearchText(href) === removeSearchText(deferredHref) ? deferredHref : href;
}

export function ScreenHost({ route: { key, params }, navigation }: StackedProps) {
  const { user } = useSession();
  const { crashReports } = useDevice();
  const insets = useSafeAreaInsets();
  const fragment = useAddressFragment();
  const appRouter = useRouter();
  const router = useMemo(() => whileFocused(appRouter, navigation.isFocused), [appRouter, navigation]);
  const href = useDeferredSearch(params.href);
  const route = useMemo(() => {
    const place = placeOf(href + fragment);
    return { ...place, key, params: matchPath(screenAt(place.path)?.path ?? '', place.path) ?? {} };
  }, [href, fragment, key]);
  const { title, content } = contentAt(route.path, user?.role);

  const isDesk = useDesk();
  const isMenuScreen = user !== null && isInMenu(user.role, route.path);
  const isTopLevel = isDesk ? isMenuScreen : user !== null && tabsFor(user.role).includes(route.path);
  const placeholder = user && <ScreenPlaceholder title={title} hasBack={!isTopLevel} />;

  return (
    <RouterContext value={router}>
      <RouteContext value={route}>
        <CrashReportLabel title={title} />
        {!user && <Masthead />}
        {user && <SearchShortcut />}
        <View role="main" style={{ flex: 1, paddingBottom: user ? 0 : insets.bottom }}>
          <ConnectionBar />
          <ErrorBoundary key={route.path + fragment} crashReports={crashReports}>
            <DefaultBackContext value={isMenuScreen && !isTopLevel ? paths.more : undefined}>
              <AfterPaint placeholder={placeholder}>{content}</AfterPaint>
            </DefaultBackContext>
          </ErrorBoundary>
        </View>
      </RouteContext>
    </RouterContext>
  );
}
