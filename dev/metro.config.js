// Adds the browser preview and the state gallery to the phone's configuration.
const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  const webContext = {
    ...context,
    mainFields: ['browser', 'module', 'main'],
    preferNativePlatform: false,
    unstable_conditionNames: ['browser'],
  };
  const webModuleName =
    moduleName === 'react-native' ? 'react-native-web' : moduleName;
  return context.resolveRequest(webContext, webModuleName, platform);
}

// Metro serves HTML files as assets; this gives both pages a short address.
function rewriteRequestUrl(url) {
  return url.replace(
    /^\/(preview|gallery)\/?(\?.*)?$/,
    '/assets/dev/$1/index.html',
  );
}

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    assetExts: [...phoneConfig.resolver.assetExts, 'css'],
    blockList: [/[/\\]\.output[/\\]/],
    platforms: [...phoneConfig.resolver.platforms, 'web'],
    resolveRequest,
  },
  server: {rewriteRequestUrl},
  transformer: {
    // The default is an absolute path, which gives each checkout its own cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
    unstable_allowRequireContext: true,
  },
});
