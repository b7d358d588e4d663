const { withAndroidManifest } = require('expo/config-plugins');

/**
 * Marks hardware `features` as optional. Google Play otherwise infers from the permissions that they are
 * required, and hides the app from tablets and Chromebooks that lack them.
 * @type {import('expo/config-plugins').ConfigPlugin<{ features: string[] }>}
 */
module.exports = function withOptionalHardware(config, { features }) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherFeatures = (manifest['uses-feature'] ?? []).filter(
      ({ $ }) => !features.includes($['android:name']),
    );
    manifest['uses-feature'] = [
      ...otherFeatures,
      ...features.map((name) => ({ $: { 'android:name': name, 'android:required': 'false' } })),
    ];
    return manifestConfig;
  });
};
