const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = 'colorAccent';

function createColorMod(value) {
  return (config) => ({
    ...config,
    modResults: Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value }),
  });
}

function assignThemeAccent(config) {
  const item = {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  };
  return { ...config, modResults: Styles.assignStylesValue(config.modResults, item) };
}

/**
 * Tints Android's date and time dialogs through the app's day-night theme. The picker's own plugin
 * is not used, because it forces a light calendar.
 */
module.exports = function withAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, assignThemeAccent],
  ]);
};
