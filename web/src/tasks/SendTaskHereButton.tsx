import type { Point } from '@crewlight/client-core/geo/points';
import { Box, Button } from '@mantine/core';
import { ClipboardPlus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useTaskParams } from './use-task-params';

export function SendTaskHereButton({ point }: { point: Point }) {
  const { t } = useTranslation();
  const { openEditor } = useTaskParams();
  return (
    <Box p="sm">
      <Button
        fullWidth
        leftSection={<ClipboardPlus size={18} />}
        onClick={() => openEditor({ targetPoint: point })}
      >
        {t('tasks.sendHere')}
      </Button>
    </Box>
  );
}
