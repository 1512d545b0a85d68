const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of src/, outermost first. A layer imports only from itself and later layers. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['api', 'store', 'platform'],
  ['utils', 'theme', 'i18n', 'types'],
];

const SOURCE_IMPORT_PATTERNS = [
  {
    regex: '(^|/)(dev|test)/',
    message: 'src/ must not import from dev/ or test/.',
  },
  {
    regex: '^\\.\\./',
    message: 'Import from another directory through the @/ alias.',
  },
];

const OVERSIZED_PACKAGE_ROOTS = [
  { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Ionicons by path.' },
  { name: '@expo-google-fonts/noto-sans-ethiopic', message: 'Import each font weight by path.' },
  { name: 'zod', message: 'Import zod/v3.' },
];

function createLayerConfig(directories, layerIndex) {
  const outerDirectories = ['App', ...LAYERS.slice(0, layerIndex).flat()];
  const patterns = [
    ...SOURCE_IMPORT_PATTERNS,
    {
      regex: `^@/(${outerDirectories.join('|')})(/(?!generated)|$)`,
      message: `${directories.join(', ')} must not import from ${outerDirectories.join(', ')}.`,
    },
  ];
  if (outerDirectories.includes('api')) {
    patterns.push({
      regex: '^@/api/generated',
      allowTypeImports: true,
      message: `${directories.join(', ')} may import only types from api/generated.`,
    });
  }
  return {
    files: directories.map((directory) => `src/${directory}/**/*.{ts,tsx}`),
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: OVERSIZED_PACKAGE_ROOTS, patterns },
      ],
    },
  };
}

const LETTER = '/[A-Za-z\\u1200-\\u137F]/';
const TEXT_PROPERTY =
  '/^(title|subtitle|label|message|description|placeholder|hint|accessibility(Label|Hint)|aria-label)$/';
const LITERAL_TEXT_MESSAGE = 'Move user-visible text to the i18n resources.';
const LITERAL_COLOR_MESSAGE = 'Use a color token from the theme.';

const RESTRICTED_COMPONENT_SYNTAX = [
  { selector: `JSXText[value=${LETTER}]`, message: LITERAL_TEXT_MESSAGE },
  {
    selector: `JSXElement > JSXExpressionContainer > Literal[value=${LETTER}]`,
    message: LITERAL_TEXT_MESSAGE,
  },
  {
    selector: `JSXAttribute[name.name=${TEXT_PROPERTY}] > Literal[value=${LETTER}]`,
    message: LITERAL_TEXT_MESSAGE,
  },
  {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
    message: LITERAL_COLOR_MESSAGE,
  },
  {
    selector:
      'Property[key.name=/color$/i] > Literal[value=/^(white|black|red|green|blue|gr[ae]y)$/]',
    message: LITERAL_COLOR_MESSAGE,
  },
];

module.exports = defineConfig([
  globalIgnores(['.expo/', 'dist/', 'server/', 'src/api/generated/']),
  expoConfig,
  {
    files: ['*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // tsc already checks these, and each makes ESLint parse the imported packages.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  ...LAYERS.map(createLayerConfig),
  {
    files: ['src/App.tsx', 'src/{navigation,screens,components}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_COMPONENT_SYNTAX] },
  },
]);
