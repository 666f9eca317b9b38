import { createNavigatorFactory, StackRouter, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import type { StackNavigatorProps, TabNavigatorProps } from '../../src/device';
import { ScreenHost } from '../../src/navigation/ScreenHost';
import { hrefIn, routeName } from '../../src/navigation/stack';
import { usePaintedValue } from '../../src/ui/painting';

// React Navigation's own views would add a header, a tab bar and animations to the sign-in script, and none is used.

/** A browser's stack is its history, which grows all day, so only the screen in view is rendered. */
function StackView({ children }: { children: ReactNode }) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, { children });
  const currentKey = state.routes[state.index]?.key ?? '';
  // Unmounting a large screen is slow, so the previous one is only hidden until the next has been painted.
  const paintedKey = usePaintedValue(currentKey);
  return render(
    <div className="stack">
      {[...new Set([paintedKey, currentKey])].map((key) => (
        <div key={key} className="screen" aria-hidden={key !== currentKey || undefined}>
          {descriptors[key]?.render()}
        </div>
      ))}
    </div>,
  );
}

type TabViewProps = Omit<TabNavigatorProps, 'tabPaths'> & { children: ReactNode };

function TabView({ menuPosition, renderMenu, children }: TabViewProps) {
  const { state, descriptors, render } = useNavigationBuilder(TabRouter, { children });
  const currentKey = state.routes[state.index]?.key ?? '';
  const menu = renderMenu(hrefIn(state));
  return render(
    <div className="tabs" data-menu={menuPosition}>
      {menuPosition === 'left' && menu}
      <Fragment key={currentKey}>{descriptors[currentKey]?.render()}</Fragment>
      {menuPosition === 'bottom' && menu}
    </div>,
  );
}

const Stack = createNavigatorFactory(StackView)();
const Tabs = createNavigatorFactory(TabView)();

export function StackNavigator({ firstHref }: StackNavigatorProps) {
  return (
    <Stack.Navigator>
      <Stack.Screen name={routeName} component={ScreenHost} initialParams={{ href: firstHref }} />
    </Stack.Navigator>
  );
}

export function TabNavigator({ tabPaths, ...menuProps }: TabNavigatorProps) {
  return (
    <Tabs.Navigator {...menuProps}>
      {tabPaths.map((path) => (
        <Tabs.Screen key={path} name={path}>
          {() => <StackNavigator firstHref={path} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
