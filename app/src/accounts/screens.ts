import type { ScreenDeclaration } from '../navigation';

const access = 'signed-out';

export const accountScreens: ScreenDeclaration[] = [
  { path: '/sign-in', title: 'Sign in', access, load: async () => (await import('./SignIn')).SignIn },
  { path: '/set-up', title: 'Set up', access, load: async () => (await import('./SetUp')).SetUp },
  {
    path: '/accept-invite',
    title: 'Accept your invitation',
    access,
    load: async () => (await import('./AcceptInvite')).AcceptInvite,
  },
  {
    path: '/forgot-password',
    title: 'Forgot password',
    access,
    load: async () => (await import('./ForgotPassword')).ForgotPassword,
  },
  {
    path: '/reset-password',
    title: 'Choose a new password',
    access,
    load: async () => (await import('./ResetPassword')).ResetPassword,
  },
  {
    path: '/confirm-email',
    title: 'Confirm your e-mail address',
    access: 'anyone',
    load: async () => (await import('./ConfirmEmail')).ConfirmEmail,
  },
];
