import { getFailureMessage } from '@crewlight/client-core/api/failure-message';
import { MINUTE_MS } from '@crewlight/client-core/format/durations';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { useServerTimeMs } from '@crewlight/client-core/hooks/use-server-time';
import { selectClockOffsetMs } from '@crewlight/client-core/realtime/connection-slice';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline } from '../../hooks/use-is-online';
import { useAppSelector } from '../../redux/store';
import { Notice } from './Notice';

/** The fields of an RTK Query hook result that describe its freshness. */
export interface QueryStatus {
  error?: unknown;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

interface StaleDataNoticeProps {
  query: QueryStatus;
  style?: StyleProp<ViewStyle>;
}

function CacheAgeNotice({
  query,
  cachedAtMs,
  style,
}: StaleDataNoticeProps & { cachedAtMs: number }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const isOnline = useIsOnline();
  // `cachedAtMs` comes from the device's clock.
  const deviceTimeMs =
    useServerTimeMs(MINUTE_MS) - useAppSelector(selectClockOffsetMs);
  return (
    <Notice
      icon={CloudOff}
      tone="warning"
      title={isOnline ? getFailureMessage(t, query.error) : t('common.offline')}
      message={t('common.cachedData', {
        age: formatAge(cachedAtMs, deviceTimeMs),
      })}
      action={{ label: t('common.retry'), onPress: query.refetch }}
      style={style}
    />
  );
}

/** States the age of cached data while the phone is offline or the last refetch failed. */
export function StaleDataNotice({ query, style }: StaleDataNoticeProps) {
  const isOnline = useIsOnline();
  if (query.fulfilledTimeStamp === undefined || (isOnline && !query.error)) {
    return null;
  }
  return (
    <CacheAgeNotice
      query={query}
      cachedAtMs={query.fulfilledTimeStamp}
      style={style}
    />
  );
}
