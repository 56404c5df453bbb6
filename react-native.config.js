module.exports = {
  dependencies: {
    // A peer of ui-lib whose native views none of the app's controls use.
    'uilib-native': {platforms: {android: null}},
  },
};
