/** The files in src/services that wrap a native library. No other file may import it. */
const LIBRARIES_BY_ADAPTER = {
  'device/createDeviceServices': [
    '@react-native-async-storage/async-storage',
    'expo-constants',
    'expo-crypto',
  ],
  'device/deviceCamera': ['expo-camera'],
  'device/deviceContactSource': ['expo-contacts'],
  'device/{deviceCrashReporter,crashEvent}': ['@sentry/react-native'],
  'device/deviceDatePicker': ['@react-native-community/datetimepicker'],
  'device/{deviceDocumentStore,devicePhotoStore,copyToUserDirectory}': ['expo-file-system'],
  'device/deviceLocaleSource': ['expo-localization'],
  'device/devicePhotoPicker': ['expo-image-picker'],
  'device/{deviceScheduler,notification*}': ['@notifee/react-native'],
  'device/deviceShareService': ['expo-sharing'],
  'device/deviceSystemUi': ['expo-haptics', 'expo-splash-screen', 'expo-system-ui'],
  'device/fileOperations': ['expo-crypto', 'expo-file-system'],
  photoCompression: ['expo-image-manipulator'],
};

const NATIVE_LIBRARIES = [...new Set(Object.values(LIBRARIES_BY_ADAPTER).flat())];

const COMMON_PATTERNS = [
  {
    group: ['react-dom', 'react-native-web', 'react-native-calendars', 'node:*'],
    message: 'It is not available in a phone build.',
  },
  {
    regex: '^(@expo/vector-icons|@expo-google-fonts/inter)$',
    allowTypeImports: true,
    message: 'The package root bundles every font. Import one family or weight by subpath.',
  },
];

const FRAMEWORK_PATTERN = {
  regex: '^@?(react|expo|reduxjs)',
  message: 'src/domain contains pure rules and imports no UI or state framework.',
};

function createLibraryPattern(allowedLibraries = []) {
  return {
    group: NATIVE_LIBRARIES.filter((library) => !allowedLibraries.includes(library)),
    message: 'Use its service. Only the adapters in scripts/eslint/nativeLibraries.js import it.',
  };
}

/** A later config entry replaces a rule's options, so every entry includes `COMMON_PATTERNS`. */
function createImportRules(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns: [...COMMON_PATTERNS, ...patterns] }] };
}

const nativeLibraryConfig = [
  { rules: createImportRules(createLibraryPattern()) },
  { files: ['src/domain/**'], rules: createImportRules(createLibraryPattern(), FRAMEWORK_PATTERN) },
  ...Object.entries(LIBRARIES_BY_ADAPTER).map(([adapter, libraries]) => ({
    files: [`src/services/${adapter}.{ts,tsx}`],
    rules: createImportRules(createLibraryPattern(libraries)),
  })),
];

module.exports = { nativeLibraryConfig };
