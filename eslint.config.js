const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '{bench,e2e,test}/**'];
const PRODUCTION_FILES = ['index.ts', '{app,components,hooks,services,store,utils}/**/*.{ts,tsx}'];

const LAYER_GLOBS = {
    utils: 'utils/**',
    interfaces: 'services/interfaces/**',
    services: 'services/{*,!(adapters|interfaces)/**}',
    adapters: 'services/adapters/**',
    store: 'store/**',
    hooks: 'hooks/**',
    ui: 'components/ui/**',
    nativeViews: 'components/native/**',
    features: 'components/{*,!(native|navigation|screens|ui)/**}',
    screens: 'components/screens/**',
    navigation: 'components/navigation/**',
    app: 'app/**',
    entry: 'index.{ts,tsx}',
    tooling: '{bench,dev,e2e,plugins,scripts,test}/**',
};

// Below the navigation layer, 'navigation' means route types only: see NAVIGATION_TYPES_ONLY.
const COMPONENT_LAYERS = ['features', 'ui', 'hooks', 'store', 'utils', 'navigation'];

/** The layers that each production layer may import, beside itself. */
const ALLOWED_LAYERS = {
    utils: [],
    interfaces: ['utils'],
    services: ['interfaces', 'utils'],
    adapters: ['interfaces', 'utils'],
    store: ['utils'],
    hooks: ['store', 'services', 'interfaces', 'utils', 'navigation'],
    ui: ['navigation'],
    nativeViews: ['interfaces', 'ui', 'utils', 'navigation'],
    features: COMPONENT_LAYERS,
    screens: COMPONENT_LAYERS,
    navigation: [...COMPONENT_LAYERS, 'screens'],
    app: [...COMPONENT_LAYERS, 'screens', 'services', 'interfaces'],
    entry: ['app', 'services', 'interfaces', 'adapters', 'nativeViews'],
};

const LAYER_ZONES = Object.entries(ALLOWED_LAYERS).map(([layer, allowedLayers]) => ({
    target: LAYER_GLOBS[layer],
    from: Object.keys(LAYER_GLOBS)
        .filter((otherLayer) => otherLayer !== layer && !allowedLayers.includes(otherLayer))
        .map((otherLayer) => LAYER_GLOBS[otherLayer]),
    message: `Layer '${layer}' may import only: ${[layer, ...allowedLayers].join(', ')}.`,
}));

const NAVIGATION_TYPES_ONLY = {
    group: ['**/navigation/*'],
    allowTypeImports: true,
    message: 'Import only route types from components/navigation, with `import type`.',
};

const FRAMEWORK_PACKAGES = {
    regex: '^(@?react|@?expo|@shopify/|nativewind|zustand)',
    message: 'Rules and services run without React or Expo. Pass an adapter instead.',
};

const NATIVE_DIALOGS = {
    name: 'react-native',
    importNames: ['Alert', 'Modal'],
    message: 'Closing the capture activity dismisses native dialogs without an event. Use an overlay in components/ui.',
};

const HERMES_MESSAGE = 'Hermes does not implement this feature.';

const UNSUPPORTED_HERMES_PROPERTIES = [
    { property: 'toSorted' },
    { object: 'Array', property: 'fromAsync' },
    { object: 'Intl', property: 'ListFormat' },
    { object: 'Intl', property: 'PluralRules' },
    { object: 'Intl', property: 'RelativeTimeFormat' },
    { object: 'Intl', property: 'Segmenter' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const PLATFORM_SYNTAX = [
    { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
    { selector: '[callee.name="RegExp"][arguments.1.value=/v/]', message: HERMES_MESSAGE },
    {
        selector: 'BinaryExpression:has(MemberExpression[property.name="OS"]) > Literal[value="web"]',
        message: 'Production code has no web branch. Pass a stand-in from dev/ instead.',
    },
];

const SYSTEM_TIME_SYNTAX = [
    'MemberExpression[object.name="Date"][property.name="now"]',
    'NewExpression[callee.name="Date"][arguments.length=0]',
    'CallExpression[callee.name="dayjs"][arguments.length=0]',
].map((selector) => ({ selector, message: 'Only the clock adapter reads the system time.' }));

const COLOR_PATTERN = String.raw`/#[\da-f]{3,8}\b|\b(rgb|hsl)a?\(/i`;

const COLOR_LITERAL_SYNTAX = [`Literal[value=${COLOR_PATTERN}]`, `TemplateElement[value.raw=${COLOR_PATTERN}]`].map(
    (selector) => ({ selector, message: 'Define colors in components/ui/themeTokens.ts.' }),
);

// A later block replaces the options of an earlier block for the same rule, so narrower blocks repeat them.
module.exports = defineConfig([
    globalIgnores(['**/.expo', '**/dist', 'android', 'ios', 'coverage', 'test-results', '**/*-env.d.ts']),
    expoConfig,
    {
        name: 'Node scripts',
        files: ['**/*.js'],
        languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    },
    {
        name: 'TypeScript',
        files: ['**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/ban-ts-comment': 'error',
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
            // tsc checks namespace members. This rule misses the enums that a package re-exports.
            'import/namespace': 'off',
        },
    },
    {
        name: 'Type-checked source',
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        extends: [typescriptEslint.configs.recommended],
        languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
        rules: {
            '@typescript-eslint/await-thenable': 'error',
            '@typescript-eslint/no-floating-promises': 'error',
            '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
        },
    },
    {
        name: 'Production code',
        files: PRODUCTION_FILES,
        ignores: TEST_FILES,
        rules: {
            'import/no-restricted-paths': ['error', { basePath: __dirname, zones: LAYER_ZONES }],
            'no-restricted-imports': ['error', { paths: [NATIVE_DIALOGS] }],
            'no-restricted-properties': ['error', ...UNSUPPORTED_HERMES_PROPERTIES],
            'no-restricted-syntax': ['error', ...PLATFORM_SYNTAX, ...SYSTEM_TIME_SYNTAX],
        },
    },
    {
        name: 'Clock adapter',
        files: ['services/adapters/systemClock.ts'],
        rules: { 'no-restricted-syntax': ['error', ...PLATFORM_SYNTAX] },
    },
    {
        name: 'Rules and services',
        files: ['{services,utils}/**/*.{ts,tsx}'],
        ignores: [...TEST_FILES, LAYER_GLOBS.adapters],
        rules: { 'no-restricted-imports': ['error', { patterns: [FRAMEWORK_PACKAGES] }] },
    },
    {
        name: 'Views',
        files: ['{app,components}/**/*.{ts,tsx}'],
        ignores: [...TEST_FILES, 'components/ui/themeTokens.ts'],
        rules: {
            'no-restricted-syntax': ['error', ...PLATFORM_SYNTAX, ...SYSTEM_TIME_SYNTAX, ...COLOR_LITERAL_SYNTAX],
        },
    },
    {
        name: 'Route types',
        files: ['{components,hooks}/**/*.{ts,tsx}'],
        ignores: [...TEST_FILES, LAYER_GLOBS.navigation],
        rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [NAVIGATION_TYPES_ONLY] }] },
    },
]);
