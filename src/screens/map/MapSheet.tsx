import type { Point } from '@crewlight/client-core/geo/points';
import { useAddress } from '@crewlight/client-core/geo/use-address';
import { useSession } from '@crewlight/client-core/session/session-context';
import type { UnitFilter } from '@crewlight/client-core/units/unit-filter';
import {
  useFilteredUnitIds,
  useUnmappedUnitIds,
} from '@crewlight/client-core/units/use-units';
import { useTranslation } from 'react-i18next';
import { UnitSheet } from './UnitSheet';

/** What the sheet over the map lists. */
export type MapSheetContent =
  | { type: 'nearPoint'; point: Point; unitIds: string[] }
  | { type: 'unmapped' }
  | { type: 'all' };

interface MapSheetProps {
  content: MapSheetContent;
  filter: UnitFilter;
  onZoom: () => void;
  onClose: () => void;
}

/** Returns "Near Markt 5, Aachen", or null while the address loads. */
function useNearbyAddress(point: Point | null): string | null {
  const { t } = useTranslation();
  const { address, addressText } = useAddress(point);
  // The address of a street already starts with "Near".
  return addressText === null || address?.precision === 'street'
    ? addressText
    : t('map.nearAddress', { address: addressText });
}

export function MapSheet({ content, filter, onZoom, onClose }: MapSheetProps) {
  const { t } = useTranslation();
  const allUnitIds = useFilteredUnitIds(filter);
  const unmappedUnitIds = useUnmappedUnitIds(filter);
  const address = useNearbyAddress(
    content.type === 'nearPoint' ? content.point : null,
  );
  const { company } = useSession();

  switch (content.type) {
    case 'nearPoint':
      return (
        <UnitSheet
          title={t('map.unitsHere', { count: content.unitIds.length })}
          subtitle={address}
          unitIds={content.unitIds}
          onZoom={onZoom}
          onClose={onClose}
        />
      );
    case 'unmapped':
      return (
        <UnitSheet
          title={t('map.notOnMap.title')}
          subtitle={t('map.notOnMap.description')}
          unitIds={unmappedUnitIds}
          onClose={onClose}
        />
      );
    case 'all':
      return (
        <UnitSheet
          title={t('units.count', { count: allUnitIds.length })}
          subtitle={company.name}
          unitIds={allUnitIds}
          onClose={onClose}
        />
      );
  }
}
