const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const plugins = require('expo/config-plugins');

const { Colors, Styles } = plugins.AndroidConfig;

const androidColors = (palette) => (config) => {
  for (const [name, value] of [
    ['canvas', palette.canvas],
    ['colorPrimary', palette.action],
  ]) {
    config.modResults = Colors.assignColorValue(config.modResults, { name, value });
  }
  return config;
};

function androidStyles(config) {
  for (const [style, name, value] of [
    ['Theme.App.SplashScreen', 'android:windowBackground', '@color/canvas'],
    ['AppTheme', 'android:windowBackground', '@color/canvas'],
    ['AppTheme', 'colorAccent', '@color/colorPrimary'],
  ]) {
    config.modResults = Styles.assignStylesValue(config.modResults, {
      add: true,
      parent: { name: style },
      name,
      value,
    });
  }
  return config;
}

function iosLaunchScreen(config) {
  delete config.modResults.UILaunchStoryboardName;
  config.modResults.UILaunchScreen = { UIColorName: 'Canvas' };
  return config;
}

function iosColor({ canvas }) {
  const [red, green, blue] = canvas.match(/\w\w/g).map((pair) => `0x${pair}`);
  return { idiom: 'universal', color: { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } } };
}

const iosColorSet = (light, dark) => (config) => {
  const { platformProjectRoot, projectName } = config.modRequest;
  const folder = join(platformProjectRoot, projectName, 'Images.xcassets', 'Canvas.colorset');
  const colors = [iosColor(light), { ...iosColor(dark), appearances: [{ appearance: 'luminosity', value: 'dark' }] }];
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'Contents.json'), JSON.stringify({ colors, info: { author: 'expo', version: 1 } }));
  return config;
};

/** Launches on the app's own background, light or dark, in place of the template's white screen and placeholder. */
module.exports = (config, { light, dark }) =>
  plugins.withPlugins(config, [
    [plugins.withAndroidColors, androidColors(light)],
    [plugins.withAndroidColorsNight, androidColors(dark)],
    [plugins.withAndroidStyles, androidStyles],
    [plugins.withInfoPlist, iosLaunchScreen],
    [plugins.withDangerousMod, ['ios', iosColorSet(light, dark)]],
  ]);
