/** Returns the ISO timestamp of `clockTime` (HH:MM or HH:MM:SS, UTC) on one fixed day. */
export const toTimestamp = clockTime =>
  new Date(`2027-01-12T${clockTime}Z`).toISOString();

/** A shift or pause between two clock times. It is open without `endTime`. */
export const buildPeriod = (startTime, endTime?) => ({
  startedAt: toTimestamp(startTime),
  endedAt: endTime ? toTimestamp(endTime) : null,
});
