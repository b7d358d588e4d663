module.exports = {
  dependencies: {
    // On iOS this package crashes at launch unless the app lists certified accessory protocols.
    'react-native-bluetooth-classic': { platforms: { ios: null } },
    // Android prints over Bluetooth Classic, and this package would add location permissions.
    'react-native-ble-manager': { platforms: { android: null } },
  },
};
