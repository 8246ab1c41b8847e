import {
  useRemoveGeofenceMutation,
  type Geofence,
} from '@crewlight/client-core/api/generated-api';
import { toTaskTarget } from '@crewlight/client-core/geofences/use-geofence-targets';
import { Group } from '@mantine/core';
import { ClipboardPlus, Pencil, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { RoundAction } from '../components/RoundAction';
import { showSuccessToast } from '../components/toasts';
import { useTaskParams } from '../tasks/use-task-params';
import { useGeofenceParams } from './use-geofence-params';

export function GeofenceActions({ geofence }: { geofence: Geofence }) {
  const { t } = useTranslation();
  const { openEditor, selectGeofence } = useGeofenceParams();
  const { openEditor: openTaskEditor } = useTaskParams();
  const [removeGeofence] = useRemoveGeofenceMutation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { id, name } = geofence;

  function handleSendTask() {
    const target = toTaskTarget(geofence);
    openTaskEditor({
      targetPoint: target,
      targetAddress: target.formattedAddress,
    });
  }

  async function handleRemove() {
    await removeGeofence(id).unwrap();
    showSuccessToast(t('geofences.remove.done', { name }));
    selectGeofence(null);
  }

  return (
    <Group justify="center" align="flex-start" gap={0} wrap="nowrap">
      <RoundAction
        icon={Pencil}
        label={t('common.edit')}
        onClick={() => openEditor(id)}
      />
      <RoundAction
        icon={ClipboardPlus}
        label={t('geofences.sendTask')}
        isPrimary
        onClick={handleSendTask}
      />
      <RoundAction
        icon={Trash2}
        label={t('common.remove')}
        onClick={() => setIsConfirmingRemoval(true)}
      />
      {isConfirmingRemoval && (
        <ConfirmDialog
          title={t('geofences.remove.title', { name })}
          description={t('geofences.remove.description')}
          confirmLabel={t('geofences.remove.confirm')}
          isDestructive
          onConfirm={handleRemove}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Group>
  );
}
