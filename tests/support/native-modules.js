// Stand-ins for native code only. Everything written in TypeScript runs for real.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock('expo-crypto', () => {
  const { randomFillSync, randomUUID } = require('node:crypto');
  return { getRandomValues: (array) => randomFillSync(array), randomUUID };
});
jest.mock('expo-localization', () => ({ useLocales: jest.fn(() => [{ languageCode: 'en' }]) }));
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  const { Component, createElement } = require('react');
  class MapView extends Component {
    animateCamera() {}
    render() {
      return createElement(View, this.props);
    }
  }
  return { __esModule: true, default: MapView, Marker: View };
});
jest.mock('expo-network', () => ({ useNetworkState: jest.fn(() => ({ isConnected: true })) }));
// It warns of the native views that tests lack.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  reanimated.configureReanimatedLogger({ level: reanimated.ReanimatedLogLevel.error });
  return reanimated;
});
