const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Without this, edits to src/ do not trigger Fast Refresh.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
