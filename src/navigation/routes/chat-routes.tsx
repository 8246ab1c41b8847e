import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CenterTabButton } from '../tab-bar/CenterTabButton';

export type ChatStackParams = {
  Conversation: { userId: string };
  NewConversation: undefined;
  GroupMessage: undefined;
  TaskEditor: { unitId?: string } | undefined;
  TaskDetail: { taskId: string };
};

export const chatTabs = { Tasks: () => <View />, Chats: () => <View /> };

export const chatScreens = <></>;

export function useChatsBadgeCount(): number {
  return 0;
}

export function useAlertNavigation(): void {}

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
