const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const APP_FILES = ['App.tsx', 'index.ts', 'src/**'];
const TEST_FILES = ['**/__tests__/**', '**/*.test.*'];

const fakeImports = {
  regex: '(^|/)(dev|test|e2e)/',
  message: 'The app must not import dev/, test/ or e2e/. Fakes are passed in through Services.',
};

const testImports = {
  regex: '(^|/)(test|e2e)/',
  message: 'dev/ must not import test/ or e2e/. Tests import dev/, never the reverse.',
};

const deviceImports = {
  group: [
    '**/modules/**',
    '**/services/device/**',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    'expo-background-task',
    'expo-constants',
    'expo-crypto',
    'expo-file-system',
    'expo-haptics',
    'expo-keep-awake',
    'expo-linking',
    'expo-localization',
    'expo-network',
    'expo-sensors',
    'expo-speech',
    'expo-splash-screen',
    'expo-task-manager',
    'react-native-vision-camera',
    'react-native-worklets-core',
  ],
  message: 'Only src/services/device may import modules/ or a device-only library.',
};

const impureImports = {
  regex:
    '^(@?react|@?expo|zustand)|/(services|store|storage|screens|components|hooks|navigation|theme|i18n)/',
  message: 'src/domain must stay pure: no React, React Native, service, storage or store import.',
};

/** Imports run downward only: from screens and navigation to hooks, then the store, then i18n. */
function forbidUpwardImports(directoryNames) {
  return {
    regex: `^\\.\\./(.*/)?(${directoryNames.join('|')})/`,
    message: `This directory must not import a higher layer: ${directoryNames.join(', ')}.`,
  };
}

const VIEW_DIRECTORIES = ['components', 'navigation', 'screens'];

const dateFnsRootImport = {
  name: 'date-fns',
  allowTypeImports: true,
  message: "Import each function by its subpath, such as 'date-fns/addDays'. The root bundles all.",
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: [dateFnsRootImport], patterns }] },
  };
}

const TEXT_ATTRIBUTE =
  'JSXAttribute[name.name=/^(title|subtitle|label|message|placeholder|header|footer|aria-label|accessibilityHint)$/]';
const WORD = '/[A-Za-z]{2}/';

const literalText = {
  selector: [
    `JSXText[value=${WORD}]`,
    `${TEXT_ATTRIBUTE} > Literal[value=${WORD}]`,
    `:matches(JSXElement, ${TEXT_ATTRIBUTE}) > JSXExpressionContainer > Literal[value=${WORD}]`,
    `:matches(JSXElement, ${TEXT_ATTRIBUTE}) > JSXExpressionContainer > TemplateLiteral > TemplateElement[value.raw=${WORD}]`,
  ].join(', '),
  message: 'User-visible text must come from src/i18n through getText().',
};

const literalColor = {
  selector: 'Literal[value=/^(#[0-9A-Fa-f]{3,8}$|rgba?\\()/]',
  message: 'Colors must come from src/theme.',
};

const unguardedPressable = {
  selector: 'JSXOpeningElement[name.name=/^(Pressable|Touchable\\w+)$/]',
  message: 'Use GuardedPressable or PressableScale, so that a double tap presses one control.',
};

// scripts/iosChecks/swiftPrivacy.ts applies the next three rules to Swift.
const networkingApi = {
  selector: 'Identifier[name=/^(fetch|XMLHttpRequest|WebSocket)$/]',
  message: 'The app must use no networking API. Only StoreKit uses the network.',
};

const recordingApi = {
  selector: ':matches(Identifier, JSXIdentifier)[name=/takePhoto|takeSnapshot|startRecording/]',
  message: 'The app must not record the camera. Frames stay in memory.',
};

const WEB_ADDRESS = '/https?:/';

const webAddress = {
  selector: `Literal[value=${WEB_ADDRESS}], TemplateElement[value.raw=${WEB_ADDRESS}]`,
  message: 'Only the files in WEB_ADDRESS_FILES may name a web address.',
};

const WEB_ADDRESS_FILES = [
  'src/screens/paidTier/LegalFooter.tsx',
  'src/services/device/redeemOfferCode.ts',
];

function restrictSyntax(files, selectors) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        literalText,
        unguardedPressable,
        networkingApi,
        recordingApi,
        ...selectors,
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['ios', '**/dist', '**/.expo', '**/.build', 'coverage', 'test-results']),
  expoConfig,
  {
    rules: {
      // TypeScript checks this, and the rule parses every imported library.
      'import/namespace': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: [...TEST_FILES, 'test/**', 'e2e/**'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json' },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-empty': 'error',
      'no-restricted-globals': ['error', 'window', 'document'],
      'no-restricted-properties': ['error', { object: 'Platform', property: 'OS' }],
    },
  },
  restrictSyntax([...APP_FILES, 'modules/*/src/**'], [webAddress]),
  restrictSyntax(['src/screens/**'], [webAddress, literalColor]),
  restrictSyntax(WEB_ADDRESS_FILES, [literalColor]),
  restrictImports(['dev/**'], [testImports]),
  restrictImports(APP_FILES, [fakeImports, deviceImports]),
  restrictImports(['index.ts', 'src/services/device/**'], [fakeImports]),
  restrictImports(['src/domain/**'], [fakeImports, deviceImports, impureImports]),
  restrictImports(
    ['src/hooks/**'],
    [fakeImports, deviceImports, forbidUpwardImports(VIEW_DIRECTORIES)],
  ),
  restrictImports(
    ['src/store/**'],
    [fakeImports, deviceImports, forbidUpwardImports([...VIEW_DIRECTORIES, 'hooks'])],
  ),
  restrictImports(
    ['src/i18n/**'],
    [fakeImports, deviceImports, forbidUpwardImports([...VIEW_DIRECTORIES, 'hooks', 'store'])],
  ),
]);
