import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { CenterTabButton } from '../../navigation/tab-bar/CenterTabButton';

export function NewTaskButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CenterTabButton
      icon={Plus}
      label={t('navigation.newTask')}
      onPress={() => navigation.navigate('TaskEditor')}
    />
  );
}
