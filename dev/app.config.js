const { expo } = require('../app.json');

// Expo Go and the browser preview use neither the native settings nor the config plugins.
const { icon, ios, android, plugins, ...sharedConfig } = expo;

module.exports = {
  ...sharedConfig,

  platforms: [...expo.platforms, 'web'],
};
