const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'PalettaWidget',
  displayName: config.name,
  // The plugin's default, iOS 18, would hide the widget on older phones that run the app.
  deploymentTarget: '16.4',
  colors: { $accent: '#FFC933', $widgetBackground: '#121418' },
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
