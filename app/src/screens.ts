import type { ScreenDeclaration } from './navigation';

/** Every feature's screens. */
export const screens: readonly ScreenDeclaration[] = [
  // One line for each feature.
];
