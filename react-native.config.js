module.exports = {
  project: {
    // The CLI's automatic installation requires a Gemfile; run `pod install` in ios/ instead.
    ios: { automaticPodsInstallation: false },
    android: {},
  },
  dependencies: {
    // iOS reads barcodes with VisionCamera's own object output, so it does not link ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
