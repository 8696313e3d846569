const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const UNLOCK_STATEMENT = `    if (resources.configuration.smallestScreenWidthDp >= 600) {
      requestedOrientation = android.content.pm.ActivityInfo.SCREEN_ORIENTATION_FULL_USER
    }`;

/** Lets Android tablets rotate. The manifest can only give one orientation for every screen size. */
module.exports = function withTabletRotation(appConfig) {
  return withMainActivity(appConfig, (config) => {
    config.modResults.contents = CodeGenerator.mergeContents({
      src: config.modResults.contents,
      newSrc: UNLOCK_STATEMENT,
      tag: 'tablet-rotation',
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '//',
    }).contents;
    return config;
  });
};
