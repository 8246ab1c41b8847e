import type { Task } from '@crewlight/client-core/api/generated-api';
import { getTaskCopyValues } from '@crewlight/client-core/tasks/task-copy';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/display/Row';
import { RowGroup } from '../../components/display/RowGroup';

export function CopyTaskRow({ task }: { task: Task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        title={t('tasks.copy')}
        icon={Copy}
        onPress={() =>
          navigation.navigate('TaskEditor', getTaskCopyValues(task, Date.now()))
        }
      />
    </RowGroup>
  );
}
