const { readdirSync } = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Highest layer first. A layer imports only the layers after it. */
const LAYERS = ['app', 'features', 'components', 'core', 'theme', 'lib'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `Imports point one way: ${LAYERS.join(', ')}.`,
}));

const featureZones = readdirSync('src/features').map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'A feature does not import another feature.',
}));

const devZone = {
  target: ['./src', './index.tsx'],
  from: './dev',
  message: 'Production code does not import dev/.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'artifacts', 'server/.venv']),
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones, devZone] }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
]);
