import { describePreview } from '@crewlight/client-core/imports/import-text';
import {
  Box,
  Button,
  Card,
  FileButton,
  Group,
  Loader,
  Text,
  ThemeIcon,
  Title,
} from '@mantine/core';
import { FileCheck, FileX } from 'lucide-react';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ACCEPTED_FILE_TYPES } from './FileDropArea';
import type { ImportState } from './use-import';

const STATUS_STYLES = {
  checking: { color: 'gray', icon: <Loader size={20} color="gray" /> },
  ready: { color: 'accent', icon: <FileCheck size={22} strokeWidth={1.75} /> },
  rejected: { color: 'danger', icon: <FileX size={22} strokeWidth={1.75} /> },
};

function getFileStatus({ preview, errorMessage }: ImportState) {
  if (preview) {
    return preview.errors.length === 0 ? 'ready' : 'rejected';
  }
  return errorMessage ? 'rejected' : 'checking';
}

/** The chosen file, its status and the next action. */
export function FileCard({ state }: { state: ImportState }) {
  const { t } = useTranslation();
  const resetInputRef = useRef<() => void>(null);
  const { preview, isSaving } = state;
  const status = getFileStatus(state);

  function handleFileChange(file: File | null) {
    if (file) {
      void state.chooseFile(file);
    }
    // An input that keeps its value reports no change for the corrected file of the same name.
    resetInputRef.current?.();
  }

  return (
    <Card>
      <Group gap="md">
        <ThemeIcon
          variant="light"
          color={STATUS_STYLES[status].color}
          size={48}
          radius="50%"
        >
          {STATUS_STYLES[status].icon}
        </ThemeIcon>
        <Box flex="1 1 12rem" miw={0}>
          <Title order={2} lineClamp={1} style={{ overflowWrap: 'anywhere' }}>
            {state.fileName}
          </Title>
          <Text size="sm" c="dimmed" role="status">
            {preview
              ? describePreview(t, preview)
              : t(
                  status === 'checking'
                    ? 'imports.upload.checking'
                    : 'imports.upload.nothingSaved',
                )}
          </Text>
        </Box>
        <Group gap="sm" ml="auto">
          <Button
            variant="subtle"
            color="gray"
            disabled={isSaving}
            onClick={state.clearImport}
          >
            {t('common.cancel')}
          </Button>
          <FileButton
            accept={ACCEPTED_FILE_TYPES}
            resetRef={resetInputRef}
            onChange={handleFileChange}
          >
            {buttonProps => (
              <Button
                {...buttonProps}
                variant={status === 'rejected' ? 'filled' : 'default'}
                disabled={isSaving}
              >
                {t('imports.upload.replace')}
              </Button>
            )}
          </FileButton>
          {preview && status === 'ready' && (
            <Button loading={isSaving} onClick={state.saveImport}>
              {t('imports.preview.submit', { count: preview.validRows.length })}
            </Button>
          )}
        </Group>
      </Group>
    </Card>
  );
}
