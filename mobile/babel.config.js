const {inlineRelayUrl} = require('./relaySetting');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [inlineRelayUrl],
};
