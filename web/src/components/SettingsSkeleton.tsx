import { Skeleton, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import classes from './SettingsSection.module.css';

/** Has the shape of a SettingsSection. */
export function SettingsSkeleton() {
  const { t } = useTranslation();
  return (
    <Stack gap="md" mt="md" role="status" aria-label={t('common.loading')}>
      <Skeleton height={14} width={160} />
      <div className={classes.card}>
        {['55%', '70%', '45%'].map(width => (
          <Stack key={width} gap="sm">
            <Skeleton height={12} width={140} />
            <Skeleton height={10} width={width} />
          </Stack>
        ))}
      </div>
    </Stack>
  );
}
