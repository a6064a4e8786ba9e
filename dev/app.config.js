// Expo compiles a config file but not the TypeScript files that it imports.
module.exports = require('tsx/cjs/api').require('../app.config.ts', __filename);
