import { listPreviewNotes } from '@crewlight/client-core/imports/import-text';
import { Card, Group, Switch, Text } from '@mantine/core';
import { CircleAlert, Info, Phone } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../components/Notice';
import { SettingsRow } from '../components/SettingsSection';
import { TableSkeleton } from '../components/table/TableSkeleton';
import { ColumnGuide } from './ColumnGuide';
import { ErrorTable } from './ErrorTable';
import { FileCard } from './FileCard';
import { RowTable } from './RowTable';
import { UnsavedCodesGuard } from './UnsavedCodesGuard';
import type { ImportState } from './use-import';

function RestorePlusCard({ state }: { state: ImportState }) {
  const { t } = useTranslation();
  return (
    <Card>
      <SettingsRow
        icon={Phone}
        title={t('imports.preview.restorePlus')}
        description={t('imports.preview.restorePlusHint')}
      >
        <Switch
          aria-label={t('imports.preview.restorePlus')}
          checked={state.isPlusRestored}
          disabled={state.isSaving}
          onChange={({ currentTarget }) =>
            state.repeatPreview({
              missingPlus: currentTarget.checked ? 'restore' : 'reject',
            })
          }
        />
      </SettingsRow>
    </Card>
  );
}

export function ImportReview({ state }: { state: ImportState }) {
  const { t } = useTranslation();
  const { preview, errorMessage } = state;
  const errors = preview?.errors ?? [];
  const hasInvitations = preview?.validRows.some(row => row.source === 'app');
  const alertMessage =
    errors.length > 0 ? t('imports.preview.fixHint') : errorMessage;

  function renderContent() {
    if (!preview) {
      return errorMessage ? <ColumnGuide /> : <TableSkeleton />;
    }
    return (
      <>
        {listPreviewNotes(t, preview).map(note => (
          <Group key={note} gap="sm" px="lg" c="dimmed" wrap="nowrap">
            <Info size={16} />
            <Text size="sm" flex={1}>
              {note}
            </Text>
          </Group>
        ))}
        {errors.length > 0 ? (
          <ErrorTable errors={errors} />
        ) : (
          <RowTable rows={preview.validRows} />
        )}
      </>
    );
  }

  return (
    <>
      <FileCard state={state} />
      {alertMessage && (
        <Notice
          icon={CircleAlert}
          color="danger"
          message={alertMessage}
          onRetry={state.canRetryPreview ? state.repeatPreview : undefined}
        />
      )}
      {(state.isPlusRestored ||
        errors.some(({ code }) => code === 'plusMissing')) && (
        <RestorePlusCard state={state} />
      )}
      {renderContent()}
      {state.isSaving && hasInvitations && <UnsavedCodesGuard />}
    </>
  );
}
