import { joinDetails } from '@crewlight/client-core/format/text';
import type { Point } from '@crewlight/client-core/geo/points';
import { useAssigneeSuggestions } from '@crewlight/client-core/tasks/use-assignee-suggestions';
import { Divider, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../components/FailureNotice';
import { ListSkeleton } from '../components/ListSkeleton';
import { UnitActionRow } from './UnitActionRow';

interface NearestUnitsProps {
  point: Point;
  onSelect: (unitId: string) => void;
}

export function NearestUnits({ point, onSelect }: NearestUnitsProps) {
  const { t } = useTranslation();
  const { suggestions, error, retry } = useAssigneeSuggestions(point);
  if (!suggestions) {
    return error ? (
      <FailureNotice error={error} onRetry={retry} />
    ) : (
      <ListSkeleton rowCount={3} />
    );
  }
  return (
    <>
      <Divider mx="sm" />
      <Text size="xs" fw={600} c="dimmed" p="sm" pt="md">
        {t(
          suggestions.length > 0
            ? 'webConsole.liveMap.nearest'
            : 'webConsole.liveMap.nobodyOnShift',
        )}
      </Text>
      {suggestions.map(({ unitId, durationText, distanceText }) => (
        <UnitActionRow
          key={unitId}
          unitId={unitId}
          subtitle={joinDetails(durationText, distanceText)}
          onSelect={onSelect}
        />
      ))}
    </>
  );
}
