import type {
  Passage,
  Presence,
} from '@crewlight/client-core/api/generated-api';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { joinDetails } from '@crewlight/client-core/format/text';
import { getDaysRange } from '@crewlight/client-core/history/history-range';
import { selectLongestPassages } from '@crewlight/client-core/reports/presence';
import { useSession } from '@crewlight/client-core/session/session-context';
import { Box, Button, Card, Text } from '@mantine/core';
import { ChevronRight, CirclePause, MoveRight } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { getHistoryPath } from '../../history/history-path';
import { getColorVariable } from '../../theme/css-variables';
import { ReportUnitLabel } from '../ReportUnitLabel';
import classes from './PresenceCard.module.css';

const COLLAPSED_PASSAGE_COUNT = 3;

function usePeriodText({ startedAt, endedAt }: Passage): string {
  const { t } = useTranslation();
  const { formatDay, formatDayAndTime, formatTime } = useFormatters();
  const start = formatDayAndTime(startedAt);
  const end = formatDayAndTime(endedAt);
  if (start === end) {
    return start;
  }
  const isSameDay = formatDay(startedAt) === formatDay(endedAt);
  return t('history.period', {
    start,
    end: isSameDay ? formatTime(endedAt) : end,
  });
}

/** Opens the unit's History at the start of `passage`. */
function PassageLink({
  unitId,
  passage,
}: {
  unitId: string;
  passage: Passage;
}) {
  const { t } = useTranslation();
  const { timeZone } = useSession().company;
  const { formatDuration } = useFormatters();
  const periodText = usePeriodText(passage);
  const { startedAt, endedAt, durationS, hasStop } = passage;
  return (
    <Link
      className={classes.passage}
      to={getHistoryPath(
        unitId,
        getDaysRange(startedAt, endedAt, timeZone),
        startedAt,
      )}
    >
      {hasStop ? (
        <CirclePause
          size={16}
          color={getColorVariable('statusStopped')}
          role="img"
          aria-label={t('reports.presence.stopped')}
        />
      ) : (
        <MoveRight size={16} color={getColorVariable('statusMoving')} />
      )}
      <Text span size="sm" flex={1}>
        {periodText}
      </Text>
      <Text span size="xs" c="dimmed" flex="none">
        {hasStop ? formatDuration(durationS) : t('reports.presence.passed')}
      </Text>
      <ChevronRight size={16} color={getColorVariable('textSecondary')} />
    </Link>
  );
}

/** Lists a unit's passages, newest first. */
export function PresenceCard({
  presence: { unit, passages },
}: {
  presence: Presence;
}) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePassages = selectLongestPassages(
    passages,
    isExpanded ? passages.length : COLLAPSED_PASSAGE_COUNT,
  );
  const hiddenCount = passages.length - visiblePassages.length;
  const minDistanceM = Math.min(
    ...passages.map(passage => passage.minDistanceM),
  );
  const detail = joinDetails(
    t('reports.presence.passageCount', { count: passages.length }),
    t('reports.presence.closest', { distance: formatDistance(minDistanceM) }),
  );

  return (
    <Card role="group" aria-label={unit.name} padding="xs">
      <Box p="sm">
        <ReportUnitLabel unit={unit} detail={detail} />
      </Box>
      {visiblePassages.map(passage => (
        <PassageLink
          key={passage.startedAt}
          unitId={unit.id}
          passage={passage}
        />
      ))}
      {hiddenCount > 0 && (
        <Button variant="subtle" size="xs" onClick={() => setIsExpanded(true)}>
          {t('reports.presence.showMore', { count: hiddenCount })}
        </Button>
      )}
    </Card>
  );
}
