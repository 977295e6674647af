const { expo } = require('../app.json');

module.exports = {
  name: expo.name,
  slug: `${expo.slug}-dev`,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  experiments: expo.experiments,
  platforms: [...expo.platforms, 'web'],
};
