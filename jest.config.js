/** Packages that publish ES modules or Flow, as patterns of their names. */
const UNTRANSPILED_PACKAGES = [
  '[^/]*react-native[^/]*',
  '@[^/]+/react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@?firebase',
  'uuid',
  'p-limit',
  'p-retry',
  'yocto-queue',
  'is-network-error',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: 'react-native',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    roots: ['<rootDir>/test/native'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/native/support/mockNativeModules.js',
    ],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  // With an empty cache, Babel transforms the lazily loaded screens inside a test.
  testTimeout: 600_000,
};
