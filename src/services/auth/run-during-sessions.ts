import type { Session } from '@crewlight/client-core/api/generated-api';
import type { SessionService } from './session-service';

/** Calls `start` when a session starts, and the stop functions that it returns when that session ends. */
export function runDuringSessions(
  sessionService: SessionService,
  start: (session: Session) => (() => void)[],
): void {
  let stopFunctions: (() => void)[] = [];
  sessionService.addListener({
    onStarted(session) {
      stopFunctions = start(session);
    },
    onEnded() {
      stopFunctions.forEach(stop => stop());
    },
  });
}
