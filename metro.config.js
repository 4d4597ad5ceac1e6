const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const { getTransformOptions } = require('./scripts/getTransformOptions');

// Expo's default configuration, plus the debug id that matches a crash report to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
config.transformer.getTransformOptions = getTransformOptions;

module.exports = config;
