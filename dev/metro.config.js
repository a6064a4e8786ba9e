const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Expo's dev server calls this on every reload, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  const promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return { promise, ...resolvers };
};

const config = getDefaultConfig(__dirname);

// Without this, Metro serves stale copies of the files in src/.
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList = [config.resolver.blockList, /\/server\/\.venv\//].flat();

module.exports = config;
