import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../components/display/IconCircle';
import { Row } from '../../../components/display/Row';
import { RowGroup } from '../../../components/display/RowGroup';
import { SOURCE_ICONS } from '../../../constants/unit-icons';

const SOURCES = ['app', 'tracker', 'network'] as const;

export function AddUnitGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup dividerInset={72}>
      {SOURCES.map(source => (
        <Row
          key={source}
          leading={<IconCircle icon={SOURCE_ICONS[source]} tone="accent" />}
          title={t(`admin.add.${source}.title`)}
          subtitle={t(`admin.add.${source}.description`)}
          onPress={() =>
            source === 'app'
              ? navigation.navigate('InviteUser')
              : navigation.navigate('AddDevice', { source })
          }
        />
      ))}
    </RowGroup>
  );
}
