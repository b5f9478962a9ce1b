const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEV_IMPORTS = { group: ['@dev/*', '**/dev/*'], message: 'Production code must not import dev/.' };
const DEMO_IMPORTS = {
  group: ['@/demo', '@/demo/*', '**/../demo', '**/../demo/*'],
  message: 'Only src/App.tsx and src/root/ may import src/demo.',
};
const TRANSPORT_IMPORTS = {
  group: ['axios', 'socket.io-client'],
  message: 'Use a query or mutation hook from src/api.',
};

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'ios/', 'android/', 'playwright-report/', 'src/api/generated/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks imports; these rules would parse every imported package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  restrictImports(['src/**'], [DEV_IMPORTS, DEMO_IMPORTS, TRANSPORT_IMPORTS]),
  restrictImports(['src/api/**'], [DEV_IMPORTS, DEMO_IMPORTS]),
  restrictImports(['index.ts', 'src/App.tsx', 'src/root/**', 'src/demo/**'], [DEV_IMPORTS, TRANSPORT_IMPORTS]),
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/services/clock.ts'],
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass what differs through Services.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.object.name='Date'][callee.property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Read the time from Services.clock or useNow().',
        },
      ],
    },
  },
]);
