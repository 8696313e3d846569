const { withInfoPlist } = require('expo/config-plugins');

/** Removes the iOS `fetch` background mode, which expo-task-manager adds and the location task does not use. */
module.exports = function withoutBackgroundFetch(appConfig) {
  return withInfoPlist(appConfig, (config) => {
    const infoPlist = config.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return config;
  });
};
