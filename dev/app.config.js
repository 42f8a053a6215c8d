import appConfig from '@leeway/app/app.config.js';

export default {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  web: { output: 'single' },
};
