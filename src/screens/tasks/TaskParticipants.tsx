import type { Task } from '@crewlight/client-core/api/generated-api';
import { useSession } from '@crewlight/client-core/session/session-context';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Avatar } from '../../components/display/Avatar';
import { Row } from '../../components/display/Row';
import { RowGroup } from '../../components/display/RowGroup';

interface ParticipantRowProps {
  userId: string;
  name: string;
  description: string;
  /** Precedes the message button. */
  children?: ReactNode;
}

function ParticipantRow({
  userId,
  name,
  description,
  children,
}: ParticipantRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      title={name}
      subtitle={description}
      leading={<Avatar name={name} size={40} />}
      trailing={
        <View style={styles.buttons}>
          {children}
          <IconButton
            icon={MessageCircle}
            label={t('tasks.detail.openChat', { name })}
            color="accentText"
            onPress={() =>
              navigation.navigate('Conversation', { userId }, { pop: true })
            }
          />
        </View>
      }
    />
  );
}

/** The task's assignee and creator, except for the user. */
export function TaskParticipants({ task }: { task: Task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  return (
    <RowGroup dividerInset={spacing.lg}>
      {task.assigneeId !== user.id && (
        <ParticipantRow
          userId={task.assigneeId}
          name={task.assigneeName}
          description={t('tasks.detail.assignee')}
        >
          {user.role !== 'employee' && (
            <IconButton
              icon={MapPin}
              label={t('chat.conversation.showUnit')}
              color="accentText"
              onPress={() =>
                navigation.navigate('UnitDetail', { unitId: task.unitId })
              }
            />
          )}
        </ParticipantRow>
      )}
      {task.createdBy !== user.id && (
        <ParticipantRow
          userId={task.createdBy}
          name={task.creatorName}
          description={t('tasks.detail.creator')}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginHorizontal: -spacing.sm },
});
