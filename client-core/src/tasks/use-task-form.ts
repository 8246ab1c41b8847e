import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateTaskMutation, type Task } from '../api/generated-api';
import { constraints } from '../api/generated-constraints';
import { formatCoordinates } from '../format/text';
import { createTextRules } from '../forms/field-rules';
import { createSubmitHandler } from '../forms/submit-handler';
import { useRequestId } from '../forms/use-request-id';
import type { Point } from '../geo/points';
import { selectClockOffsetMs } from '../realtime/connection-slice';
import { useSharedSelector } from '../store/shared-store';

export interface TaskFormValues {
  title: string;
  note: string;
  /** An address that the map does not know has no `targetPoint`. */
  targetAddress: string;
  targetPoint: Point | null;
  dueAt: string | null;
  unitId: string | null;
}

const EMPTY_VALUES: TaskFormValues = {
  title: '',
  note: '',
  targetAddress: '',
  targetPoint: null,
  dueAt: null,
  unitId: null,
};

export function useTaskForm(
  initialValues: Partial<TaskFormValues>,
  onCreated: (task: Task) => void,
) {
  const { t } = useTranslation();
  const getRequestId = useRequestId();
  const clockOffsetMs = useSharedSelector(selectClockOffsetMs);
  const [createTask] = useCreateTaskMutation();
  const form = useForm<TaskFormValues>({
    defaultValues: { ...EMPTY_VALUES, ...initialValues },
  });
  const { control } = form;

  const targetPoint = useController({ control, name: 'targetPoint' });
  const assignee = useController({
    control,
    name: 'unitId',
    rules: { required: t('tasks.editor.assigneeRequired') },
  });
  const dueTime = useController({
    control,
    name: 'dueAt',
    rules: {
      validate: dueAt =>
        dueAt === null ||
        Date.parse(dueAt) > Date.now() + clockOffsetMs ||
        t('tasks.editor.dueInPast'),
    },
  });

  function setTarget(address: string, point: Point | null): void {
    form.setValue('targetAddress', address, {
      shouldDirty: true,
      shouldValidate: true,
    });
    targetPoint.field.onChange(point && { lat: point.lat, lon: point.lon });
  }

  async function sendTask({
    targetPoint: point,
    unitId,
    ...values
  }: TaskFormValues): Promise<void> {
    // The field shows the coordinates of a point that has no address.
    const hasAddress =
      !point || values.targetAddress !== formatCoordinates(point);
    const input = {
      ...values,
      targetAddress: hasAddress ? values.targetAddress : null,
      unitId: unitId ?? '',
      targetLat: point?.lat,
      targetLon: point?.lon,
    };
    onCreated(await createTask({ ...input, id: getRequestId(input) }).unwrap());
  }

  return {
    form,
    rules: {
      title: createTextRules(t, constraints.TaskInput.title),
      note: createTextRules(t, constraints.TaskInput.note),
      targetAddress: createTextRules(t, constraints.TaskInput.targetAddress),
    },
    targetPoint: targetPoint.field.value,
    setTarget,
    dueAt: dueTime.field.value,
    setDueAt: (dueAt: string | null) => dueTime.field.onChange(dueAt),
    unitId: assignee.field.value,
    setUnitId: (unitId: string) => assignee.field.onChange(unitId),
    submit: createSubmitHandler(form, t, sendTask),
  };
}

export type TaskForm = ReturnType<typeof useTaskForm>;
