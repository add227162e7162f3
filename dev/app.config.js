const appConfig = require('../app.config');

module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  scheme: appConfig.scheme,
  version: appConfig.version,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  extra: appConfig.extra,
  platforms: ['web'],
  web: { output: 'single' },
};
