import type { DeviceSource } from '@crewlight/client-core/admin/use-device-form';
import {
  useRemoveUnitMutation,
  type Unit,
} from '@crewlight/client-core/api/generated-api';
import { joinDetails } from '@crewlight/client-core/format/text';
import { formatUnitIdentifier } from '@crewlight/client-core/units/unit-identifier';
import { useNavigation } from '@react-navigation/native';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Hash from 'lucide-react-native/icons/hash';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { ProfileHeader } from '../../../components/display/ProfileHeader';
import { Row } from '../../../components/display/Row';
import { RowGroup } from '../../../components/display/RowGroup';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { ConfirmedRow } from '../../../components/overlays/ConfirmedRow';
import { useToast } from '../../../components/overlays/toast-context';
import { SOURCE_ICONS } from '../../../constants/unit-icons';
import { UnitDriverSection } from '../../tasks/UnitDriverSection';
import { DeletionRequestRow } from '../deletion/DeletionRequestRow';
import { ConsentGroup } from './ConsentGroup';

interface DeviceSettingsProps {
  unit: Unit;
  source: DeviceSource;
}

export function DeviceSettings({ unit, source }: DeviceSettingsProps) {
  const { id, name } = unit;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const [removeUnit] = useRemoveUnitMutation();

  async function handleRemove() {
    await removeUnit(id).unwrap();
    showToast(t('admin.units.remove.done', { name }));
    navigation.goBack();
  }

  return (
    <ScrollContent>
      <ProfileHeader
        name={name}
        icon={SOURCE_ICONS[source]}
        detail={joinDetails(
          t(`units.kind.${unit.kind}`),
          t(`admin.units.source.${source}`),
        )}
      />
      <RowGroup>
        <Row
          icon={Hash}
          title={t(`admin.units.${source}.identifier`)}
          subtitle={formatUnitIdentifier(unit) ?? undefined}
        />
        <Row
          icon={Pencil}
          title={t('admin.rename')}
          onPress={() =>
            navigation.navigate('Rename', { type: 'unit', id, name })
          }
        />
      </RowGroup>
      <ConsentGroup unit={unit} />
      <UnitDriverSection unit={unit} />
      <RowGroup>
        <DeletionRequestRow name={name} subject={{ unitId: id }} />
        <ConfirmedRow
          icon={CircleMinus}
          title={t('admin.units.remove.action')}
          isDestructive
          question={t('admin.units.remove.title', { name })}
          description={t(`admin.units.${source}.removal`)}
          onConfirm={handleRemove}
        />
      </RowGroup>
    </ScrollContent>
  );
}
