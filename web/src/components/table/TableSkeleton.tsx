import { Box, Group, Skeleton, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import classes from './SortableTable.module.css';

export function TableSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <div
      className={classes.frame}
      role="status"
      aria-label={t('common.loading')}
    >
      <Box className={classes.header} h={44} />
      {Array.from({ length: rowCount }, (_, index) => (
        <Group key={index} className={classes.skeletonRow} wrap="nowrap">
          <Skeleton circle height={36} />
          <Stack flex={1} gap="sm">
            <Skeleton height={12} width={140} />
            <Skeleton height={10} width={90} />
          </Stack>
          <Skeleton height={12} width="12%" mr="12%" />
          <Skeleton height={12} width="12%" mr="12%" />
        </Group>
      ))}
    </div>
  );
}
