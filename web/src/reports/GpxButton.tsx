import type { HistoryRange } from '@crewlight/client-core/history/history-range';
import { api } from '@crewlight/client-core/api/generated-api';
import { getExportBaseName } from '@crewlight/client-core/reports/export-file-name';
import { useSession } from '@crewlight/client-core/session/session-context';
import { useUnit } from '@crewlight/client-core/units/use-units';
import { useTranslation } from 'react-i18next';
import { DownloadButton } from '../components/DownloadButton';

export function GpxButton({
  unitId,
  range,
}: {
  unitId: string;
  range: HistoryRange;
}) {
  const { t } = useTranslation();
  const { timeZone } = useSession().company;
  // Reads the cache entry of the track on screen, and sends no request.
  const { currentData: track } = api.endpoints.getTrack.useQueryState({
    id: unitId,
    ...range,
  });
  const title = useUnit(unitId)?.name ?? t('history.title');
  return (
    <DownloadButton
      variant="default"
      size="xs"
      aria-label={t('reports.export.gpxDescription')}
      disabled={!track?.firstPosition}
      request={{ url: `/units/${unitId}/track/export`, params: { ...range } }}
      fileName={`${getExportBaseName(title, range, timeZone)}.gpx`}
    >
      {t('reports.export.gpx')}
    </DownloadButton>
  );
}
