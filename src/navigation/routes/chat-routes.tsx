import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ChatsScreen } from '../../screens/chat/ChatsScreen';
import { ConversationScreen } from '../../screens/chat/ConversationScreen';
import { GroupMessageScreen } from '../../screens/chat/GroupMessageScreen';
import { NewConversationScreen } from '../../screens/chat/NewConversationScreen';
import { TaskDetailScreen } from '../../screens/tasks/TaskDetailScreen';
import { TaskEditorScreen } from '../../screens/tasks/TaskEditorScreen';
import { TasksScreen } from '../../screens/tasks/TasksScreen';
import { Stack } from '../navigators';
import { CenterTabButton } from '../tab-bar/CenterTabButton';

export type ChatStackParams = {
  Conversation: { userId: string };
  NewConversation: undefined;
  GroupMessage: undefined;
  TaskEditor: { unitId?: string } | undefined;
  TaskDetail: { taskId: string };
};

export const chatTabs = { Tasks: TasksScreen, Chats: ChatsScreen };

export const chatScreens = (
  <>
    <Stack.Screen
      name="Conversation"
      component={ConversationScreen}
      getId={({ params }) => params.userId}
    />
    <Stack.Screen name="NewConversation" component={NewConversationScreen} />
    <Stack.Screen name="GroupMessage" component={GroupMessageScreen} />
    <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
    <Stack.Screen
      name="TaskDetail"
      component={TaskDetailScreen}
      getId={({ params }) => params.taskId}
    />
  </>
);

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
