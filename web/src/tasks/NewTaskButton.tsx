import { Button } from '@mantine/core';
import { Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useTaskParams } from './use-task-params';

export function NewTaskButton() {
  const { t } = useTranslation();
  const { openEditor } = useTaskParams();
  return (
    <Button leftSection={<Plus size={18} />} onClick={() => openEditor()}>
      {t('tasks.newTask')}
    </Button>
  );
}
