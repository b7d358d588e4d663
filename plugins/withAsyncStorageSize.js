const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Raises AsyncStorage's limit on Android from 6 MB, which a few days of offline bills would fill.
 * @type {import('expo/config-plugins').ConfigPlugin<{ sizeMb: number }>}
 */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return gradleConfig;
  });
};
