const { getDefaultConfig } = require('expo/metro-config');

module.exports = function createMetroConfig(projectRoot) {
    const config = getDefaultConfig(projectRoot);
    config.resolver.assetExts.push('woff2');
    // The web bundle inlines the app config, and Metro's cache key does not cover it.
    config.cacheVersion = `api-url:${process.env.LANAI_API_URL ?? ''}`;
    return config;
};
