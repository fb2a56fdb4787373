// eslint-disable-next-line @typescript-eslint/no-require-imports -- Expo loads plugins as CommonJS.
const { AndroidConfig, withAndroidManifest, withAndroidStyles } = require('expo/config-plugins');

/** Android's defaults for hardware keyboards do not suit a review. */
module.exports = function withAndroidKeyboards(config) {
  // Keys are read by a view that covers the screen, and its focus highlight would wash the picture grey.
  config = withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:defaultFocusHighlightEnabled',
      value: 'false',
      targetApi: '26',
    });
    return mod;
  });
  // Attaching a keyboard with arrow keys would otherwise rebuild the screen, and close the review.
  return withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const changes = new Set([...activity['android:configChanges'].split('|'), 'navigation']);
    activity['android:configChanges'] = [...changes].join('|');
    return mod;
  });
};
