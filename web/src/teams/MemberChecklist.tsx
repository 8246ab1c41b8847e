import type { MemberChoices } from '@crewlight/client-core/teams/use-member-choices';
import { useUnit } from '@crewlight/client-core/units/use-units';
import { Button, Group, Stack, Text } from '@mantine/core';
import { SearchX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import {
  ChecklistSearch,
  UnitChecklist,
  UnitChecklistRow,
} from '../units/UnitChecklist';

function MemberRow({
  unitId,
  choices,
}: {
  unitId: string;
  choices: MemberChoices;
}) {
  const unit = useUnit(unitId);
  if (!unit) {
    return null;
  }
  const { isSelected, isMoving, description, toggleSelection } =
    choices.getChoice(unit);
  return (
    <UnitChecklistRow
      unit={unit}
      subtitle={
        <Text span inherit c={isMoving ? 'warning' : undefined}>
          {description}
        </Text>
      }
      isSelected={isSelected}
      onToggle={toggleSelection}
    />
  );
}

export function MemberChecklist({ choices }: { choices: MemberChoices }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" role="group" aria-label={t('teams.members')}>
      <Group gap="md">
        <ChecklistSearch
          label={t('units.searchPlaceholder')}
          value={choices.searchText}
          onChange={choices.setSearchText}
        />
        {choices.unitIds.length > 0 && (
          <Button
            variant="default"
            size="xs"
            fw={500}
            onClick={choices.toggleAll}
          >
            {choices.toggleAllLabel}
          </Button>
        )}
      </Group>
      <UnitChecklist
        unitIds={choices.unitIds}
        emptyState={<EmptyState icon={SearchX} title={choices.emptyLabel} />}
        renderRow={unitId => (
          <MemberRow key={unitId} unitId={unitId} choices={choices} />
        )}
      />
      <Text size="xs" c="dimmed" role="status">
        {choices.countLabel}
      </Text>
    </Stack>
  );
}
