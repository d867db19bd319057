const config = require('@egx/app/app.config.js');

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { output: 'single', favicon: config.icon },
};
