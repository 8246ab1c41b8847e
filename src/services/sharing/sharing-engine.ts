import { createEventEmitter } from '../event-emitter';
import type { SharingDependencies } from './sharing-dependencies';
import { startSharingSession, type SharingSession } from './sharing-session';
import { SIGNED_OUT_SNAPSHOT, type SharingSnapshot } from './sharing-snapshot';

export interface SharingEngine {
  /** Resumes the employee's open shift and uploads. */
  attachUser(userId: string): void;
  /** Ends the shift and tries once to upload. Resolves also when the upload fails. */
  finishShiftAndUpload(): Promise<void>;
  /** Must precede the next user's token. */
  detachUser(): void;
  /** Throws unless an employee is attached. */
  getSession(): SharingSession;
  getSnapshot: () => SharingSnapshot;
  subscribe: (listener: () => void) => () => void;
}

export function createSharingEngine(
  dependencies: SharingDependencies,
): SharingEngine {
  const { notifications, crashReporter } = dependencies.services;
  const changes = createEventEmitter();
  let snapshot = SIGNED_OUT_SNAPSHOT;
  let session: SharingSession | null = null;

  function setSnapshot(nextSnapshot: SharingSnapshot): void {
    snapshot = nextSnapshot;
    changes.emit();
  }

  function detachUser(): void {
    session?.closeSession();
    session = null;
    setSnapshot(SIGNED_OUT_SNAPSHOT);
  }

  // On iOS the notice of a killed process stays in the notification list.
  notifications.hideSharingNotice().catch(crashReporter.recordError);

  return {
    attachUser(userId) {
      detachUser();
      session = startSharingSession(dependencies, userId, setSnapshot);
    },
    async finishShiftAndUpload() {
      session?.endShift();
      await session?.runUploads();
    },
    detachUser,
    getSession() {
      if (!session) {
        throw new Error('getSession requires an attached employee');
      }
      return session;
    },
    getSnapshot: () => snapshot,
    subscribe: changes.subscribe,
  };
}
