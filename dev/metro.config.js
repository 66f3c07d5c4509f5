const path = require('node:path');
const { metroConfigFor } = require('../metro.base');

const config = metroConfigFor(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// SQLite in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
