import type { PositionSource } from '@crewlight/client-core/api/generated-api';
import { Button } from '@mantine/core';
import { Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useUrlDialog } from '../../hooks/use-url-dialog';
import type { AddDialogName } from './AddDialogs';

/** Opens one of the AddDialogs, which are mounted on every Admin page. */
export function AddButton({ source }: { source?: PositionSource }) {
  const { t } = useTranslation();
  const { openDialog } = useUrlDialog<AddDialogName>();
  return (
    <Button
      leftSection={<Plus size={18} />}
      onClick={() => openDialog(source ?? 'add')}
    >
      {source ? t(`admin.add.${source}.title`) : t('admin.add.title')}
    </Button>
  );
}
