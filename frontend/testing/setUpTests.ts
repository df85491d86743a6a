import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import axios from 'axios';
import { setFontScale } from './setFontScale';

configure({ asyncUtilTimeout: 20_000 });
axios.defaults.adapter = 'http';

// The app updates when real network responses arrive, which no test can wrap in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// React Native's Jest preset reports a width of 750 and a font scale of 2.
beforeEach(() => setFontScale(1));

jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('expo-linking', () => {
  const getLinkingURL = jest.fn();
  return {
    ...jest.requireActual('expo-linking'),
    createURL: () => 'tallygrove://',
    getLinkingURL,
    clearInitialURL: () => getLinkingURL.mockReturnValue(null),
  };
});

// FlashList's own Jest setup does not work in 2.0.2. These give it a 390 × 844 screen of 76-high rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 76 }),
}));
