import { ConversationScreen } from '../../screens/chat/ConversationScreen';
import { GroupMessageScreen } from '../../screens/chat/GroupMessageScreen';
import { NewConversationScreen } from '../../screens/chat/NewConversationScreen';
import { TaskDetailScreen } from '../../screens/tasks/TaskDetailScreen';
import { TaskEditorScreen } from '../../screens/tasks/TaskEditorScreen';
import { Stack } from '../navigators';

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
