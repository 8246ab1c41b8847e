import { SimpleGrid, Skeleton, Stack } from '@mantine/core';
import { ListSkeleton } from '../components/ListSkeleton';

const TILE_COUNT = 4;

export function ReportSkeleton() {
  return (
    <Stack gap="lg">
      <SimpleGrid cols={TILE_COUNT} spacing="sm">
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <Skeleton key={index} height={80} radius="lg" />
        ))}
      </SimpleGrid>
      <Skeleton height={236} radius="lg" />
      <ListSkeleton rowCount={4} />
    </Stack>
  );
}
