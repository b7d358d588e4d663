const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const SHIPPED_DIRECTORIES = ['./index.ts', './app', './src', './functions/src'];
const UI_DIRECTORIES = ['./src/features', './src/components', './src/theme', './src/i18n'];

const WHOLE_LODASH = { name: 'lodash', message: 'Import lodash/<function>.' };
const PLATFORM_PACKAGES = ['react*', 'expo*', 'firebase*', '@react*', '@expo*'];

// Prettier turns a stray space into {' '}, which a phone cannot render outside Text. Jest does not notice it.
const TEXT_OUTSIDE_TEXT = {
  selector:
    ":matches(JSXFragment, JSXElement[openingElement.name.name!='Text']) > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type='Literal'])",
  message: 'Literal text, including a space, must be a child of Text.',
};

// expo-sqlite leaves this statement open, and its connection then sees no later write. Node does not.
const RAW_GET = {
  selector: "CallExpression[callee.object.name=/^(database|writer)$/][callee.property.name='get']",
  message: 'Use the query builder, or database.values, which read to the end of the result.',
};

const importZones = [
  { target: SHIPPED_DIRECTORIES, from: ['./dev', './test', './bench'] },
  { target: ['./src/!(device)/**', './src/*.tsx', './app', './dev', './functions'], from: './src/device/**' },
  { target: './src', from: ['./app', './functions'] },
  { target: './functions', from: './src', except: ['./domain'] },
  { target: './src/domain', from: './src', except: ['./domain'] },
  { target: './src/database', from: './src', except: ['./database', './domain'] },
  { target: './src/sync', from: UI_DIRECTORIES },
  {
    target: ['./src/components', './src/theme', './src/i18n'],
    from: ['./src/features', './src/sync', './src/database'],
  },
  { target: ['./src/services', './src/device'], from: ['./src/features', './src/sync'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'functions/lib', 'android', 'ios', '**/expo-env.d.ts']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // tsc checks imported names, and these rules parse every dependency to do the same.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': ['error', { paths: [WHOLE_LODASH] }],
      'no-restricted-syntax': ['error', TEXT_OUTSIDE_TEXT, RAW_GET],
    },
  },
  {
    // These options replace the previous block's, so they repeat its restriction.
    files: ['src/{domain,database}/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: [WHOLE_LODASH], patterns: PLATFORM_PACKAGES }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
