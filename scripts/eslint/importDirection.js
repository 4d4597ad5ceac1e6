/** A layer imports only from the layers listed after it. */
const LAYERS = [
  'src/app',
  'src/features/settings',
  'src/features/backup',
  'src/features/people',
  'src/features/items',
  'src/store',
  'src/shared',
  'src/services',
  'src/domain',
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  LAYERS.slice(0, layerIndex).map((higherLayer) => ({
    target: layer,
    from: higherLayer,
    message: `${layer} is below ${higherLayer} and cannot import from it.`,
  })),
);

const entryPointZones = [
  {
    target: ['src/!(services)/**', 'src/services/*'],
    from: 'src/services/device',
    message: 'Only index.ts imports the device adapters. Use useServices() or the thunk argument.',
  },
  {
    target: ['index.ts', 'src'],
    from: ['dev', 'test', 'e2e', 'bench', 'scripts', 'plugins'],
    message: 'Production source cannot import development code.',
  },
];

const importDirectionConfig = {
  rules: {
    'import/no-restricted-paths': ['error', { zones: [...layerZones, ...entryPointZones] }],
  },
};

module.exports = { importDirectionConfig };
