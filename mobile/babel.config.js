module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles only the parts of Paper that are used. A name that it cannot map, such as MD3LightTheme, brings in all.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
