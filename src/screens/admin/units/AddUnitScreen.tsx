import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/display/Text';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { AddUnitGroup } from './AddUnitGroup';

export function AddUnitScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('admin.add.title')} />
      <ScrollContent>
        <Text color="textSecondary">{t('admin.add.description')}</Text>
        <AddUnitGroup />
      </ScrollContent>
    </Screen>
  );
}
