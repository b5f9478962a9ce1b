const { withPlugins } = require('expo/config-plugins');

const { selectedCar } = require('../src/i18n/locales/en/widgets.json');

const DESCRIPTION = 'Charge level and range, with the time of the last update. It never wakes the car.';

// The app adds the linked cars to this list at run time.
const CAR_CONFIGURATION = {
  title: 'Car',
  parameters: {
    car: {
      title: 'Car',
      type: 'enum',
      dynamic: true,
      default: 'selected',
      values: [{ name: selectedCar, value: 'selected' }],
    },
  },
};

const WIDGETS = [
  {
    name: 'CarWidget',
    displayName: 'Car',
    description: DESCRIPTION,
    ios: {
      supportedFamilies: ['systemSmall', 'systemMedium'],
      initialLayout: './src/widgets/ios/HomeScreenWidget.tsx',
      configuration: CAR_CONFIGURATION,
    },
    android: {
      minWidth: 130,
      minHeight: 130,
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'both',
      initialLayout: './src/widgets/android/CarWidget.tsx',
    },
  },
  {
    name: 'LockScreenCarWidget',
    displayName: 'Charge level',
    description: DESCRIPTION,
    ios: {
      supportedFamilies: ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'],
      initialLayout: './src/widgets/ios/LockScreenWidget.tsx',
      configuration: CAR_CONFIGURATION,
    },
    android: null,
  },
];

/** Adds the widget extension with its App Group on iOS, and the widget receiver on Android. */
module.exports = function withCarWidgets(config) {
  const groupIdentifier = `group.${config.ios.bundleIdentifier}`;
  return withPlugins(config, [['expo-widgets', { groupIdentifier, enableAndroid: true, widgets: WIDGETS }]]);
};
