const NATIVE_SERVICE_TEST_DIRECTORY = '<rootDir>/test/services/native/';

/** Name prefixes of the packages that are published as ES modules, Flow or JSX. */
const UNCOMPILED_PACKAGE_PREFIXES = [
  '@expo',
  '@flyerhq',
  '@react-native',
  '@shopify/flash-list',
  'color',
  'expo',
  'react-native',
  'standard-navigation',
  'uuid',
];

const sharedOptions = {
  roots: ['<rootDir>/test'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx', `${NATIVE_SERVICE_TEST_DIRECTORY}**/*.test.ts`],
    setupFiles: ['<rootDir>/test/support/library-mocks.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Each screen test file leaves its copy of the app in the worker's heap.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: [NATIVE_SERVICE_TEST_DIRECTORY],
      // The path alias of tsconfig.json, which the jest-expo presets read by themselves.
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      transform: {
        '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
      },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
