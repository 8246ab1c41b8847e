import { Group, SimpleGrid, Skeleton, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';

const READING_COUNT = 4;

export function UnitDetailSkeleton() {
  const { t } = useTranslation();
  return (
    <Stack
      gap="sm"
      px="lg"
      pt={14}
      role="status"
      aria-label={t('common.loading')}
    >
      <Group gap="lg" mb="xs">
        <Skeleton circle height={44} />
        <Stack gap="sm">
          <Skeleton height={16} width={150} />
          <Skeleton height={10} width={110} />
        </Stack>
      </Group>
      <Skeleton height={60} radius="lg" />
      <SimpleGrid cols={2} spacing="sm">
        {Array.from({ length: READING_COUNT }, (_, index) => (
          <Skeleton key={index} height={60} radius="lg" />
        ))}
      </SimpleGrid>
    </Stack>
  );
}
