const { getDefaultConfig } = require('expo/metro-config');

// Expo runs in the directory of the entry that it bundles, and a second entry reuses this file.
const config = getDefaultConfig(process.cwd());

config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');
config.resolver.sourceExts.push('po');

module.exports = config;
