import { Box, Stack, Text, ThemeIcon, Title } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface EmptyStateProps {
  icon: LucideIcon;
  color?: 'gray' | 'accent' | 'warning' | 'danger';
  title: string;
  description?: string;
  action?: ReactNode;
}

/** Fills its flex parent and centers itself. */
export function EmptyState({
  icon: Icon,
  color = 'gray',
  title,
  description,
  action,
}: EmptyStateProps) {
  return (
    <Stack
      flex={1}
      align="center"
      justify="center"
      gap="xs"
      p="xxl"
      ta="center"
    >
      <ThemeIcon variant="light" color={color} size={56} radius="50%" mb="md">
        <Icon size={26} strokeWidth={1.75} />
      </ThemeIcon>
      <Title order={2}>{title}</Title>
      {description && (
        <Text size="sm" c="dimmed" maw={340} style={{ textWrap: 'balance' }}>
          {description}
        </Text>
      )}
      {action && <Box mt="lg">{action}</Box>}
    </Stack>
  );
}
