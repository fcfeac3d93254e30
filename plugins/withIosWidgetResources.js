const fs = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const TARGET_DIRECTORY = 'targets/widgets';
const DARK_APPEARANCE = { appearance: 'luminosity', value: 'dark' };

/** Parses `#RRGGBB` or `rgba(r, g, b, a)` into channels from 0 to 255 and an alpha from 0 to 1. */
function parseColor(cssColor) {
  if (!cssColor.startsWith('#')) return cssColor.match(/[\d.]+/g).map(Number);
  return [...cssColor.match(/\w\w/g).map((hex) => parseInt(hex, 16)), 1];
}

// The `colors` option of @bacons/apple-targets labels sRGB values as Display P3, which shifts them.
function createColorEntry(cssColor) {
  const [red, green, blue, alpha] = parseColor(cssColor);
  const components = {
    red: (red / 255).toFixed(3),
    green: (green / 255).toFixed(3),
    blue: (blue / 255).toFixed(3),
    alpha: alpha.toFixed(3),
  };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
}

function formatColorSet({ light, dark }) {
  return JSON.stringify({
    colors: [
      createColorEntry(light),
      { ...createColorEntry(dark), appearances: [DARK_APPEARANCE] },
    ],
    info: { author: 'expo', version: 1 },
  });
}

function formatStrings(strings) {
  return Object.entries(strings)
    .map(([key, text]) => `"${key}" = ${JSON.stringify(text)};\n`)
    .join('');
}

/** Writes the app's `strings`, `colors` and `fonts` into the widget target, which bundles them. */
module.exports = function withIosWidgetResources(config, { strings, colors, fonts }) {
  return withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const { projectRoot } = modConfig.modRequest;

      function writeResource(relativePath, data) {
        const outputPath = path.join(projectRoot, TARGET_DIRECTORY, relativePath);
        fs.mkdirSync(path.dirname(outputPath), { recursive: true });
        fs.writeFileSync(outputPath, data);
      }

      writeResource('Localizable.strings', formatStrings(strings));
      for (const color of colors) {
        writeResource(
          `Assets.xcassets/theme-${color.name}.colorset/Contents.json`,
          formatColorSet(color),
        );
      }
      for (const fontPath of fonts) {
        writeResource(path.basename(fontPath), fs.readFileSync(path.join(projectRoot, fontPath)));
      }
      return modConfig;
    },
  ]);
};
