import type {
  ActivationSheetInput,
  ImportResult,
  SpreadsheetFormat,
} from '@crewlight/client-core/api/generated-api';
import { describeResult } from '@crewlight/client-core/imports/import-text';
import {
  Button,
  Card,
  Group,
  Stack,
  Text,
  ThemeIcon,
  Title,
} from '@mantine/core';
import { Check, KeyRound, MessageSquareText } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { DownloadButton } from '../components/DownloadButton';
import { SettingsRow } from '../components/SettingsSection';
import { UnsavedCodesGuard } from './UnsavedCodesGuard';

interface ImportResultViewProps {
  result: ImportResult;
  onRestart: () => void;
}

export function ImportResultView({ result, onRestart }: ImportResultViewProps) {
  const { t } = useTranslation();
  const activationCodes = result.invitations.map(
    ({ activationCode }) => activationCode,
  );
  const [hasUnsavedCodes, setHasUnsavedCodes] = useState(
    activationCodes.length > 0,
  );

  function renderDownloadButton(format: SpreadsheetFormat) {
    const body: ActivationSheetInput = { format, activationCodes };
    return (
      <DownloadButton
        variant={format === 'xlsx' ? 'filled' : 'default'}
        fileName={`invitation-codes.${format}`}
        request={{ url: '/activation-sheets', method: 'POST', body }}
        onDownloaded={() => setHasUnsavedCodes(false)}
      >
        {t(`imports.result.download.${format}`)}
      </DownloadButton>
    );
  }

  return (
    <Stack gap="md" w="100%" maw={560} mx="auto">
      <Stack role="status" align="center" gap="xs" mt="xxl" mb="lg" ta="center">
        <ThemeIcon
          variant="light"
          color="accent"
          size={56}
          radius="50%"
          mb="md"
        >
          <Check size={26} />
        </ThemeIcon>
        <Title order={2} size="h1">
          {t('imports.result.title')}
        </Title>
        <Text size="sm" c="dimmed">
          {describeResult(t, result)}
        </Text>
      </Stack>
      {activationCodes.length > 0 && (
        <Card>
          <SettingsRow
            icon={KeyRound}
            title={t('imports.result.codesTitle')}
            description={t('imports.result.codesDescription')}
          />
          <Group gap="sm" mt="lg" grow>
            {renderDownloadButton('xlsx')}
            {renderDownloadButton('csv')}
          </Group>
        </Card>
      )}
      {result.basicPhoneCount > 0 && (
        <Card>
          <SettingsRow
            icon={MessageSquareText}
            title={t('imports.result.consentTitle')}
            description={t('imports.result.consentDescription')}
          />
        </Card>
      )}
      <Group gap="sm" justify="center" mt="sm">
        <Button component={Link} to="/admin/units" variant="default">
          {t('imports.result.viewUnits')}
        </Button>
        {!hasUnsavedCodes && (
          <Button variant="default" onClick={onRestart}>
            {t('imports.result.restart')}
          </Button>
        )}
      </Group>
      {hasUnsavedCodes && <UnsavedCodesGuard />}
    </Stack>
  );
}
