import { selectClockOffsetMs } from '@crewlight/client-core/realtime/connection-slice';
import { runDuringSessions } from '../auth/run-during-sessions';
import type { CoreRuntime } from '../core-runtime';
import { createSharingEngine, type SharingEngine } from './sharing-engine';

/** Creates the sharing engine and attaches it to each signed-in employee. */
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

  runDuringSessions(sessionService, ({ user }) => {
    let isEmployee = false;

    // An admin can change the role during a session.
    function applyRole(): void {
      const wasEmployee = isEmployee;
      isEmployee = sessionService.getSession()?.user.role === 'employee';
      if (isEmployee && !wasEmployee) {
        engine.attachUser(user.id);
      } else if (!isEmployee && wasEmployee) {
        engine.detachUser();
      }
    }

    applyRole();
    return [store.subscribe(applyRole)];
  });

  sessionService.addListener({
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
