import { everyone } from '@compliance/domain/users/roles';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ScreenDeclaration } from '../navigation';

const access = everyone;

export const settingsScreens: ScreenDeclaration[] = [
  {
    path: '/settings',
    title: 'Settings',
    access,
    menu: { icon: SettingsIcon, group: 'manage', order: 30 },
    load: async () => (await import('./Settings')).Settings,
  },
  { path: '/settings/profile', title: 'Profile', access, load: async () => (await import('./Profile')).Profile },
  { path: '/settings/password', title: 'Password', access, load: async () => (await import('./Password')).Password },
  {
    path: '/settings/authenticator',
    title: 'Authenticator app',
    access,
    load: async () => (await import('./Authenticator')).Authenticator,
  },
  { path: '/settings/sign-ins', title: 'Your sign-ins', access, load: async () => (await import('./SignIns')).SignIns },
  { path: '/settings/privacy', title: 'Privacy', access, load: async () => (await import('./Privacy')).Privacy },
];
