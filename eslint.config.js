const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const lingui = require('eslint-plugin-lingui');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const toolingImports = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**'],
  message: 'Shipped code must not import from dev/, test/ or e2e/.',
};
const featureImports = {
  group: ['@/features/**', '**/features/**'],
  message: 'Imports point from features to shared code, never the reverse.',
};
const dateFnsIndex = {
  name: 'date-fns',
  message: 'Import date-fns/NAME: Metro bundles every module of the index.',
};
const replacedComponents = {
  name: 'react-native',
  importNames: ['Alert', 'Text', 'SafeAreaView', 'TouchableOpacity'],
  message: 'Use the equivalent from @/ui, which applies the theme.',
};

module.exports = defineConfig([
  { ignores: ['**/dist', '**/public', '**/.expo', 'server', 'src/i18n/locales', '**/*.d.ts'] },
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', '{app,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [lingui.configs['flat/recommended']],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        { paths: [replacedComponents, dateFnsIndex], patterns: [toolingImports] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'Shipped code has no web branch. Hand a stand-in in through Device.',
        },
        {
          selector: "JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
          message: 'NativeWind discards a function-valued style. Pass an object.',
        },
        {
          selector:
            "JSXElement[openingElement.name.name='Text'] > JSXText[value=/[A-Za-z]{2}/]:not(JSXElement[openingElement.name.name='Trans'] *)",
          message: 'Wrap user-facing text in <Trans> or t``.',
        },
        {
          selector:
            'JSXAttribute[name.name=/^(label|title|subtitle|message|hint|accessibilityLabel)$/] > Literal[value=/[A-Za-z]{2}/]',
          message: 'Wrap user-facing text in t``.',
        },
      ],
    },
  },
  {
    // These run in Node, where `process.env` is a real object and not inlined by the bundler.
    files: ['dev/start.ts', '{e2e,scripts}/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['src/{api,device,i18n,lib,storage,theme,ui}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [dateFnsIndex], patterns: [toolingImports, featureImports] },
      ],
    },
  },
]);
