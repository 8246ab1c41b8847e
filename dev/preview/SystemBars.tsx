import { SECOND_MS } from '@crewlight/client-core/format/durations';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import moment from 'moment';
import { useEffect, useState, useSyncExternalStore } from 'react';
import type { Connectivity } from '../../src/services/app-services';

function formatCurrentTime(): string {
  return moment().format('HH:mm');
}

/** Draws the status bar and the home bar that a phone draws over the app. */
export function SystemBars({ connectivity }: { connectivity: Connectivity }) {
  const [time, setTime] = useState(formatCurrentTime);
  const isOnline = useSyncExternalStore(
    connectivity.addListener,
    connectivity.isOnline,
  );
  const NetworkIcon = isOnline ? Wifi : WifiOff;

  useEffect(() => {
    const timer = setInterval(
      () => setTime(formatCurrentTime()),
      10 * SECOND_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <div aria-hidden className="system-bars">
      {/* The time is generated content, so that no test mistakes it for the app's text. */}
      <div className="status-bar" data-time={time}>
        <NetworkIcon size={17} strokeWidth={2.5} />
        <BatteryFull size={24} />
      </div>
      <div className="home-bar" />
    </div>
  );
}
