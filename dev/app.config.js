// Expo compiles a config file but not the TypeScript files that it imports.
const { default: createConfig } = require('tsx/cjs/api').require('../app.config.ts', __filename);

// Native projects are generated from the repository root. Here only the router's options apply.
module.exports = (context) => {
  const config = createConfig(context);
  const isRouterPlugin = (plugin) => Array.isArray(plugin) && plugin[0] === 'expo-router';
  return { ...config, plugins: config.plugins.filter(isRouterPlugin) };
};
