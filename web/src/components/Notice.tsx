import { Group, Text } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface NoticeProps {
  icon: LucideIcon;
  color: 'gray' | 'accent' | 'warning' | 'danger';
  message: string;
  action?: ReactNode;
}

export function Notice({ icon: Icon, color, message, action }: NoticeProps) {
  return (
    <Group
      role={color === 'danger' ? 'alert' : 'status'}
      wrap="nowrap"
      p="md"
      bdrs="md"
      c={color}
      bg={`var(--mantine-color-${color}-light)`}
    >
      <Icon size={18} />
      <Text flex={1} size="sm" fw={500}>
        {message}
      </Text>
      {action}
    </Group>
  );
}
