import type { Role } from '@compliance/domain/users/roles';
import type { ComponentType } from 'react';
import type { IconShape } from '../ui/Icon';

/** The menu's groups, in order, with their headings. */
export const menuGroups = {
  home: null,
  operations: 'Operations',
  governance: 'Governance',
  oversight: 'Oversight',
  manage: 'Manage',
} as const;

export interface MenuEntry {
  icon: IconShape;
  group: keyof typeof menuGroups;
  /** Its place within the group, lowest first. */
  order: number;
  /** Where the screen's title is too long for a menu. */
  label?: string;
  /** Replaces `label` for a role to which the screen shows something else. */
  labelByRole?: Partial<Record<Role, string>>;
  /** Where fewer roles have it in their menu than may open it. */
  roles?: readonly Role[];
  /** Other paths that count as lying under this entry. */
  also?: readonly string[];
}

export interface ScreenDeclaration {
  /** Such as `/incidents/:id/edit`. */
  path: string;
  /** Names the browser's tab and crash reports, so it holds no record content. */
  title: string;
  /** The roles that may open it, or `signed-out`, or `anyone` whether signed in or not. */
  access: readonly Role[] | 'signed-out' | 'anyone';
  menu?: MenuEntry;
  /** `async () => (await import('./TaskList')).TaskList` */
  load(): Promise<ComponentType>;
}
