import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { runCleanups } from './cleanup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  // Responses and socket events arrive over real connections, at times that no act() scope can cover.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(runCleanups);
