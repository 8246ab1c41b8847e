import type { Unit } from '@crewlight/client-core/api/generated-api';
import { useUnitCountQuery } from '@crewlight/client-core/units/use-units';
import { Checkbox, SimpleGrid, TextInput } from '@mantine/core';
import { Search } from 'lucide-react';
import type { ReactNode } from 'react';
import { preventSubmitOnEnter } from '../components/form/prevent-submit';
import { MAX_LISTED_COUNT, OmittedCount } from '../components/OmittedCount';
import { QueryView } from '../components/QueryView';
import classes from './UnitChecklist.module.css';
import { UnitSummary } from './UnitSummary';

interface ChecklistSearchProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

/** Takes the dialog's initial focus, unless an earlier field also has `data-autofocus`. */
export function ChecklistSearch({
  label,
  value,
  onChange,
}: ChecklistSearchProps) {
  return (
    <TextInput
      flex="1 1 12rem"
      role="searchbox"
      aria-label={label}
      placeholder={label}
      leftSection={<Search size={18} />}
      value={value}
      onChange={event => onChange(event.currentTarget.value)}
      onKeyDown={preventSubmitOnEnter}
      data-autofocus
    />
  );
}

interface UnitChecklistRowProps {
  unit: Unit;
  subtitle: ReactNode;
  isSelected: boolean;
  onToggle: () => void;
}

export function UnitChecklistRow({
  unit,
  subtitle,
  isSelected,
  onToggle,
}: UnitChecklistRowProps) {
  return (
    <label className={classes.row}>
      <Checkbox radius="sm" checked={isSelected} onChange={onToggle} />
      <UnitSummary unit={unit} subtitle={subtitle} />
    </label>
  );
}

interface UnitChecklistProps {
  unitIds: string[];
  emptyState: ReactNode;
  renderRow: (unitId: string) => ReactNode;
}

/** A scrolling frame of units for a dialog. */
export function UnitChecklist({
  unitIds,
  emptyState,
  renderRow,
}: UnitChecklistProps) {
  const query = useUnitCountQuery();
  return (
    <div className={classes.list}>
      <QueryView query={{ ...query, currentData: query.data }}>
        {() =>
          unitIds.length === 0 ? (
            emptyState
          ) : (
            <SimpleGrid cols={2} spacing={0}>
              {unitIds.slice(0, MAX_LISTED_COUNT).map(renderRow)}
            </SimpleGrid>
          )
        }
      </QueryView>
      <OmittedCount totalCount={unitIds.length} />
    </div>
  );
}
