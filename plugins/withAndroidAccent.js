const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const accent = (value) => (mod) => ({
  ...mod,
  modResults: Colors.assignColorValue(mod.modResults, { name: 'accent', value }),
});

/** Android's date and time pickers are teal unless the theme has an accent. */
module.exports = (config) =>
  withAndroidStyles(withAndroidColorsNight(withAndroidColors(config, accent('#86400F')), accent('#E6AE6C')), (mod) => ({
    ...mod,
    modResults: Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/accent',
    }),
  }));
