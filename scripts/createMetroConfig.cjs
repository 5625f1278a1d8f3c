const { getDefaultConfig } = require('expo/metro-config');

module.exports = function createMetroConfig(projectRoot) {
    const config = getDefaultConfig(projectRoot);
    config.resolver.assetExts.push('woff2');
    // The web bundle inlines the app config, and Metro's cache key does not cover it.
    config.cacheVersion = `api-url:${process.env.LANAI_API_URL ?? ''}`;
    // Inline requires evaluate a module on first use instead of at startup.
    config.transformer.getTransformOptions = async () => ({
        transform: { experimentalImportSupport: true, inlineRequires: true },
    });
    return config;
};
