// The adapters use these libraries only on iOS, so their Android code is left out of the build.
module.exports = {
  dependencies: {
    '@invertase/react-native-apple-authentication': { platforms: { android: null } },
    '@react-native-community/blur': { platforms: { android: null } },
  },
};
