import type { Contact } from '@crewlight/client-core/api/generated-api';
import {
  describeRecipient,
  hasAppUser,
} from '@crewlight/client-core/chat/unit-recipient';
import {
  useConversation,
  type ConversationViewModel,
} from '@crewlight/client-core/chat/use-conversation';
import { joinDetails } from '@crewlight/client-core/format/text';
import { useSession } from '@crewlight/client-core/session/session-context';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useUnit } from '@crewlight/client-core/units/use-units';
import { useNavigation } from '@react-navigation/native';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Avatar } from '../../components/display/Avatar';
import { Divider } from '../../components/display/Divider';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { LoadingRegion } from '../../components/feedback/LoadingRegion';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import type { StackScreenProps } from '../../navigation/navigators';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

function ConversationHeader({ peer }: { peer: Contact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, company } = useSession();
  const unit = useUnit(user.role === 'employee' ? null : peer.unitId);
  const unitActions = unit && (
    <>
      <IconButton
        icon={MapPin}
        label={t('chat.conversation.showUnit')}
        onPress={() => navigation.navigate('UnitDetail', { unitId: unit.id })}
      />
      {hasAppUser(unit) && (
        <IconButton
          icon={ClipboardPlus}
          label={t('tasks.assignTask')}
          onPress={() => navigation.navigate('TaskEditor', { unitId: unit.id })}
        />
      )}
    </>
  );
  return (
    <ScreenHeader
      title={peer.displayName}
      subtitle={
        unit
          ? describeRecipient(t, unit)
          : joinDetails(t(`common.role.${peer.role}`), company.name)
      }
      leading={<Avatar name={peer.displayName} size={40} />}
      trailing={unitActions}
    />
  );
}

function ConversationSkeleton() {
  return (
    <LoadingRegion style={styles.skeleton}>
      <Skeleton width="58%" height={38} />
      <Skeleton width="44%" height={38} style={styles.ownSkeleton} />
      <Skeleton width="76%" height={60} />
      <Skeleton width="62%" height={38} style={styles.ownSkeleton} />
    </LoadingRegion>
  );
}

function ConversationContent({
  conversation,
}: {
  conversation: ConversationViewModel;
}) {
  const { t } = useTranslation();
  const { peer, rows, isLoading, failure, retry } = conversation;
  if (rows.length > 0) {
    return <MessageList conversation={conversation} />;
  }
  if (isLoading) {
    return <ConversationSkeleton />;
  }
  return (
    <ScrollContent>
      {failure ? (
        <ErrorState error={failure} onRetry={retry} />
      ) : (
        <EmptyState
          icon={MessageCircle}
          title={t('chat.empty.title')}
          description={
            peer && t('chat.conversation.empty', { name: peer.displayName })
          }
        />
      )}
    </ScrollContent>
  );
}

export function ConversationScreen({
  route,
}: StackScreenProps<'Conversation'>) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const conversation = useConversation(userId);
  const { peer } = conversation;
  const firstName = peer?.displayName.split(' ')[0];
  return (
    <Screen>
      {peer ? (
        <ConversationHeader peer={peer} />
      ) : (
        <ScreenHeader title={t('chat.conversation.messages')} />
      )}
      <Divider />
      <ConversationContent conversation={conversation} />
      <Composer
        recipientId={userId}
        placeholder={
          firstName
            ? t('chat.composer.placeholder', { name: firstName })
            : t('chat.composer.label')
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  ownSkeleton: { alignSelf: 'flex-end' },
});
