import type { Role } from '@compliance/domain/users/roles';
import {
  CommonActions,
  DefaultTheme,
  type DocumentTitleOptions,
  type LinkingOptions,
  NavigationContainer,
  type NavigationContainerRef,
  type ParamListBase,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { KeyboardAvoidingView, StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice, useSession } from '../sync';
import { Loading, useTheme } from '../ui';
import { clearAddressFragment } from './address';
import { needsSignIn, productName } from './catalogue';
import { basePath, hrefOf, placeOf } from './href';
import { createJourney } from './journey';
import { type Router, RouterContext } from './router';
import { getScreenTitle } from './ScreenHost';
import { SignedIn } from './SignedIn';
import { hrefIn, pushing, replacing, stateAt } from './stack';

/** `children` draw nothing in place. They run beside every screen, and can use the router. */
export function Navigation({ children }: { children?: ReactNode }) {
  const { status, user, ended } = useSession();
  const [journey] = useState(() => createJourney(needsSignIn));
  const insets = useSafeAreaInsets();
  const { dark } = useTheme();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {status === 'starting' ? (
        <Loading />
      ) : (
        // A new container for each user, so that Back never leads to a screen of the one before.
        <Container
          key={`${user?.id} ${user?.role}`}
          role={user?.role}
          start={() => journey.begin(user?.id, ended)}
          onArrive={journey.visit}
        >
          {children}
        </Container>
      )}
    </KeyboardAvoidingView>
  );
}

function routerOn(container: NavigationContainerRef<ParamListBase>): Router {
  const current = () => hrefIn(container.getRootState());
  // A screen may still ask to move on after signing in or out has taken its container away.
  const whileReady =
    <T,>(move: (given: T) => void) =>
    (given: T) =>
      void (container.isReady() && move(given));
  return {
    go: whileReady((href) => href !== current() && container.dispatch(pushing(href))),
    replace: whileReady((href) => container.dispatch(replacing(href))),
    back: whileReady((otherwise) => {
      const root = container.getRootState();
      const stack = root?.routes[root.index]?.state ?? root;
      container.dispatch(stack?.index ? CommonActions.goBack() : replacing(otherwise));
    }),
    setQuery: whileReady((changes) => {
      const { path, query } = placeOf(current());
      container.dispatch(CommonActions.setParams({ href: hrefOf(path, { ...query, ...changes }) }));
    }),
  };
}

interface ContainerProps {
  role: Role | undefined;
  /** Where to begin, when that is not the address that opened the app. */
  start(): string | undefined;
  onArrive(href: string): void;
  children: ReactNode;
}

function Container({ role, start, onArrive, children }: ContainerProps) {
  const { serverUrl, StackNavigator } = useDevice();
  const { dark, page } = useTheme();
  const container = useNavigationContainerRef<ParamListBase>();
  const router = useMemo(() => routerOn(container), [container]);
  const [ready, setReady] = useState(false);
  const [initialState] = useState(() => {
    const href = start();
    if (href && role) clearAddressFragment();
    return href === undefined ? undefined : stateAt(href, role);
  });
  const linking = useMemo<LinkingOptions<ParamListBase>>(
    () => ({
      prefixes: [serverUrl],
      getStateFromPath: (path) => stateAt(path.slice(basePath.length) || '/', role),
      getPathFromState: (state) => basePath + hrefIn(state),
      getActionFromState: () => undefined,
    }),
    [serverUrl, role],
  );
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: page } }),
    [dark, page],
  );
  const documentTitle = useMemo<DocumentTitleOptions>(
    () => ({
      formatter: (_options, route) =>
        route ? `${getScreenTitle(hrefIn({ routes: [route] }), role)} – ${productName}` : productName,
    }),
    [role],
  );
  const arrive = () => onArrive(hrefIn(container.getRootState()));
  return (
    <RouterContext value={router}>
      <NavigationContainer
        ref={container}
        initialState={initialState}
        linking={linking}
        theme={theme}
        documentTitle={documentTitle}
        onStateChange={arrive}
        onReady={() => {
          arrive();
          setReady(true);
        }}
      >
        {role ? <SignedIn role={role} /> : <StackNavigator firstHref="/" />}
      </NavigationContainer>
      {ready && children}
    </RouterContext>
  );
}
