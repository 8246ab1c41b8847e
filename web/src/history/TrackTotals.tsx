import type { TrackSummary } from '@crewlight/client-core/api/generated-api';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { Flex } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { StatTile } from '../components/StatTile';

export function TrackTotals({ summary }: { summary: TrackSummary }) {
  const { t } = useTranslation();
  const { getDistanceQuantity, getDurationQuantities, formatInteger } =
    useFormatters();
  return (
    <Flex gap="sm">
      <StatTile
        label={t('history.summary.distance')}
        quantities={[getDistanceQuantity(summary.distanceM)]}
      />
      <StatTile
        label={t('history.summary.movingTime')}
        quantities={getDurationQuantities(summary.movingTimeS)}
      />
      <StatTile
        label={t('history.summary.stops')}
        quantities={[{ value: formatInteger(summary.stopCount), unit: '' }]}
      />
    </Flex>
  );
}
