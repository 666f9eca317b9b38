import { onNode } from './jest.config.js';

// The checks that need more time, or more programs, than `npm test` may ask for.
export default {
  ...onNode,
  testMatch: ['**/*.long.test.ts'],
  testPathIgnorePatterns: ['/node_modules/'],
  testTimeout: 600_000,
  maxWorkers: 1,
};
