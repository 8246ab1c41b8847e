import { useMemo } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useCreateGeofenceMutation,
  useReplaceGeofenceMutation,
  type Geofence,
  type GeofenceShape,
} from '../api/generated-api';
import { constraints } from '../api/generated-constraints';
import { createTextRules } from '../forms/field-rules';
import { createSubmitHandler } from '../forms/submit-handler';
import { useAddress } from '../geo/use-address';
import { useDebouncedValue } from '../hooks/use-debounced-value';
import { getInteriorPoint } from './geofence-geometry';
import {
  clampRadiusM,
  createDraft,
  RADIUS_LIMITS_M,
  toShape,
  type ShapeDraft,
} from './shape-draft';

/** The address is looked up once a drag pauses. */
const LOOKUP_DELAY_MS = 200;

interface GeofenceFormValues {
  name: string;
  address: string;
  shape: ShapeDraft;
  hasAlerts: boolean;
}

/** Returns the map's address for `shape`, or null when it has none. */
function useShapeAddress(shape: GeofenceShape | null): string | null {
  const debouncedShape = useDebouncedValue(shape, LOOKUP_DELAY_MS);
  const { address, addressText } = useAddress(
    debouncedShape && getInteriorPoint(debouncedShape),
  );
  return address && address.precision !== 'coordinates' ? addressText : null;
}

/** Edits `geofence`, or creates one when it is undefined. */
export function useGeofenceForm(
  geofence: Geofence | undefined,
  onSaved: (geofence: Geofence) => void,
) {
  const { t } = useTranslation();
  const [createGeofence] = useCreateGeofenceMutation();
  const [replaceGeofence] = useReplaceGeofenceMutation();
  const form = useForm<GeofenceFormValues>({
    defaultValues: {
      name: geofence?.name ?? '',
      address: geofence?.address ?? '',
      shape: createDraft(geofence?.shape),
      hasAlerts: geofence?.hasAlerts ?? true,
    },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'shape',
    rules: { validate: validateDraft },
  });
  const shape = useMemo(() => toShape(field.value), [field.value]);
  const defaultAddress = useShapeAddress(shape);

  function validateDraft(draft: ShapeDraft): string | undefined {
    const { type, radiusM } = draft;
    if (type === 'circle' && radiusM !== clampRadiusM(radiusM)) {
      return t('common.validation.range', RADIUS_LIMITS_M);
    }
    return toShape(draft) ? undefined : t(`geofences.editor.required.${type}`);
  }

  async function saveGeofence(values: GeofenceFormValues): Promise<void> {
    if (!shape) {
      throw new Error('shape must be complete after validation');
    }
    const address = values.address.trim() || defaultAddress;
    const geofenceInput = { ...values, address, shape };
    const request = geofence
      ? replaceGeofence({ id: geofence.id, geofenceInput })
      : createGeofence(geofenceInput);
    onSaved(await request.unwrap());
  }

  return {
    form,
    rules: {
      name: createTextRules(t, constraints.GeofenceInput.name),
      address: createTextRules(t, constraints.GeofenceInput.address),
    },
    draft: field.value,
    setDraft: (draft: ShapeDraft) => field.onChange(draft),
    shape,
    shapeError: fieldState.error?.message,
    /** Saved when the address field is empty. */
    defaultAddress,
    submit: createSubmitHandler(form, t, saveGeofence),
  };
}

export type GeofenceForm = ReturnType<typeof useGeofenceForm>;
