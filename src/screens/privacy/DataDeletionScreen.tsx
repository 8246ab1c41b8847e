import {
  useListDeletionRequestsQuery,
  useRequestDeletionMutation,
} from '@crewlight/client-core/api/generated-api';
import { useOwnDeletionStatus } from '@crewlight/client-core/privacy/use-deletion-requests';
import { useSession } from '@crewlight/client-core/session/session-context';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Row } from '../../components/display/Row';
import { RowGroup } from '../../components/display/RowGroup';
import { Text } from '../../components/display/Text';
import { CardSkeleton } from '../../components/feedback/CardSkeleton';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ConfirmationSheet } from '../../components/overlays/ConfirmationSheet';
import { DataDownloadRow } from './DataDownloadRow';

const STATE_APPEARANCE = {
  pending: { icon: Hourglass, tone: 'warning' },
  done: { icon: CircleCheck, tone: 'accent' },
  rejected: { icon: CircleX, tone: 'danger' },
} as const;

function DeletionOverview() {
  const { t } = useTranslation();
  const { company } = useSession();
  const status = useOwnDeletionStatus();
  const isPending = status?.state === 'pending';
  const [requestDeletion] = useRequestDeletionMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ScrollContent>
        {status && (
          <Notice
            {...STATE_APPEARANCE[status.state]}
            title={status.title}
            message={status.description}
          />
        )}
        {!isPending && (
          <Text color="textSecondary">
            {t('privacy.deletion.description', { company: company.name })}
          </Text>
        )}
        <RowGroup
          title={t('privacy.deletion.scope.title')}
          footnote={t('privacy.deletion.scope.footnote')}
        >
          <Row icon={MapPin} title={t('privacy.deletion.scope.locations')} />
          <Row icon={ClipboardList} title={t('privacy.deletion.scope.tasks')} />
          <Row
            icon={MessageCircle}
            title={t('privacy.deletion.scope.messages')}
          />
        </RowGroup>
        <RowGroup>
          <DataDownloadRow />
        </RowGroup>
      </ScrollContent>
      {!isPending && (
        <ScreenFooter>
          <Button
            label={t('privacy.deletion.action')}
            variant="danger"
            onPress={() => setIsConfirming(true)}
          />
        </ScreenFooter>
      )}
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('privacy.deletion.confirmTitle')}
        description={t('privacy.deletion.confirmDescription')}
        confirmLabel={t('privacy.deletion.confirm')}
        isDestructive
        onConfirm={() => requestDeletion({}).unwrap()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function DataDeletionScreen() {
  const { t } = useTranslation();
  const query = useListDeletionRequestsQuery();
  return (
    <Screen>
      <ScreenHeader title={t('privacy.deletion.title')} />
      <QueryContent query={query} skeleton={<CardSkeleton />}>
        {() => <DeletionOverview />}
      </QueryContent>
    </Screen>
  );
}
