import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { runCleanups } from './cleanup';

// Both libraries need native layout, so each ships this mock for Jest.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

// React captures a stack trace per element. Jest raises Node's default limit from 10 to 100 frames.
Error.stackTraceLimit = 10;
// The preset's jest.fn(Date.now) would record each of React's calls.
performance.now = Date.now;

beforeEach(() => {
  // Responses and socket events arrive over real connections, at times that no act() scope can cover.
  // This turns off only React's warning about such updates.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(runCleanups);
