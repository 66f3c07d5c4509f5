const { name, version, scheme, userInterfaceStyle } = require('../app.config');

module.exports = {
  name: `${name} (dev)`,
  slug: 'kiti-dev',
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
