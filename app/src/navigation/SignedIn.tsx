import type { Role } from '@compliance/domain/users/roles';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useCallback, useEffect } from 'react';
import { PeopleProvider } from '../records/PeopleProvider';
import { useDesk } from '../ui';
import { currentItem, listOpenableScreens, mayOpen, menuFor, screenAt, tabAt, tabsFor } from './catalogue';
import { placeOf } from './href';
import { preloadScreens } from './LazyScreen';
import { OpenableContext } from './router';
import { ScreenStack } from './ScreenStack';
import { Sidebar } from './Sidebar';
import { hrefIn } from './stack';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

/** One navigator serves both widths, so that turning a tablet loses neither the place nor what was typed. */
export function SignedIn({ role }: { role: Role }) {
  const desk = useDesk();
  useEffect(() => {
    const controller = new AbortController();
    void preloadScreens(listOpenableScreens(role), controller.signal);
    return () => controller.abort();
  }, [role]);
  const openable = useCallback(
    (path: string) => {
      const screen = screenAt(path);
      return screen !== undefined && mayOpen(screen, role);
    },
    [role],
  );
  return (
    <OpenableContext value={openable}>
      <PeopleProvider>
        <Tabs.Navigator
          screenOptions={{ headerShown: false, tabBarPosition: desk ? 'left' : 'bottom' }}
          tabBar={({ state }) => {
            const { path } = placeOf(hrefIn(state));
            return desk ? (
              <Sidebar currentPath={currentItem(menuFor(role), path)?.path} />
            ) : (
              <TabBar currentPath={tabAt(role, path)} />
            );
          }}
        >
          {tabsFor(role).map((tab) => (
            <Tabs.Screen key={tab} name={tab}>
              {() => <ScreenStack first={tab} />}
            </Tabs.Screen>
          ))}
        </Tabs.Navigator>
      </PeopleProvider>
    </OpenableContext>
  );
}
