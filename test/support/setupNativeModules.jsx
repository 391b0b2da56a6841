// Stands in for the native side of the interface libraries.
import {TextDecoder} from 'node:util';

// With Node's Buffer present, @exodus/bytes expects Node's TextDecoder too.
globalThis.TextDecoder = TextDecoder;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders rows only once it has measured a viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({x: 0, y: 0, width: 390, height: 800});
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({x: 0, y: 0, width: 130, height: 80}),
  };
});

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
