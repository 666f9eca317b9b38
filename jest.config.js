import { availableParallelism } from 'node:os';

const testFiles = {
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '\\.long\\.test\\.ts$'],
};

/** Jest's default runner, which loads every module again for each test file. */
export const onNode = {
  ...testFiles,
  testEnvironment: 'node',
  transform: {
    '\\.[cm]?[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } }],
  },
  // Several libraries ship nothing but ES modules.
  transformIgnorePatterns: [],
  resolver: '<rootDir>/server/test/resolver.cjs',
};

/**
 * Loads native ES modules once for each worker, which saves two CPU seconds a server test file. The files of a worker
 * therefore share module state, and this runner ignores `testTimeout`: the test helpers time out by themselves.
 * Only one project may use it, because with two it crashes under `--runInBand`.
 */
const onLightRunner = {
  ...testFiles,
  runner: 'jest-light-runner',
  transform: {},
  setupFiles: ['<rootDir>/server/test/register-tsx.js'],
};

// Neither an organisation's zone nor UTC, so that nothing can lean on the server's own.
process.env.TZ = 'America/St_Johns';

export default {
  // Each worker holds up to 30 connections, and a new PostgreSQL allows 100.
  maxWorkers: Math.min(3, availableParallelism()),
  testTimeout: 60_000,
  projects: [
    { ...onNode, displayName: 'domain', roots: ['<rootDir>/domain'] },
    {
      ...onLightRunner,
      displayName: 'server',
      roots: ['<rootDir>/server', '<rootDir>/dev'],
      globalSetup: '<rootDir>/server/test/global-setup.js',
      globalTeardown: '<rootDir>/server/test/global-teardown.js',
    },
    { ...onNode, displayName: 'app', roots: ['<rootDir>/app'] },
  ],
};
