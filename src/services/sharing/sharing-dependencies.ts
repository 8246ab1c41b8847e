import type { HttpClient } from '@crewlight/client-core/api/http-client';
import type { TFunction } from 'i18next';
import type { AppServices } from '../app-services';
import type { SyncScheduler } from '../sync/sync-scheduler';
import type { SharingServices } from './sharing-services';

export interface SharingDependencies {
  services: SharingServices &
    Pick<AppServices, 'keyValueStorage' | 'crashReporter'>;
  httpClient: HttpClient;
  syncScheduler: SyncScheduler;
  t: TFunction;
  /** The app's latest estimate of server time minus device time. Used for display only. */
  getClockOffsetMs: () => number;
}
