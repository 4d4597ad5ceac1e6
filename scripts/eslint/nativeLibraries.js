const ADAPTERS = ['src/services/device/**'];

/** Each library that a service wraps, and the files that may import it. */
const IMPORTERS_BY_LIBRARY = {
  '@notifee/react-native': ADAPTERS,
  '@react-native-async-storage/async-storage': ADAPTERS,
  '@react-native-community/datetimepicker': ADAPTERS,
  '@sentry/react-native': ADAPTERS,
  'expo-camera': ADAPTERS,
  'expo-constants': ADAPTERS,
  'expo-contacts': ADAPTERS,
  'expo-crypto': ADAPTERS,
  'expo-file-system': ADAPTERS,
  'expo-haptics': ADAPTERS,
  'expo-image-manipulator': ['src/services/photoCompression.ts'],
  'expo-image-picker': ADAPTERS,
  'expo-localization': ADAPTERS,
  'expo-sharing': ADAPTERS,
  'expo-splash-screen': ADAPTERS,
  'expo-system-ui': ADAPTERS,
};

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

/** Returns the restricted import patterns for `importer`, or for any other file when omitted. */
function getRestrictedPatterns(importer) {
  const libraryPatterns = Object.entries(IMPORTERS_BY_LIBRARY)
    .filter(([, importers]) => !importers.includes(importer))
    .map(([library, importers]) => ({
      group: [library],
      message: `Use its service. Allowed importers: ${importers.join(', ')}.`,
    }));
  return [...COMMON_PATTERNS, ...libraryPatterns];
}

function createImportRules(patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

// A later entry replaces the rule's options, so each entry repeats the common patterns.
const nativeLibraryConfig = [
  { rules: createImportRules(getRestrictedPatterns()) },
  {
    files: ['src/domain/**'],
    rules: createImportRules([...getRestrictedPatterns(), FRAMEWORK_PATTERN]),
  },
  ...[...new Set(Object.values(IMPORTERS_BY_LIBRARY).flat())].map((importer) => ({
    files: [importer],
    rules: createImportRules(getRestrictedPatterns(importer)),
  })),
];

module.exports = { nativeLibraryConfig };
