import {
  MAX_RANGE_DAY_COUNT,
  type HistoryRange,
} from '@crewlight/client-core/history/history-range';
import { useSession } from '@crewlight/client-core/session/session-context';
import { Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { DateRangePicker } from '../components/date-range/DateRangePicker';
import { useUrlRange } from '../components/date-range/use-url-range';
import { PageHeader } from '../components/PageHeader';
import { useUrlParams, type UrlParamChanges } from '../hooks/use-url-params';
import { BaseMap } from '../map/BaseMap';
import { GpxButton } from '../reports/GpxButton';
import { HistoryLayout } from './HistoryLayout';
import classes from './HistoryPage.module.css';
import { HistoryResult } from './HistoryResult';
import { HistoryUnitList } from './HistoryUnitList';
import { HistoryUnitPicker } from './HistoryUnitPicker';

export function HistoryPage() {
  const { t } = useTranslation();
  const { user } = useSession();
  const [params, updateParams] = useUrlParams();
  const rangeControls = useUrlRange();
  const { range } = rangeControls;
  const isOwnHistory = user.role === 'employee';
  const unitId = isOwnHistory ? user.unitId : params.get('unit');

  /** The camera and the playback position belong to the previous track. */
  function changeTrack(changes: UrlParamChanges) {
    updateParams({ ...changes, center: null, zoom: null, time: null }, 'push');
  }

  const changeUnit = (unit: string) => changeTrack({ unit });
  const changeRange = ({ from, to }: HistoryRange) => changeTrack({ from, to });

  return (
    <div className={classes.page}>
      <Stack className={classes.controls}>
        <PageHeader
          title={t(
            isOwnHistory ? 'webConsole.history.ownTitle' : 'history.title',
          )}
          subtitle={t('history.range.limit', { limit: MAX_RANGE_DAY_COUNT })}
          actions={unitId && <GpxButton unitId={unitId} range={range} />}
        />
        <Stack gap="sm">
          {!isOwnHistory && (
            <HistoryUnitPicker unitId={unitId} onChange={changeUnit} />
          )}
          <DateRangePicker controls={rangeControls} onChange={changeRange} />
        </Stack>
      </Stack>
      {unitId ? (
        <HistoryResult
          key={[unitId, range.from, range.to].join()}
          unitId={unitId}
          rangeControls={rangeControls}
          onRangeChange={changeRange}
        />
      ) : (
        <HistoryLayout map={<BaseMap />}>
          <HistoryUnitList onSelect={changeUnit} />
        </HistoryLayout>
      )}
    </div>
  );
}
