const expoConfig = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')
const typescriptEslint = require('typescript-eslint')

const TEST_FILES = ['**/*.test.{ts,tsx}']

/** Forbids the directories in `target` to import from those in `from`. */
function createZone(target, from) {
  return { target: target.map((name) => `./${name}`), from: from.map((name) => `./${name}`) }
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'screenshots', 'test-results']),
  expoConfig,
  { settings: { 'import/internal-regex': '^@/' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
        },
      ],
      'no-empty': 'error',
    },
  },
  {
    files: ['{app,src,dev,modules,plugins}/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            createZone(['app', 'src', 'index.ts'], ['dev', 'test']),
            createZone(['src'], ['app']),
            createZone(['src/components', 'src/db', 'src/platform', 'src/lib'], ['src/features']),
            createZone(['src/components'], ['src/db']),
            { target: './src/domain', from: './src', except: ['./domain'] },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Text'], message: 'Use @/components/ui/Text.' },
        { name: 'date-fns', message: 'Import one function, such as date-fns/addDays.' },
        { name: '@expo/vector-icons', message: 'Import one icon set.' },
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import one icon, such as lucide-react-native/icons/plus.',
        },
      ],
    },
  },
  { files: ['src/components/ui/Text.tsx'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: ['date-fns'], patterns: [{ regex: '^(react|expo|@expo)' }] },
      ],
    },
  },
])
