import { useEffect, useState } from 'react';
import { selectClockOffsetMs } from '../realtime/connection-slice';
import { useSharedSelector } from '../store/shared-store';

/** Returns the server's time in epoch milliseconds, and re-renders every `intervalMs`. */
export function useServerTimeMs(intervalMs: number): number {
  const clockOffsetMs = useSharedSelector(selectClockOffsetMs);
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return deviceTimeMs + clockOffsetMs;
}
