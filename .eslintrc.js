const LAYERS = [
  'Screens',
  'Components',
  'Controllers',
  'API',
  'Storage',
  'Redux',
  'Core',
  'Platform',
  'Context',
  'Hooks',
  'Themes',
];
const UI_SUPPORT_LAYERS = ['Core', 'Context', 'Hooks', 'Themes'];

const REACT_PACKAGES = {
  group: ['react', 'react-dom', 'react-native', 'react-native-*', 'react-*'],
  message:
    'Controllers and the layers below import neither React nor React Native.',
};
const NATIVE_ONLY_PACKAGES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@op-engineering/op-sqlite',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@sentry/react-native',
    'react-native-file-viewer',
    'react-native-image-picker',
    'react-native-keyboard-controller',
    'react-native-keychain',
    'react-native-nitro-*',
    'react-native-quick-*',
    'react-native-share',
    'react-native-signature-canvas',
    'react-native-vision-camera*',
    'react-native-webview',
  ],
  message: 'Only src/Platform/Native imports native-only packages.',
};
const DRAG_AND_DROP_PACKAGES = {
  group: ['@dnd-kit/*'],
  message: 'Only src/Screens/Portal imports dnd-kit.',
};
const DEVELOPMENT_MODULES = {
  group: ['**/dev/**', '**/e2e/**', '**/bench/**'],
  message: 'Production code does not import development tooling.',
};
const UI_RESTRICTIONS = [NATIVE_ONLY_PACKAGES, DRAG_AND_DROP_PACKAGES];
const LOGIC_RESTRICTIONS = [...UI_RESTRICTIONS, REACT_PACKAGES];

/** Returns an override that lets `directory` import only `allowedLayers`. */
const restrictLayer = (directory, allowedLayers, packageRestrictions) => {
  const ownLayer = directory.split('/')[0];
  const forbiddenLayers = LAYERS.filter(
    layer => layer !== ownLayer && !allowedLayers.includes(layer),
  );
  const layerRestriction = {
    group: forbiddenLayers.flatMap(layer => [
      `../**/${layer}`,
      `../**/${layer}/**`,
    ]),
    caseSensitive: true,
    message: `${ownLayer} may import only: ${allowedLayers.join(', ')}.`,
  };
  return {
    files: [`src/${directory}/**`],
    excludedFiles: ['*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            layerRestriction,
            DEVELOPMENT_MODULES,
            ...packageRestrictions,
          ],
        },
      ],
    },
  };
};

const SCREEN_LAYERS = [
  'Components',
  'Controllers',
  'Redux',
  ...UI_SUPPORT_LAYERS,
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  globals: {
    TextDecoder: 'readonly',
    TextEncoder: 'readonly',
    structuredClone: 'readonly',
    atob: 'readonly',
    btoa: 'readonly',
  },
  ignorePatterns: [
    '/dist/',
    '/.local/',
    '/coverage/',
    '/test-results/',
    '/src/API/generated/',
  ],
  overrides: [
    restrictLayer('Screens', SCREEN_LAYERS, UI_RESTRICTIONS),
    restrictLayer('Screens/Portal', SCREEN_LAYERS, [NATIVE_ONLY_PACKAGES]),
    restrictLayer('Components', UI_SUPPORT_LAYERS, UI_RESTRICTIONS),
    restrictLayer('Hooks', UI_SUPPORT_LAYERS, UI_RESTRICTIONS),
    restrictLayer('Context', UI_SUPPORT_LAYERS, UI_RESTRICTIONS),
    restrictLayer('Themes', ['Core'], UI_RESTRICTIONS),
    restrictLayer(
      'Controllers',
      ['API', 'Storage', 'Redux', 'Core'],
      LOGIC_RESTRICTIONS,
    ),
    restrictLayer('API', ['Core'], LOGIC_RESTRICTIONS),
    restrictLayer('Storage', ['Core'], LOGIC_RESTRICTIONS),
    restrictLayer('Redux', ['Core'], LOGIC_RESTRICTIONS),
    restrictLayer('Core', [], LOGIC_RESTRICTIONS),
    restrictLayer('Platform/Browser', ['Core', 'Themes'], UI_RESTRICTIONS),
    restrictLayer(
      'Platform/Native',
      ['Core', 'Themes'],
      [DRAG_AND_DROP_PACKAGES],
    ),
    {
      files: [
        'src/Platform/Browser/**',
        'src/Screens/Portal/**',
        'src/Components/Portal/**',
        'src/PortalNavigator.js',
        'portal/**',
        'dev/preview/**',
        'e2e/**',
        'bench/**',
      ],
      env: { browser: true },
    },
    {
      files: [
        'dev/**',
        'e2e/**',
        'bench/**',
        '*.test.js',
        '*.config.js',
        '*.mjs',
      ],
      env: { node: true },
    },
    {
      files: ['*.mjs'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    { files: ['dev/testing/**'], env: { jest: true } },
  ],
};
