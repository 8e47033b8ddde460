const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
// The default of 6 MB holds about 15,000 records. This is a cap, not an allocation.
const DATABASE_SIZE_MB = 1024;

/** Raises the size limit of AsyncStorage's SQLite database on Android. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((entry) => entry.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(DATABASE_SIZE_MB) },
    ];
    return gradleConfig;
  });
};
