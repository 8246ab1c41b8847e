import { getFailureMessage } from '@crewlight/client-core/api/failure-message';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline } from '../../hooks/use-is-online';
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

/** States the age of cached data while the phone is offline or the last refetch failed. */
export function StaleDataNotice({ query, style }: StaleDataNoticeProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const isOnline = useIsOnline();
  if (query.fulfilledTimeStamp === undefined || (isOnline && !query.error)) {
    return null;
  }
  return (
    <Notice
      icon={CloudOff}
      tone="warning"
      title={isOnline ? getFailureMessage(t, query.error) : t('common.offline')}
      message={t('common.cachedData', {
        age: formatTimestamp(query.fulfilledTimeStamp),
      })}
      action={{ label: t('common.retry'), onPress: query.refetch }}
      style={style}
    />
  );
}
