import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/android', '**/ios', '**/test-results']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      // A Playwright fixture declares its dependencies by destructuring, even when it has none.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The compiler and dependency-cruiser check imports. These rules would parse every dependency again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['^nativewind/preset$'] }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'The barrel adds every icon to the bundle. Import lucide-react-native/icons/<name>.',
            },
            {
              name: 'expo-notifications',
              importNames: [
                'getExpoPushTokenAsync',
                'getDevicePushTokenAsync',
                'setAutoServerRegistrationEnabledAsync',
                'subscribeToTopicAsync',
              ],
              message: 'These functions contact a push vendor.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.cjs', '*/**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
