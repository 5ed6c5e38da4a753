const expo = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}']
const FEATURES = ['./src/draft', './src/join', './src/library', './src/settings', './src/stores']
const VIEWS = ['./app', './src/components', './src/context', './src/hooks']

/** Each zone forbids the files in `target` to import from `from`. */
const importZones = [
  { target: ['./index.tsx', './app', './src', './modules', './plugins'], from: ['./dev', './test'] },
  { target: ['./app', './src'], from: './modules' },
  { target: [...VIEWS, ...FEATURES, './src/storage', './src/App.tsx'], from: './src/services/device' },
  { target: ['./src/components', './src/context', './src/hooks'], from: './app' },
  { target: VIEWS, from: './src/storage' },
  { target: FEATURES, from: VIEWS },
  { target: './src/storage', from: [...VIEWS, ...FEATURES] },
  { target: ['./src/services', './modules'], from: [...VIEWS, ...FEATURES, './src/storage'] },
  { target: './modules', from: './src/services/device' },
  { target: ['./src/lib', './src/theme'], from: [...VIEWS, ...FEATURES, './src/storage', './src/services'] }
]

module.exports = defineConfig([
  globalIgnores([
    'android',
    'ios',
    '**/dist',
    '**/.expo',
    '.cache',
    'dev/public/generated',
    'dev/public/serviceWorker.js',
    'test-results'
  ]),
  expo,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }]
    }
  },
  {
    files: ['src/{draft,join,library,settings,stores,storage,lib}/**', 'src/services/*.ts', 'modules/joiner/src/**'],
    ignores: ['modules/joiner/src/nativeEncoder.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|@expo|@react-native)', message: 'This layer is plain TypeScript.' }] }
      ]
    }
  }
])
