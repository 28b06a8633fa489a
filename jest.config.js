const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@sentry/react-native',
  '@noble',
  'color',
  'standard-navigation',
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, { caller }] = preset.transform['\\.[jt]sx?$'];
  const plugins = [require.resolve('./test/native/support/require-context-plugin.cjs')];
  return {
    ...preset,
    roots: ['<rootDir>/test/native'],
    transform: { '\\.m?[jt]sx?$': ['babel-jest', { caller, plugins }], ...preset.transform },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // React Native's XMLHttpRequest needs the native networking module, so requests use Node's.
      '^axios$': require.resolve('axios'),
    },
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  // The first launch transpiles the whole app.
  testTimeout: 300_000,
};
