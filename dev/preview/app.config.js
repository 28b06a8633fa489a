const { expo } = require('../../app.json');

module.exports = {
  name: expo.name,
  slug: 'rumbu-preview',
  version: expo.version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../../assets/splash-icon.png' },
};
