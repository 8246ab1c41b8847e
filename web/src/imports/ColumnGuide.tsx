import type { ImportColumn } from '@crewlight/client-core/api/generated-api';
import { Box, Group, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { DownloadButton } from '../components/DownloadButton';
import { SortableTable } from '../components/table/SortableTable';
import type { TableColumn } from '../components/table/table-columns';

const IMPORT_COLUMNS: ImportColumn[] = [
  'name',
  'login',
  'deviceId',
  'phoneNumber',
  'role',
  'kind',
  'team',
];

export function ColumnGuide() {
  const { t } = useTranslation();
  const columns: TableColumn<ImportColumn>[] = [
    {
      id: 'column',
      header: t('imports.table.column'),
      width: 160,
      renderCell: column => (
        <Text inherit fw={600}>
          {t(`imports.column.${column}`)}
        </Text>
      ),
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
        rows={IMPORT_COLUMNS}
        getRowKey={String}
      />
    </>
  );
}
