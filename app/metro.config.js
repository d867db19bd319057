const { getDefaultConfig } = require('expo/metro-config');

// Expo runs in the directory of the entry that it bundles, and a second entry reuses this file.
const config = getDefaultConfig(process.cwd());

config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');
config.resolver.sourceExts.push('po');
// Without `module`, urql and @hookform/resolvers load as CommonJS, and their dependencies are bundled in both formats.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

module.exports = config;
