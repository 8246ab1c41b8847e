import { Button } from '@mantine/core';

interface ToggleChipProps {
  label: string;
  isPressed: boolean;
  onClick: () => void;
}

export function ToggleChip({ label, isPressed, onClick }: ToggleChipProps) {
  return (
    <Button
      size="xs"
      px={10}
      fw={500}
      variant={isPressed ? 'filled' : 'default'}
      aria-pressed={isPressed}
      onClick={onClick}
    >
      {label}
    </Button>
  );
}
