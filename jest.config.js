import { availableParallelism } from 'node:os';

export const onNode = {
  testEnvironment: 'node',
  transform: {
    '\\.[cm]?[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } }],
  },
  // Several libraries ship nothing but ES modules.
  transformIgnorePatterns: [],
  testPathIgnorePatterns: ['/node_modules/', '\\.long\\.test\\.ts$'],
  resolver: '<rootDir>/server/test/resolver.cjs',
};

// Neither an organisation's zone nor UTC, so that nothing can lean on the server's own.
process.env.TZ = 'America/St_Johns';

export default {
  // Each worker holds up to 30 connections, and a new PostgreSQL allows 100.
  maxWorkers: Math.min(3, availableParallelism()),
  testTimeout: 60_000,
  projects: [
    { ...onNode, displayName: 'domain', roots: ['<rootDir>/domain'], testMatch: ['**/*.test.ts'] },
    { ...onNode, displayName: 'server', roots: ['<rootDir>/server', '<rootDir>/dev'], testMatch: ['**/*.test.ts'] },
    { ...onNode, displayName: 'app', roots: ['<rootDir>/app'], testMatch: ['**/*.test.ts'] },
  ],
};
