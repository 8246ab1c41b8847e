import { ApiError } from '../http/api-error.ts';

/** 1,000 units for 31 days. Bounds both units × days and a report's rows. */
export const MAX_REPORT_SIZE = 31_000;

export function assertReportSize(size: number): void {
  if (size > MAX_REPORT_SIZE) {
    throw new ApiError(
      422,
      'reportTooLarge',
      `The request covers more than ${MAX_REPORT_SIZE} unit days or rows`,
    );
  }
}
