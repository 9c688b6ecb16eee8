const { createTransformer } = require('babel-jest');

const babelFor = (platform) =>
  createTransformer({ caller: { name: 'metro', bundler: 'jest', platform } });
const BABEL = { ios: babelFor('ios'), android: babelFor('android') };

// A file that never asks for its platform compiles alike for both, so the two runs share it.
const platformOf = (source, { config }) =>
  /EXPO_OS|Platform/.test(source) ? config.haste.defaultPlatform : 'ios';

module.exports = {
  canInstrument: true,
  process: (source, file, options) =>
    BABEL[platformOf(source, options)].process(source, file, options),
  getCacheKey(source, file, options) {
    const platform = platformOf(source, options);
    return BABEL[platform].getCacheKey(source, file, { ...options, configString: platform });
  },
};
