import type { Visit } from '@crewlight/client-core/api/generated-api';
import { SECOND_MS } from '@crewlight/client-core/format/durations';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { getDaysRange } from '@crewlight/client-core/history/history-range';
import { useSession } from '@crewlight/client-core/session/session-context';
import { useUnit } from '@crewlight/client-core/units/use-units';
import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../components/Avatar';
import { LinkRow } from '../components/LinkSections';
import { TwoLineText } from '../components/TwoLineText';
import { getHistoryPath } from '../history/history-path';
import { KIND_ICONS } from '../units/unit-icons';

function usePeriodText({
  unitId,
  arrivedAt,
  lastSeenAt,
  departedAt,
}: Visit): string {
  const { t } = useTranslation();
  const {
    formatDay,
    formatDayAndTime,
    formatTime,
    formatTimestamp,
    formatInlineTimestamp,
  } = useFormatters();
  const isOffline = useUnit(unitId)?.status === 'offline';

  if (departedAt) {
    // The section's title names the day of the departure.
    const isSameDay = formatDay(arrivedAt) === formatDay(departedAt);
    return t('geofences.visits.period', {
      arrival: isSameDay ? formatTime(arrivedAt) : formatDayAndTime(arrivedAt),
      departure: formatTime(departedAt),
    });
  }
  const arrival = formatTimestamp(arrivedAt);
  return isOffline
    ? t('geofences.visits.offline', {
        arrival,
        lastSeen: formatInlineTimestamp(lastSeenAt),
      })
    : t('geofences.visits.open', { arrival });
}

/** Opens the unit's History at the arrival. */
export function VisitRow({ visit }: { visit: Visit }) {
  const { timeZone } = useSession().company;
  const { formatDuration } = useFormatters();
  const periodText = usePeriodText(visit);
  const { unitId, unitName, unitKind, arrivedAt, lastSeenAt } = visit;
  const range = getDaysRange(arrivedAt, lastSeenAt, timeZone);
  const durationMs = Date.parse(lastSeenAt) - Date.parse(arrivedAt);
  return (
    <LinkRow to={getHistoryPath(unitId, range, arrivedAt)}>
      <Avatar name={unitName} icon={KIND_ICONS[unitKind]} size={36} />
      <TwoLineText title={unitName} subtitle={periodText} />
      <Text span flex="none" size="sm">
        {formatDuration(durationMs / SECOND_MS)}
      </Text>
    </LinkRow>
  );
}
