const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB is too small for 10,000 saved films with their cached details.
const DATABASE_SIZE_MB = 100;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withAsyncStorageSize(appConfig) {
  return withGradleProperties(appConfig, config => {
    config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return config;
  });
};
