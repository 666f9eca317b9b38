import { examiners } from '@compliance/domain/exports/run';
import { admins, managers, overseers, type Role } from '@compliance/domain/users/roles';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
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
  { path: '/settings/privacy', title: 'Privacy', icon: Lock, hint: 'What this app keeps, and where it goes' },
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
    hint: 'Name, state, incident contact and on-call number',
  },
  {
    path: '/settings/lists',
    title: 'Sites and kinds',
    roles: admins,
    icon: List,
    hint: 'The names that forms offer first',
  },
  {
    path: '/settings/complaint-page',
    title: 'Public complaint page',
    roles: overseers,
    icon: QrCode,
    hint: 'Its link and QR poster',
  },
  {
    path: '/settings/complaint-targets',
    title: 'Complaint targets',
    roles: admins,
    icon: Timer,
    hint: 'Days to acknowledge and to resolve',
  },
  {
    path: '/standards',
    title: 'Practice Standards',
    roles: admins,
    icon: BadgeCheck,
    hint: 'Your registration groups, and the standards that follow',
  },
  {
    path: '/standards/dates',
    title: 'Registration dates',
    roles: admins,
    icon: CalendarDays,
    hint: 'For the mid-term audit and the renewal window',
  },
  {
    path: '/settings/holidays',
    title: 'Public holidays',
    roles: overseers,
    icon: CalendarOff,
    hint: 'The days that deadlines skip',
  },
  {
    path: '/positions',
    title: 'Positions',
    roles: managers,
    icon: IdCard,
    hint: 'The credentials that each one needs',
  },
  {
    path: '/workers/template',
    title: 'Onboarding template',
    roles: admins,
    icon: ListChecks,
    hint: 'The checklist that a new worker starts with',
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
  {
    path: '/integrity',
    title: 'Integrity',
    roles: examiners,
    icon: ShieldCheck,
    hint: 'Whether records and files still match the log',
  },
];
