/** Dependencies that are published as ES modules or as untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'kdbush',
  'lucide-react-native',
  'react-native[^/]*',
  'react-redux',
  'redux-persist/es',
  'standard-navigation',
  'supercluster',
  'uuid',
];

const sharedOptions = {
  setupFilesAfterEnv: ['<rootDir>/test/support/fail-on-console.ts'],
  transform: { '\\.(js|mjs|ts|tsx)$': '<rootDir>/test/support/transformer.js' },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {
  // The first test of a file also pays for transforming lazily loaded modules.
  testTimeout: 60_000,
  // On two cores, the default would leave one idle.
  maxWorkers: 2,
  testSequencer: '<rootDir>/test/support/sequencer.js',
  projects: [
    {
      ...sharedOptions,
      displayName: 'console',
      roots: ['<rootDir>/web'],
      testEnvironment: 'node',
    },
    {
      ...sharedOptions,
      displayName: 'client-core',
      roots: ['<rootDir>/client-core'],
      testEnvironment: 'node',
    },
    {
      ...sharedOptions,
      displayName: 'phone',
      roots: ['<rootDir>/test'],
      preset: '@react-native/jest-preset',
      resolver: '<rootDir>/test/support/resolver.js',
      setupFiles: [
        '@shopify/flash-list/jestSetup',
        'react-native-gesture-handler/jestSetup',
      ],
      setupFilesAfterEnv: [
        '<rootDir>/test/support/setup.ts',
        ...sharedOptions.setupFilesAfterEnv,
      ],
    },
  ],
};
