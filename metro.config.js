const { existsSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { SETTING_NAMES } = require('./src/config/settingNames');

const envFilePath = path.join(__dirname, '.env');
if (existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the settings, so a changed value must invalidate the cache.
  cacheVersion: JSON.stringify(SETTING_NAMES.map(name => process.env[name])),
});
