const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { readdirSync } = require('node:fs');

// Imports run down this list and never up it.
const LAYERS = [
  'shell',
  'features',
  'parts',
  'ui',
  'store',
  'storage',
  'catalogue',
  'platform',
  'i18n',
  'domain',
];
const ALSO_FORBIDDEN = {
  features: ['storage'],
  parts: ['storage'],
  ui: ['store', 'storage', 'catalogue'],
};
const FEATURES = readdirSync(`${__dirname}/src/features`);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: [...LAYERS.slice(0, index + 1), ...(ALSO_FORBIDDEN[layer] ?? [])].map((name) => `./src/${name}`),
    message: 'Imports run downward: see docs/architecture.md.',
  })),
  ...FEATURES.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
    message: 'Features do not import one another: move the shared part down.',
  })),
];

const WHOLE_LIBRARIES = ['lucide-react-native', 'date-fns', 'date-fns/locale'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by path: Metro would bundle the whole library.',
}));

const HEAVY_ON_THE_WEB = {
  name: 'react-native',
  importNames: ['View', 'Text'],
  message: 'Import it from platform/view, whose web twin draws it with less work.',
};

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'test-results', 'coverage']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    // tsc checks imported names, and these rules would parse every dependency again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**', '**/*.test.*'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: WHOLE_LIBRARIES }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    },
  },
  {
    files: ['src/{shell,features,parts,ui}/**'],
    rules: { 'no-restricted-imports': ['error', HEAVY_ON_THE_WEB] },
  },
  {
    files: ['src/domain/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', 'zustand*', 'node:*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now'], MemberExpression[object.name='Math'][property.name='random']",
          message: 'Rules take the time and ids as arguments.',
        },
      ],
    },
  },
]);
