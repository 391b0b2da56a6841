// Dependencies that are published as ES modules or JSX only.
const UNTRANSPILED_PACKAGES = [
  '@exodus/bytes',
  '@expo',
  '@gorhom',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'expo',
  'htmlparser2',
  'mime/',
  'pbf',
  'react-native',
  'standard-navigation',
];

const commonOptions = {
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  testPathIgnorePatterns: ['/node_modules/', '/test/interop/'],
  setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsole.js'],
};

const nodeProject = {
  ...commonOptions,
  displayName: 'node',
  testMatch: ['**/*.test.js'],
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', {targets: {node: 'current'}}]],
      },
    ],
  },
};

const createPhoneProject = platformName => ({
  ...commonOptions,
  displayName: platformName,
  preset: `jest-expo/${platformName}`,
  resolver: '<rootDir>/test/support/resolvePhoneModule.cjs',
  testMatch: ['**/*.test.jsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    ...commonOptions.setupFilesAfterEnv,
    '<rootDir>/test/support/setupNativeModules.jsx',
  ],
});

module.exports = {
  projects: [
    nodeProject,
    createPhoneProject('android'),
    createPhoneProject('ios'),
  ],
  testTimeout: 90_000,
};
