import {
  useResolveDeletionRequestMutation,
  type DeletionRequest,
} from '@crewlight/client-core/api/generated-api';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { joinDetails } from '@crewlight/client-core/format/text';
import { splitDeletionQueue } from '@crewlight/client-core/privacy/deletion-requests';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/display/Badge';
import { Row } from '../../../components/display/Row';
import { RowGroup } from '../../../components/display/RowGroup';
import { FieldLabel } from '../../../components/inputs/FieldLabel';
import { ConfirmationSheet } from '../../../components/overlays/ConfirmationSheet';
import { useToast } from '../../../components/overlays/toast-context';
import { PendingRequestCard } from './PendingRequestCard';

export function DeletionQueue({ requests }: { requests: DeletionRequest[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useFormatters();
  const { showToast } = useToast();
  const [resolveRequest] = useResolveDeletionRequestMutation();
  const [requestToComplete, setRequestToComplete] =
    useState<DeletionRequest | null>(null);
  const { pending, answered } = splitDeletionQueue(requests);

  async function completeRequest({ id, subjectName }: DeletionRequest) {
    await resolveRequest({
      id,
      deletionDecisionInput: { state: 'done' },
    }).unwrap();
    showToast(t('admin.deletion.complete.done', { name: subjectName }));
  }

  return (
    <>
      {pending.length > 0 && (
        <View style={styles.pending}>
          <FieldLabel label={t('privacy.deletion.state.pending')} />
          {pending.map(request => (
            <PendingRequestCard
              key={request.id}
              request={request}
              onComplete={() => setRequestToComplete(request)}
              onReject={() =>
                navigation.navigate('RejectDeletion', {
                  requestId: request.id,
                  subjectName: request.subjectName,
                })
              }
            />
          ))}
        </View>
      )}
      {answered.length > 0 && (
        <RowGroup
          title={t('admin.deletion.answered')}
          dividerInset={spacing.lg}
        >
          {answered.map(({ id, subjectName, state, resolvedAt, note }) => (
            <Row
              key={id}
              title={subjectName}
              subtitle={joinDetails(
                resolvedAt && formatShortDate(resolvedAt),
                note,
              )}
              trailing={
                <Badge
                  label={t(`privacy.deletion.state.${state}`)}
                  tone={state === 'done' ? 'accent' : 'neutral'}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <ConfirmationSheet
        isOpen={requestToComplete !== null}
        title={t('admin.deletion.complete.title', {
          name: requestToComplete?.subjectName ?? '',
        })}
        description={t('admin.deletion.complete.description')}
        confirmLabel={t('admin.deletion.complete.confirm')}
        isDestructive
        onConfirm={() =>
          requestToComplete && completeRequest(requestToComplete)
        }
        onClose={() => setRequestToComplete(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pending: { gap: spacing.sm },
});
