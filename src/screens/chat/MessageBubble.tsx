import { getFailureMessage } from '@crewlight/client-core/api/failure-message';
import type { TextRow } from '@crewlight/client-core/chat/message-rows';
import { messageDiscarded } from '@crewlight/client-core/chat/outbox-slice';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { joinDetails } from '@crewlight/client-core/format/text';
import { splitLinks } from '@crewlight/client-core/format/text-links';
import { useSharedDispatch } from '@crewlight/client-core/store/shared-store';
import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { LinkedText } from '../../components/display/LinkedText';
import { Text } from '../../components/display/Text';
import { createThemedStyles } from '../../themes/theme';
import { MessageStatusIcon } from './MessageStatusIcon';

function SendFailure({ row }: { row: TextRow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useSharedDispatch();
  return (
    <View style={styles.failure}>
      <Text variant="caption" color="danger" align="right" style={styles.text}>
        {joinDetails(
          t('chat.status.failed'),
          getFailureMessage(t, row.failure),
        )}
      </Text>
      <Button
        label={t('chat.conversation.discardMessage')}
        variant="text"
        size="small"
        onPress={() => dispatch(messageDiscarded(row.id))}
      />
    </View>
  );
}

export function MessageBubble({ row }: { row: TextRow }) {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const isOwn = row.status !== null;
  const detailColor = isOwn ? 'onAccent' : 'textSecondary';
  const hasLink = splitLinks(row.text).some(({ url }) => url !== null);
  return (
    <View>
      <View
        // A screen reader cannot reach a link inside an accessible view.
        accessible={!hasLink}
        style={[styles.bubble, isOwn ? styles.own : styles.received]}
      >
        <LinkedText
          color={isOwn ? 'onAccent' : 'textPrimary'}
          style={styles.text}
        >
          {row.text}
        </LinkedText>
        <View style={styles.details}>
          <Text variant="caption" color={detailColor}>
            {formatTime(row.time)}
          </Text>
          {row.status && (
            <MessageStatusIcon status={row.status} color={detailColor} />
          )}
        </View>
      </View>
      {row.failure && <SendFailure row={row} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: {
    maxWidth: '84%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.accent,
  },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1, maxWidth: '100%' },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: 'auto',
    paddingBottom: 1,
  },
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
}));
