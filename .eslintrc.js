// A directory may import only from the layers after its own.
const LAYERS = [
  ['scripts'],
  ['dev'],
  ['index.js'],
  ['navigation'],
  ['bootstrap'],
  ['platform'],
  ['views'],
  ['components'],
  ['helpers'],
  ['store', 'i18n'],
  ['services'],
  ['monitor'],
  ['vision'],
];

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@sayem314/*',
  'expo-asset',
  'expo-localization',
  'expo-location',
  'react-native-device-info',
  'react-native-fast-tflite',
  'react-native-nitro-*',
  'react-native-sensors',
  'react-native-sound',
  'react-native-tts',
  'react-native-vision-camera*',
  '**/modules/*',
];

const deviceLibraryPattern = {
  group: DEVICE_LIBRARIES,
  message: 'Only platform/ imports device libraries and modules/.',
};
const navigationPattern = {
  group: ['react-native-navigation'],
  message: 'Only navigation/ imports react-native-navigation.',
};
const reactPattern = {
  group: ['react', 'react-*'],
  message: 'monitor/ and vision/ are pure TypeScript.',
};

const uiLibRootPath = {
  name: 'react-native-ui-lib',
  message: 'Import one component: the root needs unlinked native modules.',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', {paths: [uiLibRootPath], patterns}],
});

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['/android', '/ios', '/dev/public', 'build'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    ...restrictImports(deviceLibraryPattern, navigationPattern),
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: LAYERS.slice(1).map((target, index) => ({
          target,
          from: LAYERS.slice(0, index + 1).flat(),
        })),
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.*', 'tests/**', 'e2e/**'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['views/**', 'components/**'],
      rules: {'react-native/no-color-literals': 'error'},
    },
    {
      files: ['platform/**', 'dev/preview/**', 'dev/sequence/**'],
      rules: restrictImports(navigationPattern),
    },
    {files: ['navigation/**'], rules: restrictImports(deviceLibraryPattern)},
    {
      files: ['monitor/**', 'vision/**'],
      rules: restrictImports(deviceLibraryPattern, reactPattern),
    },
    {
      files: ['*.test.*', 'tests/**', 'jest.setup.js'],
      env: {jest: true},
      rules: {
        'import/no-restricted-paths': 'off',
        'no-restricted-imports': 'off',
      },
    },
  ],
};
