import { useReverseGeocodeQuery } from '@crewlight/client-core/api/generated-api';
import { formatCoordinates } from '@crewlight/client-core/format/text';
import { formatAddress } from '@crewlight/client-core/geo/address-text';
import type { TaskForm } from '@crewlight/client-core/tasks/use-task-form';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Replaces a pin's coordinates in the address field with its address, when the map has one. */
export function usePinAddress({
  form: { control, setValue },
  targetPoint,
}: TaskForm): void {
  const { t } = useTranslation();
  const text = useWatch({ control, name: 'targetAddress' });
  const { currentData: address } = useReverseGeocodeQuery(
    targetPoint && text === formatCoordinates(targetPoint)
      ? targetPoint
      : skipToken,
  );
  useEffect(() => {
    if (address && address.precision !== 'coordinates') {
      setValue('targetAddress', formatAddress(t, address));
    }
  }, [address, setValue, t]);
}
