import {
  describeRecipient,
  hasAppUser,
  isOnShift,
} from '@crewlight/client-core/chat/unit-recipient';
import { useMatchingUnitIds } from '@crewlight/client-core/chat/use-matching-unit-ids';
import {
  useUnit,
  useUnitCountQuery,
} from '@crewlight/client-core/units/use-units';
import { Checkbox, Group, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { Search } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { preventSubmitOnEnter } from '../components/form/prevent-submit';
import { QueryView } from '../components/QueryView';
import { ToggleChip } from '../components/ToggleChip';
import { UnitSummary } from '../units/UnitSummary';
import { NoPeopleState } from './NoPeopleState';
import { MAX_LISTED_COUNT, OmittedCount } from './OmittedCount';
import classes from './RecipientChecklist.module.css';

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
      <label className={classes.row}>
        <Checkbox radius="sm" checked={isSelected} onChange={onToggle} />
        <UnitSummary unit={unit} subtitle={describeRecipient(t, unit)} />
      </label>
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
  const [searchText, setSearchText] = useState('');
  const query = useUnitCountQuery();
  const unitIds = useMatchingUnitIds(searchText, hasAppUser);
  const onShiftUnitIds = useMatchingUnitIds(searchText, isOnShift);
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

  function renderRows() {
    if (unitIds.length === 0) {
      return <NoPeopleState searchText={searchText} />;
    }
    return (
      <SimpleGrid cols={2} spacing={0}>
        {unitIds.slice(0, MAX_LISTED_COUNT).map(unitId => (
          <RecipientRow
            key={unitId}
            unitId={unitId}
            isSelected={selection.has(unitId)}
            onToggle={() => onSelectionChange([unitId], !selection.has(unitId))}
          />
        ))}
      </SimpleGrid>
    );
  }

  return (
    <Stack gap="sm" role="group" aria-label={t('chat.people')}>
      <Group gap="sm">
        <TextInput
          flex="1 1 12rem"
          role="searchbox"
          aria-label={t('chat.search')}
          placeholder={t('chat.search')}
          leftSection={<Search size={18} />}
          value={searchText}
          onChange={event => setSearchText(event.currentTarget.value)}
          onKeyDown={preventSubmitOnEnter}
          data-autofocus
        />
        {renderChip(
          t('chat.group.selectAll', { total: unitIds.length }),
          unitIds,
        )}
        {renderChip(
          t('chat.group.selectOnShift', { total: onShiftUnitIds.length }),
          onShiftUnitIds,
        )}
      </Group>
      <div className={classes.list}>
        <QueryView query={{ ...query, currentData: query.data }}>
          {renderRows}
        </QueryView>
        <OmittedCount totalCount={unitIds.length} />
      </div>
    </Stack>
  );
}
