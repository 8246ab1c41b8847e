/** No event announces a change to a report, so each visit loads it again. */
export const REPORT_QUERY_OPTIONS = { refetchOnMountOrArgChange: true };
