import { describeRecipient } from '@crewlight/client-core/chat/unit-recipient';
import { useRecipientFilter } from '@crewlight/client-core/teams/use-recipient-filter';
import { useUnit } from '@crewlight/client-core/units/use-units';
import { Group, Stack } from '@mantine/core';
import { UsersRound } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { ToggleChip } from '../components/ToggleChip';
import { TeamPicker } from '../teams/TeamPicker';
import { useUrlTeamId } from '../teams/use-url-team-id';
import {
  ChecklistSearch,
  UnitChecklist,
  UnitChecklistRow,
} from '../units/UnitChecklist';
import { NoPeopleState } from './NoPeopleState';

interface RecipientRowProps {
  unitId: string;
  isSelected: boolean;
  onToggle: () => void;
}

function RecipientRow({ unitId, isSelected, onToggle }: RecipientRowProps) {
  const { t } = useTranslation();
  const unit = useUnit(unitId);
  return (
    unit && (
      <UnitChecklistRow
        unit={unit}
        subtitle={describeRecipient(t, unit)}
        isSelected={isSelected}
        onToggle={onToggle}
      />
    )
  );
}

interface RecipientChecklistProps {
  selectedUnitIds: string[];
  onSelectionChange: (unitIds: string[], isSelected: boolean) => void;
}

export function RecipientChecklist({
  selectedUnitIds,
  onSelectionChange,
}: RecipientChecklistProps) {
  const { t } = useTranslation();
  const [teamId, setTeamId] = useUrlTeamId();
  const filter = useRecipientFilter(teamId);
  const selection = new Set(selectedUnitIds);

  function renderChip(label: string, chipUnitIds: string[]) {
    const isPressed = chipUnitIds.every(unitId => selection.has(unitId));
    return (
      chipUnitIds.length > 0 && (
        <ToggleChip
          label={label}
          isPressed={isPressed}
          onClick={() => onSelectionChange(chipUnitIds, !isPressed)}
        />
      )
    );
  }

  return (
    <Stack gap="sm" role="group" aria-label={t('chat.people')}>
      <Group gap="sm">
        <ChecklistSearch
          label={t('chat.search')}
          value={filter.searchText}
          onChange={filter.setSearchText}
        />
        <TeamPicker value={teamId} onChange={setTeamId} />
      </Group>
      <Group gap="sm">
        {renderChip(filter.selectAllLabel, filter.unitIds)}
        {renderChip(
          t('chat.group.selectOnShift', {
            total: filter.onShiftUnitIds.length,
          }),
          filter.onShiftUnitIds,
        )}
      </Group>
      <UnitChecklist
        unitIds={filter.unitIds}
        emptyState={
          filter.isTeamEmpty ? (
            <EmptyState icon={UsersRound} title={t('teams.recipients.empty')} />
          ) : (
            <NoPeopleState searchText={filter.searchText} />
          )
        }
        renderRow={unitId => (
          <RecipientRow
            key={unitId}
            unitId={unitId}
            isSelected={selection.has(unitId)}
            onToggle={() => onSelectionChange([unitId], !selection.has(unitId))}
          />
        )}
      />
    </Stack>
  );
}
