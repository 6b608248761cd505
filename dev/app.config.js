import appConfig from '../app.config.js';

// Config plugins apply only to native builds, which run from the repository root.
export default {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  icon: '../assets/icon.png',
  android: {},
  plugins: [],
};
