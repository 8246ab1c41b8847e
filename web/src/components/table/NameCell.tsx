import { Group } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import { Avatar } from '../Avatar';
import { TwoLineText } from '../TwoLineText';

interface NameCellProps {
  name: string;
  detail?: string | null;
  /** Shown instead of the initials of `name`. */
  icon?: LucideIcon;
}

export function NameCell({ name, detail, icon }: NameCellProps) {
  return (
    <Group wrap="nowrap" miw="9.5rem">
      <Avatar name={name} icon={icon} size={36} />
      <TwoLineText title={name} subtitle={detail} isWrapped />
    </Group>
  );
}
