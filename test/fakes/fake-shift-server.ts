import { RequestError } from '@crewlight/client-core/api/api-failure';

export function createRequestError(status, code) {
  return new RequestError({ status, code, message: code });
}

function isInPeriod({ startedAt, endedAt }, time) {
  return startedAt <= time && (endedAt === null || time <= endedAt);
}

/** The server's shift and fix rules, in memory. A token is its user's id. */
export function createFakeShiftServer(getTimeMs) {
  const shiftsById = new Map();

  function isSharingAt(userId, time) {
    return server
      .listShifts(userId)
      .some(
        shift =>
          isInPeriod(shift, time) &&
          !shift.pauses.some(pause => isInPeriod(pause, time)),
      );
  }

  function saveShift(userId, id, body) {
    const endedAt = shiftsById.get(id)?.endedAt ?? body.endedAt;
    shiftsById.set(id, { ...body, id, userId, endedAt });
    return shiftsById.get(id);
  }

  function storeFixes(userId, fixes) {
    const rejected = [];
    fixes.forEach((fix, index) => {
      const isDuplicate = server.fixes.some(
        stored =>
          stored.userId === userId && stored.recordedAt === fix.recordedAt,
      );
      if (Date.parse(fix.recordedAt) > getTimeMs() + 5 * 60_000) {
        rejected.push({ index, code: 'timeInFuture' });
      } else if (!isSharingAt(userId, fix.recordedAt)) {
        rejected.push({ index, code: 'notSharing' });
      } else if (!isDuplicate) {
        server.fixes.push({ ...fix, userId });
      }
    });
    server.rejectedFixCount += rejected.length;
    return { rejected };
  }

  const server = {
    /** In order of arrival. */
    fixes: [],
    requests: [],
    rejectedFixCount: 0,
    listShifts: userId =>
      [...shiftsById.values()].filter(shift => shift.userId === userId),

    handleRequest(userId, { url, body }) {
      const [, resource, id] = url.split('/');
      server.requests.push({ resource, body });
      switch (resource) {
        case 'time':
          return { now: new Date(getTimeMs()).toISOString() };
        case 'shifts':
          return saveShift(userId, id, body);
        case 'fixes':
          return storeFixes(userId, body.fixes);
        default:
          return undefined;
      }
    },
  };
  return server;
}
