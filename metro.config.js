const { getDefaultConfig } = require('expo/metro-config');
const { dirname, join } = require('node:path');

const config = getDefaultConfig(__dirname);
const WEB_ICONS = join(dirname(require.resolve('lucide-react')), '../esm/icons');

// On the web, lucide's own SVG elements draw the same icons with far less work than react-native-svg.
config.resolver.resolveRequest = (context, name, platform) => {
  const icon = platform === 'web' && /^lucide-react-native\/icons\/(.+)$/.exec(name)?.[1];
  return context.resolveRequest(context, icon ? join(WEB_ICONS, `${icon}.mjs`) : name, platform);
};

module.exports = config;
