const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const APP_FILES = ['index.ts', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];
const CONTRACT_FILES = ['contract/**/*.ts'];
const SERVER_FILES = ['server/**/*.ts'];
const OFFICE_FILES = ['office/**/*.{ts,tsx}'];

function forbidDirectories(...directories) {
  const names = directories.join('|');
  return {
    regex: `^((\\.\\.?/)+(${names})/|@rumbu/(${names})(/|$))`,
    message: 'The app, the server and the office share code only through @rumbu/contract.',
  };
}

const NO_TOOLING = {
  regex: '^(\\.\\.?/)+(dev|test)/',
  message: 'Product code does not import from dev/ or test/.',
};
const NO_APP = { regex: '^@/', message: 'Only the app imports from src/.' };
const NO_AXIOS = { regex: '^axios$', message: 'Call the API through src/services/.' };
const NO_REACT = { regex: '^(react|react-native)$', message: 'src/offline/ is free of React.' };
const NO_BARREL = {
  regex: '^(date-fns|@expo/vector-icons)$',
  message: 'Import by path to keep the bundle small.',
};
const APP_BOUNDARY = [NO_TOOLING, NO_BARREL, forbidDirectories('server', 'office')];

// Browsers and Jest accept such text, and a phone reports an error.
const NO_TEXT_OUTSIDE_TEXT = {
  selector:
    ":matches(JSXFragment, JSXElement[openingElement.name.name!='Text']) > " +
    ':matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])',
  message: 'Put text inside <Text>.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function checkTypes(files, project) {
  return {
    files,
    languageOptions: { parserOptions: { project } },
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommendedTypeChecked.map((c) => c.rules)),
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.cache/',
    '**/expo-env.d.ts',
    'android/',
    'ios/',
    'test-results/',
  ]),
  expoConfig,
  {
    // TypeScript and the test runners already resolve every import; these rules parse them again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  checkTypes(APP_FILES, './tsconfig.json'),
  checkTypes([...SERVER_FILES, ...CONTRACT_FILES], './server/tsconfig.json'),
  checkTypes(OFFICE_FILES, './office/tsconfig.json'),
  { files: APP_FILES, rules: { 'no-restricted-syntax': ['error', NO_TEXT_OUTSIDE_TEXT] } },
  restrictImports(APP_FILES, [...APP_BOUNDARY, NO_AXIOS]),
  restrictImports(['src/services/api.ts'], APP_BOUNDARY),
  restrictImports(['src/offline/**'], [...APP_BOUNDARY, NO_AXIOS, NO_REACT]),
  restrictImports(CONTRACT_FILES, [
    NO_TOOLING,
    NO_APP,
    forbidDirectories('server', 'office', 'src'),
  ]),
  restrictImports(SERVER_FILES, [NO_TOOLING, NO_APP, forbidDirectories('office', 'src')]),
  restrictImports(OFFICE_FILES, [NO_TOOLING, NO_APP, forbidDirectories('server', 'src')]),
]);
