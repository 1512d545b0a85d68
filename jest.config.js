// Without this, Expo replaces the global fetch with a stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ES_MODULE_PACKAGES = ['immer', 'react-redux', '@reduxjs'];

function createProject(platform, overrides) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
    setupFiles: ['<rootDir>/test/setup/hermesIntl.ts'],
    ...overrides,
  };
}

module.exports = {
  // With a cold cache, a test also transforms React Native's lazy imports, which can take a minute.
  testTimeout: 300_000,
  // Each acceptance file leaves about 150 MB behind, so one process cannot run them all.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('android', { testMatch: ['<rootDir>/(src|dev)/**/*.test.ts?(x)'] }),
    createProject('ios', { testMatch: ['<rootDir>/src/**/*.test.ts?(x)'] }),
    createProject('android', {
      displayName: 'acceptance',
      testMatch: ['<rootDir>/test/acceptance/**/*.test.ts?(x)'],
      globalSetup: '<rootDir>/test/setup/buildDevServer.ts',
      setupFilesAfterEnv: ['<rootDir>/test/setup/acceptance.ts'],
    }),
  ],
};
