const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

const SUBJECTS = ['reviews', 'photos', 'places', 'lists', 'importing', 'map', 'people', 'inbox', 'account', 'archive'];

// A folder may import from its own layer and from those below it.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['lib/boot'],
  ['lib/sync'],
  SUBJECTS.map((subject) => `lib/${subject}`),
  ['lib/db', 'lib/device', 'lib/remote'],
  ['lib/base'],
  ['theme', 'locales', 'constants'],
];

const filesIn = (folders) => folders.map((folder) => `${folder}/**/*.{ts,tsx}`);

const importRules = LAYERS.flatMap((layer, depth) =>
  layer.map((folder) => {
    const above = [...LAYERS.slice(0, depth).flat(), 'dev', 'scripts', '__tests__'];
    const patterns = [
      { group: above.map((name) => `@/${name}/*`), message: 'Imports run one way: see docs/architecture.md.' },
      { group: ['../*'], message: 'Leave a folder through the @/ alias, so that the import rule can see it.' },
    ];
    if (folder !== 'lib/remote')
      patterns.push({ group: ['@supabase/*'], message: 'Only lib/remote talks to the SDK.' });
    if (!folder.startsWith('lib/'))
      patterns.push({ group: ['@/lib/remote/*'], allowTypeImports: true, message: 'Go through a subject in lib/.' });
    return { files: filesIn([folder]), rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
  }),
);

module.exports = defineConfig([
  { ignores: ['dist', '.builds', '.expo', 'test-results', 'expo-env.d.ts'] },
  expo,
  {
    // TypeScript checks all of these, far faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'named',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/ban-ts-comment': 'error' },
  },
  ...importRules,
  {
    files: filesIn(LAYERS.flat()),
    rules: {
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'no-console': ['error', { allow: ['warn'] }],
    },
  },
  {
    files: filesIn(LAYERS.flat().filter((folder) => folder !== 'theme')),
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]', message: 'Colours live in theme/.' },
        { selector: 'TSAsExpression > TSNeverKeyword', message: 'Fix the type instead.' },
      ],
    },
  },
  { files: filesIn(['app', 'components']), ...i18next.configs['flat/recommended'] },
]);
