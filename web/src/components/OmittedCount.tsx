import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

/** The most people that a dialog lists. Its search reaches the others. */
export const MAX_LISTED_COUNT = 100;

export function OmittedCount({ totalCount }: { totalCount: number }) {
  const { t } = useTranslation();
  const count = totalCount - MAX_LISTED_COUNT;
  return (
    count > 0 && (
      <Text size="xs" c="dimmed" p="sm">
        {t('webConsole.unitPicker.omitted', { count })}
      </Text>
    )
  );
}
