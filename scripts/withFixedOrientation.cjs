const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const OPT_OUT_PROPERTY = 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY';

/** Android 16 ignores orientation locks on tablets unless the manifest opts out. */
module.exports = function withFixedOrientation(config) {
    return withAndroidManifest(config, (manifestConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
        const otherProperties = (application.property ?? []).filter(({ $ }) => $['android:name'] !== OPT_OUT_PROPERTY);
        application.property = [
            ...otherProperties,
            { $: { 'android:name': OPT_OUT_PROPERTY, 'android:value': 'true' } },
        ];
        return manifestConfig;
    });
};
