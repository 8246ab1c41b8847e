import { AppState, type AppStateStatus } from 'react-native';
import type { AppStateService } from '../services/sharing/sharing-services';

/** iOS reports `inactive` under a system prompt, while the app is still visible. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status === 'active' || status === 'inactive';
}

export const appState: AppStateService = {
  isForeground: () => isForegroundStatus(AppState.currentState),
  onForegroundChange(listener) {
    let isForeground = isForegroundStatus(AppState.currentState);
    const subscription = AppState.addEventListener('change', status => {
      if (isForegroundStatus(status) !== isForeground) {
        isForeground = !isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
