const { name, slug, version, orientation, userInterfaceStyle, backgroundColor } =
  require('../app.json').expo;

// Expo Go and the browser use only these fields.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: ['ios', 'android', 'web'],
  icon: '../assets/icon.png',
  web: { favicon: require.resolve('../assets/icon.png') },
};
