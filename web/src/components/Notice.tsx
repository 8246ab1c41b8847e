import { Button, Group, Text } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';

interface NoticeProps {
  icon: LucideIcon;
  color: 'gray' | 'accent' | 'warning' | 'danger';
  message: string;
  /** Adds a Retry button. */
  onRetry?: () => unknown;
}

export function Notice({ icon: Icon, color, message, onRetry }: NoticeProps) {
  const { t } = useTranslation();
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
      {onRetry && (
        <Button
          variant="outline"
          color={color}
          size="xs"
          flex="none"
          onClick={() => onRetry()}
        >
          {t('common.retry')}
        </Button>
      )}
    </Group>
  );
}
