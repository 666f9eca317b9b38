import { organisations } from '@compliance/domain/organisation/organisation';
import type { ScreenDeclaration } from '../navigation';

const access = organisations.permissions.update;

export const organisationScreens: ScreenDeclaration[] = [
  {
    path: '/settings/organisation',
    title: 'Organisation',
    access,
    load: async () => (await import('./OrganisationForms')).Details,
  },
  {
    path: '/settings/sign-in-rules',
    title: 'Sign-in rules',
    access,
    load: async () => (await import('./OrganisationForms')).SignInRules,
  },
  { path: '/settings/lists', title: 'Sites and kinds', access, load: async () => (await import('./Lists')).Lists },
];
