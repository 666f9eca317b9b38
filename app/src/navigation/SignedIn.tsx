import type { Role } from '@compliance/domain/users/roles';
import { useCallback, useEffect } from 'react';
import { PeopleProvider } from '../records/PeopleProvider';
import { useDevice } from '../sync';
import { useDesk } from '../ui';
import { currentItem, listOpenableScreens, mayOpen, menuFor, screenAt, tabAt, tabsFor } from './catalogue';
import { placeOf } from './href';
import { preloadScreens } from './LazyScreen';
import { OpenableContext } from './router';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';

export function SignedIn({ role }: { role: Role }) {
  const { TabNavigator } = useDevice();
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

  function renderMenu(currentHref: string) {
    const { path } = placeOf(currentHref);
    if (desk) return <Sidebar currentPath={currentItem(menuFor(role), path)?.path} />;
    return <TabBar currentPath={tabAt(role, path)} />;
  }

  return (
    <OpenableContext value={openable}>
      <PeopleProvider>
        <TabNavigator tabPaths={tabsFor(role)} menuPosition={desk ? 'left' : 'bottom'} renderMenu={renderMenu} />
      </PeopleProvider>
    </OpenableContext>
  );
}
