import { Group, Skeleton, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <Stack
      gap={20}
      px="lg"
      py={10}
      role="status"
      aria-label={t('common.loading')}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Group key={index} gap="lg" wrap="nowrap">
          <Skeleton circle height={40} />
          <Stack flex={1} gap="sm">
            <Skeleton height={12} width="45%" />
            <Skeleton height={10} width="70%" />
          </Stack>
        </Group>
      ))}
    </Stack>
  );
}
