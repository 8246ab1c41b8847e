import { Box, Group, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function PageHeader({ title, subtitle, actions }: PageHeaderProps) {
  return (
    <Group justify="space-between" wrap="nowrap">
      <Box miw={0}>
        <Title order={1}>{title}</Title>
        {subtitle && (
          <Text size="xs" c="dimmed" truncate>
            {subtitle}
          </Text>
        )}
      </Box>
      {actions && (
        <Group gap="sm" flex="none">
          {actions}
        </Group>
      )}
    </Group>
  );
}
