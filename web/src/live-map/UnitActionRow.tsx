import { useUnit } from '@crewlight/client-core/units/use-units';
import { Group, UnstyledButton } from '@mantine/core';
import { UnitSummary } from '../units/UnitSummary';
import classes from './UnitActionRow.module.css';
import { UnitShortcuts } from './UnitShortcuts';

interface UnitActionRowProps {
  unitId: string;
  subtitle?: string;
  onSelect: (unitId: string) => void;
}

export function UnitActionRow({
  unitId,
  subtitle,
  onSelect,
}: UnitActionRowProps) {
  const unit = useUnit(unitId);
  return (
    unit && (
      <Group gap="xs" pr="sm" wrap="nowrap">
        <UnstyledButton
          className={classes.button}
          onClick={() => onSelect(unitId)}
        >
          <UnitSummary unit={unit} subtitle={subtitle} />
        </UnstyledButton>
        <UnitShortcuts unit={unit} />
      </Group>
    )
  );
}
