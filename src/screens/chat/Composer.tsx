import { useComposer } from '@crewlight/client-core/chat/use-composer';
import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Text } from '../../components/display/Text';
import { ErrorLine } from '../../components/feedback/ErrorLine';
import { Notice } from '../../components/feedback/Notice';
import { TextInput } from '../../components/inputs/TextInput';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { createThemedStyles } from '../../themes/theme';

interface ComposerProps {
  recipientId: string;
  placeholder: string;
}

export function Composer({ recipientId, placeholder }: ComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    text,
    counterText,
    errorMessage,
    disabledReason,
    disabledMessage,
    changeText,
    sendDraft,
  } = useComposer(recipientId);
  const isDisabled = disabledReason !== null;
  const isReady = text.trim() !== '' && !errorMessage && !isDisabled;
  return (
    <ScreenFooter hasDivider={false} style={styles.footer}>
      {disabledMessage ? (
        <Notice
          icon={disabledReason === 'disconnected' ? CloudOff : UserX}
          tone={disabledReason === 'disconnected' ? 'warning' : 'neutral'}
          message={disabledMessage}
        />
      ) : null}
      {errorMessage || counterText ? (
        <View style={styles.feedback}>
          <View style={styles.error}>
            <ErrorLine message={errorMessage} />
          </View>
          <Text
            variant="caption"
            color={errorMessage ? 'danger' : 'textSecondary'}
          >
            {counterText}
          </Text>
        </View>
      ) : null}
      <View style={styles.controls}>
        <View style={[styles.field, isDisabled && styles.disabled]}>
          <TextInput
            aria-label={t('chat.composer.label')}
            placeholder={placeholder}
            value={text}
            onChangeText={changeText}
            editable={!isDisabled}
            multiline
            style={styles.input}
          />
        </View>
        <IconButton
          icon={SendHorizontal}
          label={t('chat.composer.send')}
          variant={isReady ? 'accent' : 'filled'}
          color={isReady ? 'onAccent' : 'textSecondary'}
          isDisabled={isDisabled}
          onPress={sendDraft}
          style={styles.sendButton}
        />
      </View>
    </ScreenFooter>
  );
}

const CONTROL_HEIGHT = 48;

const useStyles = createThemedStyles(colors => ({
  footer: { gap: spacing.sm },
  feedback: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  error: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  disabled: { opacity: 0.6 },
  input: { maxHeight: 132, alignSelf: 'center' },
  sendButton: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
}));
