import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toApiFailure } from '../api/api-failure';
import {
  useAddUnitMutation,
  type Unit,
  type UnitInput,
  type UnitKind,
} from '../api/generated-api';
import { constraints } from '../api/generated-constraints';
import { createTextRules } from '../forms/field-rules';
import { createSubmitHandler } from '../forms/submit-handler';

export type DeviceSource = UnitInput['source'];

interface DeviceValues {
  name: string;
  kind: UnitKind;
  deviceId: string;
  phoneNumber: string;
}

const IDENTIFIER_FIELDS = {
  tracker: { name: 'deviceId', limits: constraints.TrackerInput.deviceId },
  network: {
    name: 'phoneNumber',
    limits: constraints.BasicPhoneInput.phoneNumber,
  },
} as const;

const UNIT_KINDS: UnitKind[] = ['vehicle', 'employee'];

function toUnitInput(
  source: DeviceSource,
  { name, kind, deviceId, phoneNumber }: DeviceValues,
): UnitInput {
  return source === 'tracker'
    ? { source, name, kind, deviceId: deviceId.trim() }
    : { source, name, kind, phoneNumber: phoneNumber.trim() };
}

/** The form that adds a tracker or a basic phone. */
export function useDeviceForm(
  source: DeviceSource,
  onAdded: (unit: Unit) => void,
) {
  const { t } = useTranslation();
  const [addUnit] = useAddUnitMutation();
  const form = useForm<DeviceValues>({
    defaultValues: {
      name: '',
      kind: source === 'tracker' ? 'vehicle' : 'employee',
      deviceId: '',
      phoneNumber: '',
    },
  });
  const identifier = IDENTIFIER_FIELDS[source];
  const patternMessage = t(`admin.units.${source}.identifierPattern`);

  const submit = createSubmitHandler(form, t, async values => {
    try {
      onAdded(await addUnit(toUnitInput(source, values)).unwrap());
    } catch (error) {
      const { code, field } = toApiFailure(error);
      if (code !== 'invalidInput' || field !== identifier.name) {
        throw error;
      }
      // Only the server knows each country's number lengths.
      form.setError(identifier.name, { message: patternMessage });
    }
  });

  return {
    form,
    submit,
    identifierName: identifier.name,
    kindOptions: UNIT_KINDS.map(kind => ({
      value: kind,
      label: t(`units.kind.${kind}`),
    })),
    rules: {
      name: createTextRules(t, constraints.TrackerInput.name),
      identifier: createTextRules(t, identifier.limits, { patternMessage }),
    },
  };
}
