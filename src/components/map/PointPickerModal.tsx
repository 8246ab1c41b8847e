import { useReverseGeocodeQuery } from '@crewlight/client-core/api/generated-api';
import { formatAddress } from '@crewlight/client-core/geo/address-text';
import { roundPoint } from '@crewlight/client-core/geo/points';
import { getUnitPoints } from '@crewlight/client-core/map/unit-clusters';
import { EMPTY_UNIT_FILTER } from '@crewlight/client-core/units/unit-filter';
import { useFilteredUnitsReader } from '@crewlight/client-core/units/use-units';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { FullScreenModal } from '../overlays/FullScreenModal';
import { PointPicker, type PickedPoint } from './PointPicker';

interface PointPickerModalProps {
  title: string;
  initialValue: PickedPoint | null;
  onConfirm: (point: PickedPoint) => void;
  onCancel: () => void;
}

/** Is open while it is mounted. Without a value, it starts where the company's units are. */
export function PointPickerModal({
  title,
  initialValue,
  onConfirm,
  onCancel,
}: PointPickerModalProps) {
  const { t } = useTranslation();
  const readUnits = useFilteredUnitsReader();
  const [point, setPoint] = useState(initialValue);
  const [query, setQuery] = useState('');
  const { currentData: foundAddress, isFetching } = useReverseGeocodeQuery(
    point && point.address === null ? roundPoint(point) : skipToken,
  );

  function handleConfirm() {
    if (point) {
      onConfirm(
        foundAddress
          ? { ...point, address: formatAddress(t, foundAddress) }
          : point,
      );
    }
  }

  // Android gives the back button to an open Modal, so PointPicker's own handler never runs.
  function handleAndroidBack() {
    if (query === '') {
      onCancel();
    } else {
      setQuery('');
    }
  }

  return (
    <FullScreenModal onBack={handleAndroidBack}>
      <PointPicker
        value={point}
        onChange={setPoint}
        query={query}
        onQueryChange={setQuery}
        title={title}
        hint={t('map.picker.hint')}
        initialPoints={
          initialValue
            ? [initialValue]
            : getUnitPoints(readUnits(EMPTY_UNIT_FILTER))
        }
        onBack={onCancel}
      >
        <Button
          label={t('map.picker.confirm')}
          isDisabled={point === null}
          isLoading={isFetching}
          onPress={handleConfirm}
        />
      </PointPicker>
    </FullScreenModal>
  );
}
