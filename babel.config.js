module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // drizzle's generated migrations (.sql) and the guides (.md) are imported as strings.
    plugins: [['inline-import', { extensions: ['.sql', '.md'] }]],
  };
};
