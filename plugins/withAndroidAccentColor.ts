import {
  AndroidConfig,
  type ConfigPlugin,
  type Mod,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} from 'expo/config-plugins';

type ResourceMod = Mod<AndroidConfig.Resources.ResourceXML>;

const { Colors, Styles } = AndroidConfig;

function createColorMod(value: string): ResourceMod {
  return (modConfig) => ({
    ...modConfig,
    modResults: Colors.assignColorValue(modConfig.modResults, { name: 'colorAccent', value }),
  });
}

const assignThemeAccent: ResourceMod = (modConfig) => ({
  ...modConfig,
  modResults: Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorAccent',
  }),
});

/**
 * Sets the app theme's `colorAccent`, which the date and time dialogs and the text cursor inherit.
 * The datetimepicker package's own plugin is unsuitable: its dialog theme stays light in dark mode.
 */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (
  config,
  { light, dark },
) =>
  withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, assignThemeAccent],
  ]);

export default withAndroidAccentColor;
