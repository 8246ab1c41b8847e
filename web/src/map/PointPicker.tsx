import { useAddress } from '@crewlight/client-core/geo/use-address';
import type { Point } from '@crewlight/client-core/geo/points';
import { getBounds } from '@crewlight/client-core/map/camera';
import { Card, CloseButton, Flex, Group, Stack, Text } from '@mantine/core';
import { Flag } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { AddressSearch } from './AddressSearch';
import { BaseMap } from './BaseMap';
import { CameraTarget } from './CameraTarget';
import { PinMarker } from './PinMarker';

/** Close enough to check the point against the street names. */
const MIN_PICKED_POINT_ZOOM = 14.5;

export interface PickedPoint extends Point {
  /** Null for a point that was clicked on the map. */
  address: string | null;
}

interface PointPickerProps {
  label: string;
  value: PickedPoint | null;
  error?: string;
  onChange: (value: PickedPoint | null) => void;
}

export function PointPicker({
  label,
  value,
  error,
  onChange,
}: PointPickerProps) {
  const { t } = useTranslation();
  const { addressText } = useAddress(value?.address ? null : value);
  return (
    <Stack gap="sm">
      <AddressSearch
        label={label}
        error={error}
        onSelect={({ lat, lon, formattedAddress }) =>
          onChange({ lat, lon, address: formattedAddress })
        }
      />
      <Card padding={0} withBorder>
        <Flex h={260}>
          <BaseMap
            cursor="crosshair"
            getContentBounds={() => value && getBounds([value])}
            onClick={point => onChange({ ...point, address: null })}
          >
            {value && <PinMarker point={value} />}
            {value && (
              <CameraTarget point={value} minZoom={MIN_PICKED_POINT_ZOOM} />
            )}
          </BaseMap>
        </Flex>
        <Group
          gap="sm"
          px="md"
          mih={44}
          wrap="nowrap"
          c={value ? undefined : 'dimmed'}
        >
          <Flag size={16} />
          <Text flex={1} size="sm" role="status" truncate>
            {value
              ? (value.address ?? addressText)
              : t('webConsole.map.pickHint')}
          </Text>
          {value && (
            <CloseButton
              aria-label={t('webConsole.map.clearPoint')}
              onClick={() => onChange(null)}
            />
          )}
        </Group>
      </Card>
    </Stack>
  );
}
