const path = require('node:path');

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  '@bugsnag',
  '@uiw',
  '@maplibre',
];

function createProject(workspace, platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    caller: { name: 'metro', bundler: 'jest', platform },
    configFile: path.join(__dirname, 'mobile/babel.config.js'),
  };
  return {
    displayName: `${workspace}-${platform}`,
    roots: [`<rootDir>/${workspace}`],
    testMatch: [`<rootDir>/${workspace}/tests/**/*.test.{ts,tsx}`],
    testEnvironment: '<rootDir>/mobile/tests/support/serverEnvironment.mjs',
    haste: preset.haste,
    resolver: preset.resolver,
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs'],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/mobile/$1' },
    transform: {
      '\\.(m?js|jsx|tsx?)$': ['babel-jest', babelOptions],
      '\\.(css|png|jpg|ttf|otf|xml)$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: preset.setupFiles,
    setupFilesAfterEnv: [`<rootDir>/${workspace}/tests/support/setup.ts`],
  };
}

module.exports = {
  projects: [createProject('mobile', 'ios'), createProject('mobile', 'android'), createProject('watch', 'android')],
  testTimeout: 120_000,
  // Each worker has a database and a connection pool.
  maxWorkers: 3,
  workerIdleMemoryLimit: '2GB',
};
