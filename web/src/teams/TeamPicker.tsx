import { useTeamFilter } from '@crewlight/client-core/teams/use-team-filter';
import { Button, Menu, Text } from '@mantine/core';
import { Check, ChevronDown, UsersRound } from 'lucide-react';
import { useTranslation } from 'react-i18next';

interface TeamPickerProps {
  /** A team id, or null for every unit. */
  value: string | null;
  onChange: (teamId: string | null) => void;
  isFullWidth?: boolean;
}

/** Renders nothing in a company without teams. */
export function TeamPicker({
  value,
  onChange,
  isFullWidth = false,
}: TeamPickerProps) {
  const { t } = useTranslation();
  const { isVisible, options, selectedValue, selectedLabel, selectValue } =
    useTeamFilter(value, onChange);
  if (!isVisible) {
    return null;
  }

  return (
    <Menu
      position="bottom-start"
      width={isFullWidth ? 'target' : undefined}
      withInitialFocusPlaceholder={false}
    >
      <Menu.Target>
        <Button
          variant={value ? 'light' : 'default'}
          fw={500}
          fullWidth={isFullWidth}
          maw={isFullWidth ? undefined : '16rem'}
          styles={{ label: { flex: 1 } }}
          aria-label={t('teams.filter.selection', { name: selectedLabel })}
          leftSection={<UsersRound size={16} />}
          rightSection={<ChevronDown size={16} />}
        >
          <Text span inherit truncate lh="md">
            {selectedLabel}
          </Text>
        </Button>
      </Menu.Target>
      <Menu.Dropdown miw={220} mah={360} style={{ overflowY: 'auto' }}>
        {options.map(option => (
          <Menu.Item
            key={option.value}
            data-autofocus={option.value === selectedValue || undefined}
            aria-current={option.value === selectedValue}
            rightSection={option.value === selectedValue && <Check size={16} />}
            onClick={() => selectValue(option.value)}
          >
            {option.label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
