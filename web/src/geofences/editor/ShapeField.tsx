import { useFormatters } from '@crewlight/client-core/format/formatters';
import {
  RADIUS_LIMITS_M,
  removeVertex,
} from '@crewlight/client-core/geofences/shape-draft';
import type { GeofenceForm } from '@crewlight/client-core/geofences/use-geofence-form';
import {
  Button,
  Group,
  Input,
  NumberInput,
  SegmentedControl,
  Slider,
  Stack,
  Text,
} from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { FormError } from '../../components/form/FormError';

/** The slider covers the usual sizes. The number field takes any valid radius. */
const MAX_SLIDER_RADIUS_M = 500;
const RADIUS_STEP_M = 5;

const SHAPE_TYPES = ['circle', 'polygon'] as const;

type DraftProps = Pick<GeofenceForm, 'draft' | 'setDraft'>;

function RadiusControls({ draft, setDraft }: DraftProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const setRadius = (value: string | number) =>
    setDraft({ ...draft, radiusM: Number(value) });
  return (
    <Group gap="lg" align="flex-end" wrap="nowrap">
      <NumberInput
        w={124}
        label={t('geofences.editor.radius')}
        value={draft.radiusM || ''}
        step={RADIUS_STEP_M}
        allowDecimal={false}
        allowNegative={false}
        hideControls
        onChange={setRadius}
      />
      <Slider
        flex={1}
        mb="md"
        size="sm"
        thumbSize={18}
        thumbLabel={t('geofences.editor.radiusSlider')}
        label={formatDistance}
        min={RADIUS_LIMITS_M.minimum}
        max={MAX_SLIDER_RADIUS_M}
        step={RADIUS_STEP_M}
        value={draft.radiusM}
        onChange={setRadius}
      />
    </Group>
  );
}

function VertexControls({ draft, setDraft }: DraftProps) {
  const { t } = useTranslation();
  const count = draft.points.length;
  return (
    <Group gap="sm">
      <Text flex={1} size="sm" c="dimmed" role="status">
        {t('geofences.cornerCount', { count })}
      </Text>
      <Button
        size="xs"
        variant="default"
        disabled={count === 0}
        onClick={() => setDraft(removeVertex(draft, count - 1))}
      >
        {t('geofences.editor.removeLastCorner')}
      </Button>
      <Button
        size="xs"
        variant="default"
        disabled={count === 0}
        onClick={() => setDraft({ ...draft, points: [] })}
      >
        {t('geofences.editor.clearCorners')}
      </Button>
    </Group>
  );
}

export function ShapeField({
  geofenceForm: { draft, setDraft, shapeError },
}: {
  geofenceForm: GeofenceForm;
}) {
  const { t } = useTranslation();
  const Controls = draft.type === 'circle' ? RadiusControls : VertexControls;
  return (
    <Stack gap="lg">
      <Input.Wrapper label={t('geofences.editor.shape')} labelElement="div">
        <SegmentedControl
          fullWidth
          aria-label={t('geofences.editor.shape')}
          value={draft.type}
          data={SHAPE_TYPES.map(type => ({
            value: type,
            label: t(`geofences.editor.shapeType.${type}`),
          }))}
          onChange={type => setDraft({ ...draft, type })}
        />
      </Input.Wrapper>
      <Controls draft={draft} setDraft={setDraft} />
      <FormError message={shapeError} />
    </Stack>
  );
}
