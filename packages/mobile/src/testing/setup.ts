import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { serverClock } from '../services/serverClock';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  useBottomSheetScrollableCreator: () => jest.requireActual('react-native').ScrollView,
}));

// The native provider renders nothing until it has measured the window.
jest.mock('react-native-safe-area-context', () => {
  const library = jest.requireActual('react-native-safe-area-context');
  const { createElement } = jest.requireActual('react');
  const initialMetrics = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  };
  return {
    ...library,
    SafeAreaProvider: (props: object) =>
      createElement(library.SafeAreaProvider, { ...props, initialMetrics }),
  };
});

// The preset's window has a font scale of 2, which would put every test in the large-text layout.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

configure({ asyncUtilTimeout: 5000 });

afterEach(() => {
  serverClock.setState({ offsetMs: 0 });
});
