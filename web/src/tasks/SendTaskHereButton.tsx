import type { Point } from '@crewlight/client-core/geo/points';
import { Box, Button } from '@mantine/core';
import { ClipboardPlus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useTaskParams } from './use-task-params';

export function SendTaskHereButton({
  point,
  address,
}: {
  point: Point;
  address?: string;
}) {
  const { t } = useTranslation();
  const { openEditor } = useTaskParams();
  return (
    <Box p="sm">
      <Button
        fullWidth
        leftSection={<ClipboardPlus size={18} />}
        onClick={() =>
          openEditor({ targetPoint: point, targetAddress: address })
        }
      >
        {t('tasks.sendHere')}
      </Button>
    </Box>
  );
}
