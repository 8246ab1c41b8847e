import { selectClockOffsetMs } from '@crewlight/client-core/realtime/connection-slice';
import type { CoreRuntime } from '../core-runtime';
import { createSharingEngine, type SharingEngine } from './sharing-engine';

/** Creates the sharing engine and attaches it to each signed-in user. */
export function startSharingEngine({
  services,
  httpClient,
  syncScheduler,
  i18n,
  store,
  sessionService,
}: CoreRuntime): SharingEngine {
  const engine = createSharingEngine({
    services,
    httpClient,
    syncScheduler,
    t: i18n.t,
    getClockOffsetMs: () => selectClockOffsetMs(store.getState()),
  });

  sessionService.addListener({
    onStarted: ({ user }) => engine.attachUser(user),
    async onEnding(reason) {
      try {
        // For the other reasons, the server has already refused the token.
        if (reason === 'signOut') {
          await engine.finishShiftAndUpload();
        }
      } finally {
        engine.detachUser();
      }
    },
  });

  return engine;
}
