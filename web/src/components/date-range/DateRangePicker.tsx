import {
  RANGE_PRESETS,
  type HistoryRange,
} from '@crewlight/client-core/history/history-range';
import type { RangeControls } from '@crewlight/client-core/history/use-range-controls';
import {
  ActionIcon,
  Button,
  Group,
  Popover,
  SegmentedControl,
} from '@mantine/core';
import { Calendar, ChevronLeft, ChevronRight } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomRangeForm } from './CustomRangeForm';

interface DateRangePickerProps {
  /** From useUrlRange or useRangeControls. */
  controls: RangeControls;
  /** False limits a custom range to whole days. */
  hasTimeFields?: boolean;
  onChange: (range: HistoryRange) => void;
}

/** Takes one row where it fits, and otherwise two. */
export function DateRangePicker({
  controls,
  hasTimeFields = true,
  onChange,
}: DateRangePickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { label, preset, previousRange, nextRange } = controls;

  function handleApply(range: HistoryRange) {
    setIsOpen(false);
    onChange(range);
  }

  return (
    <Group gap="sm">
      <Group gap="sm" wrap="nowrap" flex="1 1 18rem" miw={0}>
        <ActionIcon
          aria-label={t('history.range.previous')}
          onClick={() => onChange(previousRange)}
        >
          <ChevronLeft size={18} />
        </ActionIcon>
        <Popover opened={isOpen} onChange={setIsOpen} trapFocus returnFocus>
          <Popover.Target>
            <Button
              variant="default"
              radius="md"
              flex={1}
              h={40}
              px="sm"
              title={label}
              leftSection={<Calendar size={16} />}
              onClick={() => setIsOpen(!isOpen)}
            >
              {label}
            </Button>
          </Popover.Target>
          <Popover.Dropdown p="lg">
            <CustomRangeForm
              controls={controls}
              hasTimeFields={hasTimeFields}
              onApply={handleApply}
            />
          </Popover.Dropdown>
        </Popover>
        <ActionIcon
          aria-label={t('history.range.next')}
          disabled={!nextRange}
          onClick={() => nextRange && onChange(nextRange)}
        >
          <ChevronRight size={18} />
        </ActionIcon>
      </Group>
      <SegmentedControl
        flex="1 1 18rem"
        aria-label={t('webConsole.range.presets')}
        styles={{ label: { paddingInline: 8 }, control: { flexBasis: 'auto' } }}
        data={RANGE_PRESETS.map(value => ({
          value,
          label: t(`history.preset.${value}`),
        }))}
        value={preset ?? ''}
        onChange={value => value && onChange(controls.getPresetRange(value))}
      />
    </Group>
  );
}
