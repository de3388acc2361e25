const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

// Without this, edits to src/ do not trigger Fast Refresh.
config.watchFolders = [path.dirname(__dirname)];

// The preview and the browser tests then run the code as production compiles it.
config.transformer.getTransformOptions =
  productionConfig.transformer.getTransformOptions;

module.exports = config;
