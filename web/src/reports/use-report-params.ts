import type { HistoryRange } from '@crewlight/client-core/history/history-range';
import {
  REPORT_VIEWS,
  type ReportName,
  type ReportView,
} from '@crewlight/client-core/reports/report-types';
import { useUrlRange } from '../components/date-range/use-url-range';
import { useUrlParams, type UrlParamChanges } from '../hooks/use-url-params';
import { useUrlTeamId } from '../teams/use-url-team-id';

/** These stay when the user opens another report. */
const FILTER_PARAM_NAMES = ['from', 'to', 'team', 'unit'];

const DEFAULT_VIEWS: Record<ReportName, ReportView> = {
  mileage: 'unitTotals',
  timesheet: 'unitTotals',
  visits: 'rows',
  tasks: 'rows',
};

/** A report's filters and view, which live in the query parameters. */
export function useReportParams(reportName: ReportName) {
  const [params, updateParams] = useUrlParams();
  const rangeControls = useUrlRange('week');
  const unitId = params.get('unit') || null;
  const [teamId] = useUrlTeamId();
  const defaultView = unitId ? 'rows' : DEFAULT_VIEWS[reportName];
  const filterEntries = [...params].filter(([name]) =>
    FILTER_PARAM_NAMES.includes(name),
  );

  function changeParams(changes: UrlParamChanges) {
    updateParams({ ...changes, page: null }, 'push');
  }

  return {
    reportName,
    rangeControls,
    unitId,
    teamId,
    view: REPORT_VIEWS.find(view => view === params.get('view')) ?? defaultView,
    queryArguments: {
      ...rangeControls.range,
      unitId: unitId ?? undefined,
      teamId: teamId ?? undefined,
    },
    filterSearch: new URLSearchParams(filterEntries).toString(),
    setRange: ({ from, to }: HistoryRange) => changeParams({ from, to }),
    setTeamId: (team: string | null) => changeParams({ team, unit: null }),
    setUnitId: (unit: string | null) =>
      changeParams({ unit, team: null, view: null, sort: null }),
    setView: (view: ReportView) => changeParams({ view, sort: null }),
  };
}

export type ReportParams = ReturnType<typeof useReportParams>;
