// The development build is the production app with its own name and identifiers, and a browser preview.
const { expo: productionConfig } = require('../app.json');

const config = JSON.parse(JSON.stringify(productionConfig).replaceAll('"./assets/', '"../assets/'));

module.exports = {
  ...config,
  name: 'Pictostep Dev',
  platforms: [...config.platforms, 'web'],
  ios: { ...config.ios, bundleIdentifier: 'app.pictostep.dev' },
  android: { ...config.android, package: 'app.pictostep.dev' },
  web: { output: 'single' },
  experiments: {},
};
