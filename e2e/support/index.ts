export { expect } from '@playwright/test';
export { checkScreen } from './check-screen';
export * from './controls';
export { downloaded } from './downloads';
export { signIn, test } from './fixtures';
export * from './sizes';
