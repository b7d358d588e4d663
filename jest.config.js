const EMULATOR_SUITES = ['rules', 'functions', 'sync'];

// These packages publish ES modules only.
const TRANSFORMED_PACKAGES =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@shopify|@gorhom|@point-of-sale|jose|saxen';

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'android' } }] },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES}))`],
    modulePathIgnorePatterns: ['/dist/'],
  };
}

function createScreenProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: 'node',
    testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
    setupFilesAfterEnv: ['<rootDir>/test/support/setupScreens.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES}))`],
    modulePathIgnorePatterns: ['/dist/'],
  };
}

const screenTests = ['<rootDir>/src/**/*.test.tsx', '<rootDir>/test/screens/**/*.test.tsx'];

module.exports = {
  // With an empty cache, the first screen test also transforms every route.
  testTimeout: 300_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('unit', [
      '<rootDir>/{src,functions/src,plugins}/**/*.test.ts',
      '<rootDir>/test/{simulation,printing,release}/**/*.test.ts',
    ]),
    {
      ...createNodeProject('emulator', [`<rootDir>/test/{${EMULATOR_SUITES}}/**/*.test.ts`]),
      setupFiles: ['<rootDir>/test/support/disableKeepAlive.ts'],
    },
    createScreenProject('android', [...screenTests, '<rootDir>/test/acceptance/**/*.test.tsx']),
    createScreenProject('ios', screenTests),
  ],
};
