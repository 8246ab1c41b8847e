import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TOOLING_IMPORTS = {
  regex: '^\\..*/(dev|test|e2e|benchmarks|server)/',
  message: 'Client product code imports no tooling and no server code.',
};
const CONSOLE_IMPORTS = {
  regex:
    '^\\..*/web/|^(@crewlight/web|@mantine/|react-dom|react-native-web|maplibre-gl|react-map-gl)',
  message: 'Only the console imports console code and DOM libraries.',
};
const PHONE_IMPORTS = {
  regex: '^\\..*/src/|react-native|^@react-navigation/',
  message: 'Only the phone app imports phone code and React Native libraries.',
};
const CLIENT_CORE_PATH_IMPORTS = {
  regex: '^\\..*/client-core/',
  message: 'Import from @crewlight/client-core.',
};
const DEVICE_IMPORTS = {
  regex:
    '^\\..*/device/|^@(notifee|react-native-community|react-native-firebase)/|^react-native-(background-fetch|bootsplash|config|device-info|keychain|localize|maps|mmkv|permissions)$',
  message:
    'Only src/device imports native libraries, and only index.js imports src/device.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [TOOLING_IMPORTS, CLIENT_CORE_PATH_IMPORTS, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  {
    ignores: [
      'android',
      'ios',
      'server',
      '**/dist',
      '**/generated-*.ts',
      'playwright-report',
      'test-results',
    ],
  },
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['App.tsx', '{src,dev,client-core/src,web/src}/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
    },
  },
  restrictImports(['App.tsx', 'src/**'], [CONSOLE_IMPORTS, DEVICE_IMPORTS]),
  restrictImports(['index.js', 'src/device/**'], [CONSOLE_IMPORTS]),
  restrictImports(['web/src/**'], [PHONE_IMPORTS]),
  restrictImports(['client-core/src/**'], [CONSOLE_IMPORTS, PHONE_IMPORTS]),
);
