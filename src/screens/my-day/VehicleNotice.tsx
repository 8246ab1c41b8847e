import { useGetOwnVehicleQuery } from '@crewlight/client-core/api/generated-api';
import Van from 'lucide-react-native/icons/van';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';

export function VehicleNotice() {
  const { t } = useTranslation();
  const assignment = useGetOwnVehicleQuery().data?.assignment;
  if (!assignment) {
    return null;
  }
  return (
    <Notice
      icon={Van}
      title={t('sharing.vehicle.title', { name: assignment.vehicleName })}
      message={t('sharing.vehicle.description')}
    />
  );
}
