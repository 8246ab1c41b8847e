import { AppState } from 'react-native';
import { appState } from '../../src/device/app-state';

/** Returns what a listener receives when an active app passes through `statuses`. */
function recordForegroundChanges(statuses) {
  const changes = [];
  AppState.currentState = 'active';
  appState.onForegroundChange(isForeground => changes.push(isForeground));
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  statuses.forEach(status => handleChange(status));
  return changes;
}

it('reports each change once when iOS leaves the app and returns', () => {
  expect(recordForegroundChanges(['inactive', 'background', 'active'])).toEqual(
    [false, true],
  );
});

it('reports no change for a system prompt on iOS', () => {
  expect(recordForegroundChanges(['inactive', 'active'])).toEqual([]);
});
