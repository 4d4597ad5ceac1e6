// Node and browsers implement these APIs, so neither Jest nor the preview detects their use.
const HERMES_MESSAGE = 'Hermes does not implement it on both platforms.';
const BROWSER_MESSAGE = 'src/ targets the phone. Browser-specific code belongs in dev/.';

const BROWSER_GLOBALS = [
  'alert',
  'confirm',
  'crypto',
  'document',
  'history',
  'indexedDB',
  'localStorage',
  'location',
  'matchMedia',
  'navigator',
  'sessionStorage',
  'window',
  'Worker',
];

const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'formatRange' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'],
  },
];

const phoneRuntimeConfig = {
  rules: {
    'no-restricted-globals': [
      'error',
      {
        globals: BROWSER_GLOBALS.map((name) => ({ name, message: BROWSER_MESSAGE })),
        checkGlobalObject: true,
      },
    ],
    'no-restricted-properties': [
      'error',
      ...PROPERTIES_MISSING_IN_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
    ],
    'no-restricted-syntax': [
      'error',
      { selector: 'Literal[value="web"], Property[key.name="web"]', message: BROWSER_MESSAGE },
      {
        // `no-empty` accepts a block that contains only a comment.
        selector: 'CatchClause > BlockStatement[body.length=0]',
        message: 'A phone has no console. Show the error to the user or rethrow it.',
      },
    ],
  },
};

module.exports = { phoneRuntimeConfig };
