import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const TESTS = ['**/__tests__/**', 'e2e/**', 'apps/mobile/testing/**'];

const NOT_BACKEND = { regex: '(^|/)backend(/|$)', message: 'Apps reach the backend over HTTP only.' };
const NOT_APPS = {
  regex: '(^|/)apps/|^@petcare/(mobile|console)',
  message: 'Shared code belongs in the domain package.',
};

// Each layer of the phone app may import only the layers after it.
const APP_LAYERS = ['app', 'screens', 'components', 'hooks', 'stores', 'services'];

const restrictImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const layersAbove = (index) => ({
  regex: `^(@/|(\\.\\./)+)(${APP_LAYERS.slice(0, index).join('|')})(/|$)`,
  message: `Imports run one way: ${APP_LAYERS.join(' → ')} → domain.`,
});

// Node has these and Hermes does not, so no test would notice them.
const MISSING_IN_HERMES = [
  ...['toSorted', 'toSpliced'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((banned) => ({ ...banned, message: 'Hermes lacks this.' }));

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'apps/mobile/{ios,android,public}/',
    '**/*.generated.*',
    'test-results/',
  ]),
  expo,
  {
    // The compiler already checks these, and they parse every dependency to do it again.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  // Playwright names a fixture's callback `use`, which the hook rules take for React's.
  { files: ['e2e/**', 'backend/**', 'bench/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['apps/mobile/src/**', 'packages/domain/src/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES], 'no-console': 'error' },
  },
  restrictImports(['apps/**'], NOT_BACKEND),
  ...APP_LAYERS.slice(1).map((layer, index) =>
    restrictImports([`apps/mobile/src/${layer}/**`], NOT_BACKEND, layersAbove(index + 1)),
  ),
  restrictImports(['backend/**'], NOT_APPS),
  restrictImports(['packages/domain/**'], NOT_BACKEND, NOT_APPS, {
    regex: '^(node:|react|expo|fastify|drizzle)',
    message: 'The domain package does no I/O and imports no framework.',
  }),
);
