const { expo } = require('../app.json');

// Expo Go and the browser preview use neither the native settings nor the config plugins.
const { ios, android, plugins, ...sharedConfig } = expo;

module.exports = {
  ...sharedConfig,
  icon: `../${expo.icon}`,
  platforms: [...expo.platforms, 'web'],
};
