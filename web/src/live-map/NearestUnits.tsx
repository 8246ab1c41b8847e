import { joinDetails } from '@crewlight/client-core/format/text';
import type { Point } from '@crewlight/client-core/geo/points';
import { useAssigneeSuggestions } from '@crewlight/client-core/tasks/use-assignee-suggestions';
import { Divider, Text } from '@mantine/core';
import { UnitActionRow } from './UnitActionRow';

interface NearestUnitsProps {
  point: Point;
  onSelect: (unitId: string) => void;
}

export function NearestUnits({ point, onSelect }: NearestUnitsProps) {
  const { suggestions, caption } = useAssigneeSuggestions(point);
  return (
    <>
      <Divider mx="sm" />
      <Text size="xs" fw={600} c="dimmed" p="sm" pt="md" role="status">
        {caption}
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
