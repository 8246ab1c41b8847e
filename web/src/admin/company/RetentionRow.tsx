import {
  formatRetention,
  getRetentionOptions,
} from '@crewlight/client-core/admin/retention-periods';
import { useRetentionChange } from '@crewlight/client-core/admin/use-retention-change';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { Card, Group, Loader, Select, Text } from '@mantine/core';
import { Archive } from 'lucide-react';
import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { SettingsRow } from '../../components/SettingsSection';
import { showFailureToast } from '../../components/toasts';
import { getColorVariable } from '../../theme/css-variables';

/** Select reserves null for an empty selection. */
const UNLIMITED = 'unlimited';
const COUNT_NAMES = ['fixCount', 'shiftCount'] as const;

const toOptionValue = (retentionDays: number | null) =>
  String(retentionDays ?? UNLIMITED);

export function RetentionRow({
  retentionDays,
}: {
  retentionDays: number | null;
}) {
  const { t } = useTranslation();
  const { formatInteger, formatShortDate } = useFormatters();
  const { proposal, selectRetention, confirmProposal, clearProposal } =
    useRetentionChange();
  const [isPending, startTransition] = useTransition();
  const period = formatRetention(t, proposal?.retentionDays ?? null);

  function handleChange(optionValue: string | null) {
    startTransition(() =>
      selectRetention(
        optionValue === UNLIMITED ? null : Number(optionValue),
      ).catch((error: unknown) => showFailureToast(t, error)),
    );
  }

  return (
    <SettingsRow
      icon={Archive}
      title={t('admin.company.retention.title')}
      description={t('admin.company.retention.description')}
    >
      <Select
        w={240}
        aria-label={t('admin.company.retention.title')}
        rightSection={isPending ? <Loader size={16} /> : undefined}
        data={getRetentionOptions(t, retentionDays).map(({ value, label }) => ({
          value: toOptionValue(value),
          label,
        }))}
        withScrollArea={false}
        value={toOptionValue(retentionDays)}
        onChange={handleChange}
      />
      {proposal && (
        <ConfirmDialog
          title={t('admin.company.retention.confirmTitle', { period })}
          description={t('admin.company.retention.confirmDescription', {
            period,
            date: formatShortDate(proposal.cutoffAt),
          })}
          confirmLabel={t('admin.company.retention.confirm')}
          isDestructive
          onConfirm={confirmProposal}
          onClose={clearProposal}
        >
          <Group grow gap="sm">
            {COUNT_NAMES.map(name => (
              <Card key={name} py="md" bg={getColorVariable('surfaceRaised')}>
                <Text size="lg" fw={600}>
                  {formatInteger(proposal[name])}
                </Text>
                <Text size="xs" c="dimmed">
                  {t(`admin.company.retention.${name}`)}
                </Text>
              </Card>
            ))}
          </Group>
        </ConfirmDialog>
      )}
    </SettingsRow>
  );
}
