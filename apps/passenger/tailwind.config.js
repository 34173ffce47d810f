// The paths are absolute, because the dev entries use this config too.
module.exports = {
  content: [
    `${__dirname}/{components,layout,navigation,screens,sections,services}/**/*.tsx`,
  ],
  presets: [
    require('nativewind/preset'),
    require('@ohtli/theme/preset').default,
  ],
};
