import { SimpleGrid, Skeleton, Stack } from '@mantine/core';
import { TableSkeleton } from '../components/table/TableSkeleton';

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
      <TableSkeleton rowCount={4} />
    </Stack>
  );
}
