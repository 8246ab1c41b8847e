import type { GetServerTimeApiResponse } from './generated-api';
import type { HttpClient } from './http-client';

/**
 * Returns server time minus device time. Returns 0 when the server's time lies
 * within the request's duration, because latency alone explains the difference.
 */
export async function measureClockOffsetMs(
  httpClient: HttpClient,
  getDeviceTimeMs: () => number = Date.now,
): Promise<number> {
  const startTimeMs = getDeviceTimeMs();
  const { now } = await httpClient.sendRequest<GetServerTimeApiResponse>({
    url: '/time',
  });
  const endTimeMs = getDeviceTimeMs();
  const serverTimeMs = Date.parse(now);
  return serverTimeMs >= startTimeMs && serverTimeMs <= endTimeMs
    ? 0
    : Math.round(serverTimeMs - (startTimeMs + endTimeMs) / 2);
}
