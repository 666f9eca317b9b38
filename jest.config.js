const onNode = {
  testEnvironment: 'node',
  transform: {
    '\\.[cm]?[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } }],
  },
  // Several libraries ship nothing but ES modules.
  transformIgnorePatterns: [],
  resolver: '<rootDir>/server/test/resolver.cjs',
};

export default {
  testTimeout: 60_000,
  projects: [
    { ...onNode, displayName: 'domain', roots: ['<rootDir>/domain'], testMatch: ['**/*.test.ts'] },
    { ...onNode, displayName: 'server', roots: ['<rootDir>/server', '<rootDir>/dev'], testMatch: ['**/*.test.ts'] },
    { ...onNode, displayName: 'app', roots: ['<rootDir>/app'], testMatch: ['**/*.test.ts'] },
  ],
};
