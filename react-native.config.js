const iosOnly = { platforms: { android: null } };
const androidOnly = { platforms: { ios: null } };

module.exports = {
  dependencies: {
    // On Android it is Google's SDK, which draws nothing without a Google key.
    'react-native-maps': iosOnly,
    '@maplibre/maplibre-react-native': androidOnly,
    // On Android it crashes during navigation.
    '@react-native-community/blur': iosOnly,
  },
};
