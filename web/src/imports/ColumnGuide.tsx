import type { ImportColumn } from '@crewlight/client-core/api/generated-api';
import { Box, Group, Text, Title } from '@mantine/core';
import {
  AtSign,
  Hash,
  Phone,
  ShieldCheck,
  Tag,
  UsersRound,
  Van,
  type LucideIcon,
} from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { DownloadButton } from '../components/DownloadButton';
import { SortableTable } from '../components/table/SortableTable';
import type { TableColumn } from '../components/table/table-columns';
import { getColorVariable } from '../theme/css-variables';

/** In the template's order. The generated type requires an entry for each of the server's columns. */
const COLUMN_ICONS: Record<ImportColumn, LucideIcon> = {
  name: Tag,
  login: AtSign,
  deviceId: Hash,
  phoneNumber: Phone,
  role: ShieldCheck,
  kind: Van,
  team: UsersRound,
};

function ColumnName({ column }: { column: ImportColumn }) {
  const { t } = useTranslation();
  const Icon = COLUMN_ICONS[column];
  return (
    <Group fw={600} wrap="nowrap">
      <Icon size={16} color={getColorVariable('textSecondary')} />
      {t(`imports.column.${column}`)}
    </Group>
  );
}

export function ColumnGuide() {
  const { t } = useTranslation();
  const columns: TableColumn<ImportColumn>[] = [
    {
      id: 'column',
      header: t('imports.table.column'),
      width: 190,
      renderCell: column => <ColumnName column={column} />,
    },
    {
      id: 'content',
      header: t('imports.guide.content'),
      renderCell: column => t(`imports.guide.${column}.content`),
    },
    {
      id: 'example',
      header: t('imports.guide.example'),
      width: 180,
      renderCell: column => (
        <Text inherit c="dimmed">
          {t(`imports.guide.${column}.example`)}
        </Text>
      ),
    },
  ];
  return (
    <>
      <Group gap="sm" mt="sm">
        <Box flex="1 1 20rem">
          <Title order={2}>{t('imports.guide.title')}</Title>
          <Text size="sm" c="dimmed">
            {t('imports.guide.description')}
          </Text>
        </Box>
        {(['xlsx', 'csv'] as const).map(format => (
          <DownloadButton
            key={format}
            variant="default"
            fileName={`crewlight-import.${format}`}
            request={{ url: '/import-template', params: { format } }}
          >
            {t(`imports.guide.template.${format}`)}
          </DownloadButton>
        ))}
      </Group>
      <SortableTable
        label={t('imports.guide.title')}
        columns={columns}
        rows={Object.keys(COLUMN_ICONS) as ImportColumn[]}
        getRowKey={String}
      />
    </>
  );
}
