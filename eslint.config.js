const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig } = require('eslint/config');

/** From the ground up. A feature imports only those that come before it. */
const FEATURES = [
  'preferences',
  'dictionary',
  'audio',
  'cards',
  'search',
  'study',
  'deck',
  'converter',
  'stats',
  'backup',
  'ai',
  'onboarding',
  'home',
  'settings',
  'shell',
];

const SHIPPED = ['app', 'features', 'shared', 'theme', 'lib', 'index.tsx', 'AppRoot.tsx'];
const TESTS = ['test/**', '**/*.test.*'];

const LAYERS = [
  { target: SHIPPED, from: ['dev', 'test', 'scripts'], message: 'This is not shipped.' },
  { target: ['features', 'shared', 'theme', 'lib'], from: ['app', 'assets/generated'] },
  { target: ['shared', 'theme', 'lib'], from: 'features' },
  { target: ['theme', 'lib'], from: 'shared' },
  { target: 'lib', from: 'theme' },
  ...FEATURES.map((feature, floor) => ({
    target: `features/${feature}`,
    from: 'features',
    except: [
      feature,
      ...FEATURES.slice(0, floor).flatMap((below) => [
        `${below}/index.ts`,
        `${below}/lib/index.ts`,
      ]),
    ],
    message: 'Import only a feature further down, through its index.ts or lib/index.ts.',
  })),
];

const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { object: 'Iterator' },
  ...['RelativeTimeFormat', 'DisplayNames', 'Segmenter', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((rule) => ({ ...rule, message: "The phone's engine lacks this." }));

const REFUSED_SYNTAX = [
  { selector: 'Literal[regex.flags=/v/]', message: "The phone's engine lacks the v flag." },
  {
    selector:
      'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
    message: "The phone's engine lacks iterator helpers. Spread into an array first.",
  },
  {
    selector:
      'Property[key.name=/^(left|right|(margin|padding|border).*(Left|Right).*)$/]:not([shorthand=true])',
    message: 'Use start and end, so that the layout turns for right-to-left languages.',
  },
  { selector: 'Identifier[name="__DEV__"]', message: 'The dev entry hands stand-ins in.' },
];

const TEXT_PROPS = [
  'label',
  'title',
  'body',
  'text',
  'detail',
  'message',
  'placeholder',
  'aria-label',
  'accessibility(Label|Hint)',
  '.*Label',
];

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '**/.expo', 'assets/generated', 'android', 'ios'] },
  expo,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // tsc checks these, and knows more.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(json|png)$', '/assets/generated$'] },
      ],
    },
  },
  {
    files: SHIPPED.map((entry) => (entry.includes('.') ? entry : `${entry}/**/*.{ts,tsx}`)),
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-console': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: LAYERS }],
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
      'no-restricted-syntax': ['error', ...REFUSED_SYNTAX],
      'i18next/no-literal-string': [
        'error',
        { mode: 'jsx-only', 'jsx-attributes': { include: TEXT_PROPS } },
      ],
    },
  },
]);
