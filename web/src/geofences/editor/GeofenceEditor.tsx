import type {
  Geofence,
  GeofenceShape,
} from '@crewlight/client-core/api/generated-api';
import type { Point } from '@crewlight/client-core/geo/points';
import { toShape } from '@crewlight/client-core/geofences/shape-draft';
import { useGeofenceForm } from '@crewlight/client-core/geofences/use-geofence-form';
import { useSession } from '@crewlight/client-core/session/session-context';
import { Button, Divider, Group, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BlockerFunction } from 'react-router';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { FormError } from '../../components/form/FormError';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { ListPanel } from '../../components/ListPanel';
import { showSuccessToast } from '../../components/toasts';
import { useGeofenceParams } from '../use-geofence-params';
import { AddressField } from './AddressField';
import { EditorMap } from './EditorMap';
import { ShapeField } from './ShapeField';

const isClosingEditor: BlockerFunction = ({ nextLocation }) =>
  !new URLSearchParams(nextLocation.search).has('edit');

/** Creates a geofence when `geofence` is undefined. */
export function GeofenceEditor({
  geofence,
}: {
  geofence: Geofence | undefined;
}) {
  const { t } = useTranslation();
  const { company } = useSession();
  const { selectGeofence } = useGeofenceParams();
  const [cameraShape, setCameraShape] = useState<GeofenceShape | null>(
    geofence?.shape ?? null,
  );
  const geofenceForm = useGeofenceForm(geofence, ({ id, name }) => {
    showSuccessToast(t('geofences.editor.saved', { name }));
    selectGeofence(id);
  });
  const { form, rules, draft, setDraft, submit } = geofenceForm;
  const { errors, isDirty, isSubmitting } = form.formState;

  /** A polygon stays where it is, and the camera shows where to draw it. */
  function handleAddressSelect(center: Point) {
    setDraft({ ...draft, center });
    setCameraShape(toShape({ ...draft, center, type: 'circle' }));
  }

  return (
    <>
      <ListPanel
        title={t(geofence ? 'geofences.editor.editTitle' : 'geofences.add')}
        subtitle={geofence?.name ?? company.name}
      >
        <Stack
          component="form"
          flex={1}
          gap="lg"
          p="lg"
          pt="xs"
          onSubmit={event => void submit(event)}
        >
          <TextField
            control={form.control}
            name="name"
            rules={rules.name}
            label={t('geofences.editor.name')}
            placeholder={t('geofences.editor.namePlaceholder')}
            autoComplete="off"
            autoFocus
          />
          <AddressField
            geofenceForm={geofenceForm}
            onSelect={handleAddressSelect}
          />
          <ShapeField geofenceForm={geofenceForm} />
          <Divider />
          <SwitchField
            control={form.control}
            name="hasAlerts"
            label={t('geofences.editor.alerts')}
            description={t('geofences.editor.alertsHint')}
          />
          <FormError message={errors.root?.message} />
          <Text mt="auto" size="xs" c="dimmed">
            {t(
              geofence
                ? 'geofences.editor.editNote'
                : 'geofences.editor.createNote',
            )}
          </Text>
          <Group gap="sm" grow>
            <Button
              variant="default"
              onClick={() => selectGeofence(geofence?.id ?? null)}
            >
              {t('common.cancel')}
            </Button>
            <Button type="submit" loading={isSubmitting}>
              {t('geofences.editor.save')}
            </Button>
          </Group>
        </Stack>
      </ListPanel>
      <EditorMap
        geofenceId={geofence?.id}
        geofenceForm={geofenceForm}
        cameraShape={cameraShape}
      />
      {isDirty && !isSubmitting && <DiscardGuard isLeaving={isClosingEditor} />}
    </>
  );
}
