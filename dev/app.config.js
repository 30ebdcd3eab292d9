const { expo } = require('../app.json');

// Native projects are generated from the root configuration; this one only serves JavaScript.
const { name, slug, scheme, version, orientation, userInterfaceStyle, backgroundColor } = expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
