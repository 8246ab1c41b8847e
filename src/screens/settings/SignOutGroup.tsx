import { selectHasUnsentText } from '@crewlight/client-core/chat/conversation-selectors';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/display/RowGroup';
import { Notice } from '../../components/feedback/Notice';
import { ConfirmedRow } from '../../components/overlays/ConfirmedRow';
import { useRuntime } from '../../hooks/use-runtime';
import { useSharingSnapshot } from '../../hooks/use-sharing-snapshot';
import { selectIsRememberEnabled } from '../../redux/session-slice';
import { useAppSelector } from '../../redux/store';

export function SignOutGroup() {
  const { t } = useTranslation();
  const { sessionService } = useRuntime();
  const { state, queuedFixCount } = useSharingSnapshot();
  const isRememberEnabled = useAppSelector(selectIsRememberEnabled);
  const hasUnsentText = useAppSelector(selectHasUnsentText);
  return (
    <RowGroup>
      <ConfirmedRow
        icon={LogOut}
        title={t('settings.signOut.action')}
        isDestructive
        question={t('settings.signOut.title')}
        description={t(
          state === 'offShift'
            ? 'settings.signOut.description'
            : 'settings.signOut.descriptionOnShift',
        )}
        onConfirm={sessionService.signOut}
      >
        {queuedFixCount > 0 && (
          <Notice
            icon={CloudUpload}
            tone="warning"
            title={t('settings.signOut.queuedFixes', { count: queuedFixCount })}
            message={t('settings.signOut.queuedFixesHint')}
          />
        )}
        {hasUnsentText && (
          <Notice
            icon={MessageCircleWarning}
            tone="warning"
            message={t('settings.signOut.unsentText')}
          />
        )}
        {isRememberEnabled && (
          <Notice
            icon={KeyRound}
            message={t('settings.signOut.credentialsKept')}
          />
        )}
      </ConfirmedRow>
    </RowGroup>
  );
}
