import { api } from '../api/generated-api';

const SNAPSHOT_TAG = 'LoggedSnapshot';

/** Only a failed request has `retryTag`, so that a reconnect repeats it. */
function createSnapshotOptions(retryTag: 'Units' | 'Reports') {
  return {
    providesTags: (_result: unknown, error: unknown) =>
      [error ? retryTag : SNAPSHOT_TAG] as const,
    keepUnusedDataFor: 0,
  };
}

/** The server logs each of these requests as a view, so no event or reconnect repeats one that succeeded. */
const snapshotApi = api.enhanceEndpoints({
  addTagTypes: [SNAPSHOT_TAG],
  endpoints: {
    getUnit: createSnapshotOptions('Units'),
    getMileageReport: createSnapshotOptions('Reports'),
    getTimesheetReport: createSnapshotOptions('Reports'),
    getVisitReport: createSnapshotOptions('Reports'),
    getTaskReport: createSnapshotOptions('Reports'),
    searchPresence: createSnapshotOptions('Reports'),
  },
});

/** Returns the action for the one exception: a snapshot must not keep deleted data. */
export function invalidateSnapshots() {
  return snapshotApi.util.invalidateTags([SNAPSHOT_TAG]);
}
