const { expo } = require('../app.json');

// Metro needs no native settings; development builds take theirs from the root project.
const { name, slug, version, scheme, orientation, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
};
