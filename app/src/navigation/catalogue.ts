import { everyone, type Role } from '@compliance/domain/users/roles';
import { screens } from '../screens';
import type { IconShape } from '../ui';
import { menuGroups, type ScreenDeclaration } from './declaration';
import { isWithin, matchPath, paths } from './href';

export const productName = 'Provider Compliance';

// `/tasks/new` must be tried before `/tasks/:id`.
const paramCount = ({ path }: ScreenDeclaration) => path.split(':').length;
const plainestFirst = [...screens].sort((a, b) => paramCount(a) - paramCount(b));

export function screenAt(path: string): ScreenDeclaration | undefined {
  // No screen's first segment is a parameter, so most screens are ruled out without matching them.
  const prefix = `/${path.split('/')[1] ?? ''}`;
  return plainestFirst.find((screen) => screen.path.startsWith(prefix) && matchPath(screen.path, path));
}

export const needsSignIn = (path: string) => typeof screenAt(path)?.access !== 'string';

export const mayOpen = ({ access }: ScreenDeclaration, role: Role) =>
  typeof access === 'string' ? access === 'anyone' : access.includes(role);

export const listOpenableScreens = (role: Role) => screens.filter((screen) => mayOpen(screen, role));

export interface MenuItem {
  path: string;
  label: string;
  icon: IconShape;
  group: string;
  also?: readonly string[];
}

const buildMenu = (role: Role): MenuItem[] =>
  screens
    .flatMap((screen) => {
      const { menu, path, title } = screen;
      return menu && mayOpen(screen, role) && (menu.roles?.includes(role) ?? true)
        ? { ...menu, label: menu.labelByRole?.[role] ?? menu.label ?? title, path }
        : [];
    })
    .sort((a, b) => a.order - b.order);

const menusByRole = new Map(everyone.map((role) => [role, buildMenu(role)]));

export const menuFor = (role: Role): readonly MenuItem[] => menusByRole.get(role) ?? [];

export const isInMenu = (role: Role, path: string) => menuFor(role).some((item) => item.path === path);

export const grouped = (items: readonly MenuItem[]) =>
  Object.entries(menuGroups)
    .map(([name, heading]) => ({ name, heading, items: items.filter(({ group }) => group === name) }))
    .filter((group) => group.items.length > 0);

/** The item under which a path lies, taking the closest. */
export const currentItem = (items: readonly MenuItem[], path: string): MenuItem | undefined =>
  items
    .filter((item) => [item.path, ...(item.also ?? [])].some((section) => isWithin(section, path)))
    .sort((a, b) => b.path.length - a.path.length)[0];

const tabPaths: Readonly<Record<Role, readonly string[]>> = {
  admin: [paths.home, '/incidents', '/policies', '/tasks'],
  compliance: [paths.home, '/incidents', '/complaints', '/tasks'],
  staff: [paths.home, '/incidents', '/policies', '/tasks'],
  auditor: [paths.home, '/obligations', '/incidents', '/policies'],
};

/** The first screen of each of a phone's tabs. */
export const tabsFor = (role: Role) => [...tabPaths[role], paths.more];

export const tabAt = (role: Role, path: string) => tabPaths[role].find((tab) => isWithin(tab, path)) ?? paths.more;
