import type {
  ExportMileageReportApiArg,
  SpreadsheetFormat,
} from '@crewlight/client-core/api/generated-api';
import { getExportBaseName } from '@crewlight/client-core/reports/export-file-name';
import { useSession } from '@crewlight/client-core/session/session-context';
import { Button, Menu } from '@mantine/core';
import { Download, FileSpreadsheet, FileText } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useFileDownload } from '../hooks/use-file-download';
import { usePreferences } from '../store/hooks';
import type { ReportParams } from './use-report-params';

const FORMAT_OPTIONS = [
  { format: 'xlsx', Icon: FileSpreadsheet },
  { format: 'csv', Icon: FileText },
] as const;

/** Downloads the table that is on screen, with all of its pages. */
export function ExportMenu({
  params: { reportName, view, queryArguments },
}: {
  params: ReportParams;
}) {
  const { t } = useTranslation();
  const { timeZone } = useSession().company;
  const { distanceUnit } = usePreferences();
  const { downloadFile, isDownloading } = useFileDownload();

  function downloadReport(format: SpreadsheetFormat) {
    const params: ExportMileageReportApiArg = {
      ...queryArguments,
      format,
      view,
      distanceUnit,
    };
    const baseName = getExportBaseName(
      t(`reports.${reportName}.title`),
      queryArguments,
      timeZone,
    );
    void downloadFile(
      { url: `/reports/${reportName}/export`, params },
      `${baseName}.${format}`,
    );
  }

  return (
    <Menu position="bottom-end" withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <Button leftSection={<Download size={18} />} loading={isDownloading}>
          {t('reports.export.label')}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {FORMAT_OPTIONS.map(({ format, Icon }) => (
          <Menu.Item
            key={format}
            leftSection={<Icon size={18} />}
            onClick={() => downloadReport(format)}
          >
            {t(`reports.export.${format}`)}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
