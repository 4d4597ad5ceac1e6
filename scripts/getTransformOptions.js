/**
 * Expo's Metro transform options with `inlineRequires`, which evaluates a module at its first use
 * instead of at launch. The preview shares them, so the browser tests cover that evaluation order.
 */
async function getTransformOptions() {
  return { transform: { experimentalImportSupport: true, inlineRequires: true } };
}

module.exports = { getTransformOptions };
