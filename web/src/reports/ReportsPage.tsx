import { getTimeZoneCity } from '@crewlight/client-core/admin/time-zones';
import { joinDetails } from '@crewlight/client-core/format/text';
import {
  REPORT_NAMES,
  type ReportName,
} from '@crewlight/client-core/reports/report-types';
import { useSession } from '@crewlight/client-core/session/session-context';
import { Box, Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { NotFoundPage } from '../app/NotFoundPage';
import { DateRangePicker } from '../components/date-range/DateRangePicker';
import { PageFrame } from '../components/PageFrame';
import { SectionTabs } from '../components/SectionTabs';
import { TeamPicker } from '../teams/TeamPicker';
import { UnitFilterSelect } from '../units/UnitFilterSelect';
import { ExportMenu } from './ExportMenu';
import { PresenceButton } from './presence/PresenceButton';
import { MileageTab } from './tabs/MileageTab';
import { TasksTab } from './tabs/TasksTab';
import { TimesheetTab } from './tabs/TimesheetTab';
import { VisitsTab } from './tabs/VisitsTab';
import { useReportParams } from './use-report-params';

const TABS = {
  mileage: MileageTab,
  timesheet: TimesheetTab,
  visits: VisitsTab,
  tasks: TasksTab,
};

function ReportFrame({ reportName }: { reportName: ReportName }) {
  const { t } = useTranslation();
  const { company } = useSession();
  const params = useReportParams(reportName);
  const Tab = TABS[reportName];
  const timeZone = getTimeZoneCity(company.timeZone);

  return (
    <PageFrame
      title={t('reports.title')}
      subtitle={joinDetails(company.name, t('reports.timeZone', { timeZone }))}
      maxWidth={1120}
      actions={
        <>
          <PresenceButton />
          <ExportMenu params={params} />
        </>
      }
    >
      <SectionTabs
        label={t('reports.title')}
        tabs={REPORT_NAMES.map(name => ({
          path: `/reports/${name}?${params.filterSearch}`,
          label: t(`reports.${name}.title`),
        }))}
      />
      <Group gap="sm">
        <Box flex="3 1 41rem">
          <DateRangePicker
            controls={params.rangeControls}
            hasTimeFields={false}
            onChange={params.setRange}
          />
        </Box>
        <Group gap="sm" flex="1 1 26rem" miw={0} wrap="nowrap">
          <TeamPicker value={params.teamId} onChange={params.setTeamId} />
          <UnitFilterSelect
            flex={1}
            value={params.unitId}
            onChange={params.setUnitId}
          />
        </Group>
      </Group>
      <Tab params={params} />
    </PageFrame>
  );
}

export function ReportsPage() {
  const routeParams = useParams();
  const reportName = REPORT_NAMES.find(name => name === routeParams.reportName);
  return reportName ? (
    <ReportFrame reportName={reportName} />
  ) : (
    <NotFoundPage />
  );
}
