import { admins, type Role } from '@compliance/domain/users/roles';
import Building from 'lucide-react-native/icons/building';
import KeyRound from 'lucide-react-native/icons/key-round';
import List from 'lucide-react-native/icons/list';
import Lock from 'lucide-react-native/icons/lock';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import type { IconShape } from '../ui';

/** A line in Settings. */
export interface SettingsEntry {
  path: string;
  title: string;
  /** Who sees it, if not everyone. */
  roles?: readonly Role[];
  icon: IconShape;
  hint: string;
}

export const ownEntries: readonly SettingsEntry[] = [
  { path: '/settings/profile', title: 'Profile', icon: User, hint: 'Your name and e-mail address' },
  { path: '/settings/password', title: 'Password', icon: KeyRound, hint: 'Choose a new one' },
  {
    path: '/settings/authenticator',
    title: 'Authenticator app',
    icon: ShieldCheck,
    hint: 'A code from your phone when you sign in',
  },
  {
    path: '/settings/sign-ins',
    title: 'Your sign-ins',
    icon: MonitorSmartphone,
    hint: 'See your devices, and end a lost one',
  },
  {
    path: '/settings/deletion',
    title: 'Request deletion of my data',
    icon: UserX,
    hint: 'What goes, and what must stay',
  },
];

export const organisationEntries: readonly SettingsEntry[] = [
  {
    path: '/settings/organisation',
    title: 'Organisation',
    roles: admins,
    icon: Building,
    hint: 'Name, state, time zone and incident contact',
  },
  {
    path: '/settings/lists',
    title: 'Sites and kinds',
    roles: admins,
    icon: List,
    hint: 'The names that forms offer first',
  },

  {
    path: '/settings/sign-in-rules',
    title: 'Sign-in rules',
    roles: admins,
    icon: Lock,
    hint: 'Which roles need an authenticator app',
  },
  {
    path: '/deletion-requests',
    title: 'Deletion requests',
    roles: admins,
    icon: UserX,
    hint: 'Complete or reject what users have asked for',
  },
];
