const createAppConfig = require('../app.config');

module.exports = (context) => {
  const config = createAppConfig(context);

  return {
    ...config,
    platforms: [...config.platforms, 'web'],
    web: { favicon: config.icon },
  };
};
