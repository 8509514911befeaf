const { name, slug, version, scheme, userInterfaceStyle, backgroundColor, experiments } =
  require('../app.json').expo;

// Native builds run from the repository root, so plugins and native settings are left out.
module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  backgroundColor,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/images/icon.png' },
  experiments: { reactCompiler: experiments.reactCompiler },
};
