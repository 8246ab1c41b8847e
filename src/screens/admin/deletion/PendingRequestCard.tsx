import type { DeletionRequest } from '@crewlight/client-core/api/generated-api';
import { MINUTE_MS } from '@crewlight/client-core/format/durations';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { useServerTimeMs } from '@crewlight/client-core/hooks/use-server-time';
import { describeDeadline } from '@crewlight/client-core/privacy/deletion-requests';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Badge } from '../../../components/display/Badge';
import { Card } from '../../../components/display/Card';
import { Text } from '../../../components/display/Text';

interface PendingRequestCardProps {
  request: DeletionRequest;
  onComplete: () => void;
  onReject: () => void;
}

export function PendingRequestCard({
  request,
  onComplete,
  onReject,
}: PendingRequestCardProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const nowMs = useServerTimeMs(MINUTE_MS);
  return (
    <Card role="group" aria-label={request.subjectName}>
      <View>
        <View style={styles.row}>
          <Text variant="caption" color="textSecondary" style={styles.growing}>
            {t('admin.deletion.requestedOn', {
              date: formatShortDate(request.requestedAt),
            })}
          </Text>
          <Badge {...describeDeadline(t, request, nowMs)} />
        </View>
        <Text variant="title">{request.subjectName}</Text>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('admin.deletion.reject.action')}
          variant="neutral"
          size="small"
          onPress={onReject}
          style={styles.action}
        />
        <Button
          label={t('admin.deletion.complete.action')}
          variant="danger"
          size="small"
          onPress={onComplete}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  growing: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1 },
});
