import { AppState, type AppStateStatus } from 'react-native';
import type { AppStateService } from '../services/sharing/sharing-services';

/** iOS reports `inactive` under a system prompt, while the app is still visible. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status === 'active' || status === 'inactive';
}

export const appState: AppStateService = {
  isForeground: () => isForegroundStatus(AppState.currentState),
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(isForegroundStatus(status)),
    );
    return () => subscription.remove();
  },
};
