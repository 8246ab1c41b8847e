import { useFormatters } from '@crewlight/client-core/format/formatters';
import { joinDetails } from '@crewlight/client-core/format/text';
import type {
  DecodedTrack,
  StopPeriod,
} from '@crewlight/client-core/history/decoded-track';
import { formatLocation } from '@crewlight/client-core/history/timeline-rows';
import { useTodayTrack } from '@crewlight/client-core/history/use-today-track';
import { Anchor, Group, Skeleton, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { QueryView } from '../../components/QueryView';
import { SectionHeader } from '../../components/SectionHeader';
import { TwoLineText } from '../../components/TwoLineText';
import { getHistoryPath } from '../../history/history-path';
import { StopNumber } from '../../history/TrackSymbols';
import { TrackTotals } from '../../history/TrackTotals';
import { getColorVariable } from '../../theme/css-variables';

function LastStop({ period: { stop, stopNumber } }: { period: StopPeriod }) {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormatters();
  const times = t('history.period', {
    start: formatTime(stop.startedAt),
    end: formatTime(stop.endedAt),
  });
  return (
    <Group
      wrap="nowrap"
      px="md"
      py={11}
      bdrs="lg"
      bg={getColorVariable('surface')}
    >
      <StopNumber stopNumber={stopNumber} />
      <TwoLineText
        title={formatLocation(stop, t)}
        subtitle={joinDetails(t('webConsole.liveMap.lastStop'), times)}
      />
      <Text size="sm">{formatDuration(stop.durationS)}</Text>
    </Group>
  );
}

function TrackOverview({ track }: { track: DecodedTrack }) {
  const lastStop = track.stops.at(-1);
  return (
    <>
      <TrackTotals summary={track.summary} />
      {lastStop && <LastStop period={lastStop} />}
    </>
  );
}

export function TodaySection({ unitId }: { unitId: string }) {
  const { t } = useTranslation();
  const query = useTodayTrack(unitId);
  return (
    <Stack gap="sm">
      <SectionHeader title={t('format.today')}>
        <Anchor component={Link} to={getHistoryPath(unitId)} size="xs" fw={600}>
          {t('webConsole.liveMap.openHistory')}
        </Anchor>
      </SectionHeader>
      <QueryView
        query={{ ...query, currentData: query.data }}
        isCompact
        skeleton={<Skeleton height={64} radius="lg" />}
      >
        {track =>
          track ? (
            <TrackOverview track={track} />
          ) : (
            <Text size="sm" c="dimmed">
              {t('history.empty.title')}
            </Text>
          )
        }
      </QueryView>
    </Stack>
  );
}
