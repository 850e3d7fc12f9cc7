// Serves the preview as a production build, without React's development checks.
const {mergeConfig} = require('@react-native/metro-config');
const devConfig = require('../../dev/metro.config');

function rewriteRequestUrl(url) {
  return devConfig.server
    .rewriteRequestUrl(url)
    .replace(/\.bundle\?platform=web$/, '$&&dev=false');
}

module.exports = mergeConfig(devConfig, {server: {rewriteRequestUrl}});
