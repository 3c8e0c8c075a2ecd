const NATIVE_MODULES = [
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  'react-native-config',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-mmkv',
  'react-native-sensors',
  'react-native-share',
  'react-native-video',
].map(name => ({name, message: 'Use useDevice(): only src/device/ imports native modules.'}));

const RAW_CONTROLS = [
  {
    name: 'react-native',
    importNames: [
      'Button',
      'Pressable',
      'Text',
      'TouchableHighlight',
      'TouchableOpacity',
      'TouchableWithoutFeedback',
    ],
    message: 'Use @/components, which enforce a label, a role, the target size and the theme.',
  },
];

const DEV_IMPORTS = [{group: ['**/dev/**'], message: 'The release must build without dev/.'}];

const FUNCTION_STYLE = {
  selector:
    'JSXOpeningElement[name.name=/Pressable$/] > JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
  message: "NativeWind's native runtime drops a function style. Use an active: class.",
};

const WEB_BRANCH = {
  selector: [
    'BinaryExpression[left.property.name="OS"][right.value="web"]',
    'CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
  ].join(', '),
  message: 'src/ is written for the phone. Browser code belongs in dev/preview/.',
};

function restrictImports(paths) {
  return {'no-restricted-imports': ['error', {paths, patterns: DEV_IMPORTS}]};
}

const TEST_FILES = ['*.test.ts', '*.test.tsx'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/android', '/ios', '/server/.venv', '/.dev', '/dist', '/src/api/generated'],
  rules: {
    'react-hooks/exhaustive-deps': 'error',
    'no-restricted-syntax': ['error', FUNCTION_STYLE],
    // `void` marks a promise that is deliberately not awaited.
    'no-void': 'off',
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    // Measured sizes, insets and theme colours cannot be classes.
    'react-native/no-inline-styles': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/consistent-type-imports': ['error', {disallowTypeAnnotations: false}],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-shadow': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', varsIgnorePattern: '^_'},
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        ...restrictImports([...NATIVE_MODULES, ...RAW_CONTROLS]),
        'no-restricted-globals': ['error', 'document', 'localStorage', 'navigator', 'window'],
        'no-restricted-syntax': ['error', FUNCTION_STYLE, WEB_BRANCH],
      },
    },
    {
      files: ['src/device/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(RAW_CONTROLS),
    },
    {
      files: ['src/components/{Pressable,Text}.tsx', 'src/modals/BottomSheet.tsx'],
      rules: restrictImports(NATIVE_MODULES),
    },
    {
      files: ['src/**/*.web.*'],
      rules: {
        'no-restricted-syntax': ['error', {selector: 'Program', message: WEB_BRANCH.message}],
      },
    },
    {files: ['dev/**', 'e2e/**', 'scripts/**', 'server/**'], env: {browser: true, node: true}},
    {files: ['dev/testing/**'], env: {jest: true}},
  ],
};
