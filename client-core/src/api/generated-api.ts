// Generated from server/openapi.json by "npm run generate".
import { baseApi as api } from './base-api';
export const addTagTypes = [
  'Alerts',
  'AlertSettings',
  'Audit',
  'Session',
  'Company',
  'Units',
  'Users',
  'Conversations',
  'Messages',
  'Drivers',
  'Tracks',
  'Geo',
  'Geofences',
  'Visits',
  'Teams',
  'DeletionRequests',
  'Reports',
  'Shifts',
  'Tasks',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      listAlerts: build.query<ListAlertsApiResponse, ListAlertsApiArg>({
        query: queryArg => ({
          url: `/alerts`,
          params: {
            filter: queryArg.filter,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Alerts'],
      }),
      countUnreadAlerts: build.query<
        CountUnreadAlertsApiResponse,
        CountUnreadAlertsApiArg
      >({
        query: () => ({ url: `/alerts/unread-count` }),
        providesTags: ['Alerts'],
      }),
      markAlertsRead: build.mutation<
        MarkAlertsReadApiResponse,
        MarkAlertsReadApiArg
      >({
        query: queryArg => ({
          url: `/alerts/read-marks`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['Alerts'],
      }),
      getAlertSettings: build.query<
        GetAlertSettingsApiResponse,
        GetAlertSettingsApiArg
      >({
        query: () => ({ url: `/alert-settings` }),
        providesTags: ['AlertSettings'],
      }),
      changeAlertSettings: build.mutation<
        ChangeAlertSettingsApiResponse,
        ChangeAlertSettingsApiArg
      >({
        query: queryArg => ({
          url: `/alert-settings`,
          method: 'PATCH',
          body: queryArg,
        }),
        invalidatesTags: ['AlertSettings'],
      }),
      listAuditEvents: build.query<
        ListAuditEventsApiResponse,
        ListAuditEventsApiArg
      >({
        query: queryArg => ({
          url: `/audit-events`,
          params: {
            cursor: queryArg.cursor,
            category: queryArg.category,
          },
        }),
        providesTags: ['Audit'],
      }),
      listAccessEvents: build.query<
        ListAccessEventsApiResponse,
        ListAccessEventsApiArg
      >({
        query: queryArg => ({
          url: `/privacy/access-events`,
          params: {
            cursor: queryArg,
          },
        }),
        providesTags: ['Audit'],
      }),
      activateAccount: build.mutation<
        ActivateAccountApiResponse,
        ActivateAccountApiArg
      >({
        query: queryArg => ({
          url: `/auth/activate`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: [],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: queryArg => ({
          url: `/auth/login`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: [],
      }),
      signInToConsole: build.mutation<
        SignInToConsoleApiResponse,
        SignInToConsoleApiArg
      >({
        query: queryArg => ({
          url: `/auth/console-login`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: [],
      }),
      getConsoleSession: build.query<
        GetConsoleSessionApiResponse,
        GetConsoleSessionApiArg
      >({
        query: () => ({ url: `/auth/console-session` }),
        providesTags: ['Session'],
      }),
      updateConsoleSession: build.mutation<
        UpdateConsoleSessionApiResponse,
        UpdateConsoleSessionApiArg
      >({
        query: queryArg => ({
          url: `/auth/console-session`,
          method: 'PUT',
          body: queryArg,
        }),
        invalidatesTags: ['Session'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: 'POST' }),
        invalidatesTags: [],
      }),
      getSession: build.query<GetSessionApiResponse, GetSessionApiArg>({
        query: () => ({ url: `/auth/session` }),
        providesTags: ['Session', 'Company'],
      }),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: queryArg => ({
          url: `/auth/password`,
          method: 'PUT',
          body: queryArg,
        }),
        invalidatesTags: [],
      }),
      requestPosition: build.mutation<
        RequestPositionApiResponse,
        RequestPositionApiArg
      >({
        query: queryArg => ({
          url: `/units/${encodeURIComponent(String(queryArg))}/position-requests`,
          method: 'POST',
        }),
        invalidatesTags: ['Units'],
      }),
      requestConsent: build.mutation<
        RequestConsentApiResponse,
        RequestConsentApiArg
      >({
        query: queryArg => ({
          url: `/units/${encodeURIComponent(String(queryArg))}/consent-requests`,
          method: 'POST',
        }),
        invalidatesTags: ['Units'],
      }),
      listContacts: build.query<ListContactsApiResponse, ListContactsApiArg>({
        query: () => ({ url: `/contacts` }),
        providesTags: ['Users'],
      }),
      listConversations: build.query<
        ListConversationsApiResponse,
        ListConversationsApiArg
      >({
        query: () => ({ url: `/conversations` }),
        providesTags: ['Conversations'],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: queryArg => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}/messages`,
          params: {
            beforeSequence: queryArg.beforeSequence,
            afterSequence: queryArg.afterSequence,
          },
        }),
        providesTags: ['Messages'],
      }),
      sendGroupMessage: build.mutation<
        SendGroupMessageApiResponse,
        SendGroupMessageApiArg
      >({
        query: queryArg => ({
          url: `/group-messages`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['Conversations'],
      }),
      getCompanySettings: build.query<
        GetCompanySettingsApiResponse,
        GetCompanySettingsApiArg
      >({
        query: () => ({ url: `/company/settings` }),
        providesTags: ['Company'],
      }),
      updateCompanySettings: build.mutation<
        UpdateCompanySettingsApiResponse,
        UpdateCompanySettingsApiArg
      >({
        query: queryArg => ({
          url: `/company/settings`,
          method: 'PATCH',
          body: queryArg,
        }),
        invalidatesTags: ['Company'],
      }),
      getTrackingNotice: build.query<
        GetTrackingNoticeApiResponse,
        GetTrackingNoticeApiArg
      >({
        query: () => ({ url: `/company/tracking-notice` }),
        providesTags: ['Company'],
      }),
      acknowledgeTrackingNotice: build.mutation<
        AcknowledgeTrackingNoticeApiResponse,
        AcknowledgeTrackingNoticeApiArg
      >({
        query: queryArg => ({
          url: `/company/tracking-notice/acknowledgements`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['Company'],
      }),
      assignDriver: build.mutation<AssignDriverApiResponse, AssignDriverApiArg>(
        {
          query: queryArg => ({
            url: `/units/${encodeURIComponent(String(queryArg.id))}/driver`,
            method: 'PUT',
            body: queryArg.driverInput,
          }),
          invalidatesTags: ['Drivers'],
        },
      ),
      unassignDriver: build.mutation<
        UnassignDriverApiResponse,
        UnassignDriverApiArg
      >({
        query: queryArg => ({
          url: `/units/${encodeURIComponent(String(queryArg))}/driver`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Drivers'],
      }),
      listDriverAssignments: build.query<
        ListDriverAssignmentsApiResponse,
        ListDriverAssignmentsApiArg
      >({
        query: queryArg => ({
          url: `/units/${encodeURIComponent(String(queryArg))}/driver-assignments`,
        }),
        providesTags: ['Drivers'],
      }),
      getOwnVehicle: build.query<GetOwnVehicleApiResponse, GetOwnVehicleApiArg>(
        {
          query: () => ({ url: `/me/vehicle` }),
          providesTags: ['Drivers'],
        },
      ),
      uploadFixes: build.mutation<UploadFixesApiResponse, UploadFixesApiArg>({
        query: queryArg => ({
          url: `/fixes`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: [],
      }),
      listFixes: build.query<ListFixesApiResponse, ListFixesApiArg>({
        query: queryArg => ({
          url: `/units/${encodeURIComponent(String(queryArg.id))}/fixes`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Tracks'],
      }),
      uploadTrackerRecords: build.mutation<
        UploadTrackerRecordsApiResponse,
        UploadTrackerRecordsApiArg
      >({
        query: queryArg => ({
          url: `/gateway/tracker-records`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: [],
      }),
      uploadNetworkPositions: build.mutation<
        UploadNetworkPositionsApiResponse,
        UploadNetworkPositionsApiArg
      >({
        query: queryArg => ({
          url: `/gateway/network-positions`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: [],
      }),
      reportConsent: build.mutation<
        ReportConsentApiResponse,
        ReportConsentApiArg
      >({
        query: queryArg => ({
          url: `/gateway/consents`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: [],
      }),
      getMapStatus: build.query<GetMapStatusApiResponse, GetMapStatusApiArg>({
        query: () => ({ url: `/geo/map` }),
        providesTags: ['Geo'],
      }),
      getTile: build.query<GetTileApiResponse, GetTileApiArg>({
        query: queryArg => ({
          url: `/geo/tiles/${encodeURIComponent(String(queryArg.version))}/${encodeURIComponent(String(queryArg.z))}/${encodeURIComponent(String(queryArg.x))}/${encodeURIComponent(String(queryArg.y))}`,
        }),
        providesTags: ['Geo'],
      }),
      reverseGeocode: build.query<
        ReverseGeocodeApiResponse,
        ReverseGeocodeApiArg
      >({
        query: queryArg => ({
          url: `/geo/reverse-geocode`,
          params: {
            lat: queryArg.lat,
            lon: queryArg.lon,
          },
        }),
        providesTags: ['Geo'],
      }),
      geocode: build.query<GeocodeApiResponse, GeocodeApiArg>({
        query: queryArg => ({
          url: `/geo/geocode`,
          params: {
            query: queryArg,
          },
        }),
        providesTags: ['Geo'],
      }),
      getRoadRoute: build.query<GetRoadRouteApiResponse, GetRoadRouteApiArg>({
        query: queryArg => ({
          url: `/geo/route`,
          params: {
            fromLat: queryArg.fromLat,
            fromLon: queryArg.fromLon,
            toLat: queryArg.toLat,
            toLon: queryArg.toLon,
          },
        }),
        providesTags: ['Geo'],
      }),
      listGeofences: build.query<ListGeofencesApiResponse, ListGeofencesApiArg>(
        {
          query: () => ({ url: `/geofences` }),
          providesTags: ['Geofences'],
        },
      ),
      createGeofence: build.mutation<
        CreateGeofenceApiResponse,
        CreateGeofenceApiArg
      >({
        query: queryArg => ({
          url: `/geofences`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['Geofences'],
      }),
      replaceGeofence: build.mutation<
        ReplaceGeofenceApiResponse,
        ReplaceGeofenceApiArg
      >({
        query: queryArg => ({
          url: `/geofences/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.geofenceInput,
        }),
        invalidatesTags: ['Geofences'],
      }),
      removeGeofence: build.mutation<
        RemoveGeofenceApiResponse,
        RemoveGeofenceApiArg
      >({
        query: queryArg => ({
          url: `/geofences/${encodeURIComponent(String(queryArg))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Geofences'],
      }),
      listGeofenceVisits: build.query<
        ListGeofenceVisitsApiResponse,
        ListGeofenceVisitsApiArg
      >({
        query: queryArg => ({
          url: `/geofences/${encodeURIComponent(String(queryArg))}/visits`,
        }),
        providesTags: ['Visits'],
      }),
      listGeofenceOccupancy: build.query<
        ListGeofenceOccupancyApiResponse,
        ListGeofenceOccupancyApiArg
      >({
        query: () => ({ url: `/geofence-occupancy` }),
        providesTags: ['Visits'],
      }),
      checkHealth: build.query<CheckHealthApiResponse, CheckHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: [],
      }),
      getServerTime: build.query<GetServerTimeApiResponse, GetServerTimeApiArg>(
        {
          query: () => ({ url: `/time` }),
          providesTags: [],
        },
      ),
      downloadImportTemplate: build.query<
        DownloadImportTemplateApiResponse,
        DownloadImportTemplateApiArg
      >({
        query: queryArg => ({
          url: `/import-template`,
          params: {
            format: queryArg,
          },
        }),
        providesTags: [],
      }),
      previewImport: build.mutation<
        PreviewImportApiResponse,
        PreviewImportApiArg
      >({
        query: queryArg => ({
          url: `/import-previews`,
          method: 'POST',
          body: queryArg.body,
          params: {
            missingPlus: queryArg.missingPlus,
          },
        }),
        invalidatesTags: [],
      }),
      importFile: build.mutation<ImportFileApiResponse, ImportFileApiArg>({
        query: queryArg => ({
          url: `/imports`,
          method: 'POST',
          body: queryArg.body,
          params: {
            missingPlus: queryArg.missingPlus,
          },
        }),
        invalidatesTags: ['Users', 'Units', 'Teams'],
      }),
      downloadActivationSheet: build.mutation<
        DownloadActivationSheetApiResponse,
        DownloadActivationSheetApiArg
      >({
        query: queryArg => ({
          url: `/activation-sheets`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: [],
      }),
      requestDeletion: build.mutation<
        RequestDeletionApiResponse,
        RequestDeletionApiArg
      >({
        query: queryArg => ({
          url: `/deletion-requests`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['DeletionRequests'],
      }),
      listDeletionRequests: build.query<
        ListDeletionRequestsApiResponse,
        ListDeletionRequestsApiArg
      >({
        query: () => ({ url: `/deletion-requests` }),
        providesTags: ['DeletionRequests'],
      }),
      resolveDeletionRequest: build.mutation<
        ResolveDeletionRequestApiResponse,
        ResolveDeletionRequestApiArg
      >({
        query: queryArg => ({
          url: `/deletion-requests/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.deletionDecisionInput,
        }),
        invalidatesTags: ['DeletionRequests'],
      }),
      createExportLink: build.mutation<
        CreateExportLinkApiResponse,
        CreateExportLinkApiArg
      >({
        query: () => ({ url: `/privacy/export-links`, method: 'POST' }),
        invalidatesTags: [],
      }),
      downloadPersonalData: build.query<
        DownloadPersonalDataApiResponse,
        DownloadPersonalDataApiArg
      >({
        query: queryArg => ({
          url: `/privacy/exports/${encodeURIComponent(String(queryArg))}`,
        }),
        providesTags: [],
      }),
      previewRetention: build.query<
        PreviewRetentionApiResponse,
        PreviewRetentionApiArg
      >({
        query: queryArg => ({
          url: `/company/retention-preview`,
          params: {
            retentionDays: queryArg,
          },
        }),
        providesTags: [],
      }),
      getMileageReport: build.query<
        GetMileageReportApiResponse,
        GetMileageReportApiArg
      >({
        query: queryArg => ({
          url: `/reports/mileage`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            unitId: queryArg.unitId,
            teamId: queryArg.teamId,
          },
        }),
        providesTags: ['Reports'],
      }),
      exportMileageReport: build.query<
        ExportMileageReportApiResponse,
        ExportMileageReportApiArg
      >({
        query: queryArg => ({
          url: `/reports/mileage/export`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            unitId: queryArg.unitId,
            teamId: queryArg.teamId,
            format: queryArg.format,
            view: queryArg.view,
            distanceUnit: queryArg.distanceUnit,
          },
        }),
        providesTags: [],
      }),
      getTimesheetReport: build.query<
        GetTimesheetReportApiResponse,
        GetTimesheetReportApiArg
      >({
        query: queryArg => ({
          url: `/reports/timesheet`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            unitId: queryArg.unitId,
            teamId: queryArg.teamId,
          },
        }),
        providesTags: ['Reports'],
      }),
      exportTimesheetReport: build.query<
        ExportTimesheetReportApiResponse,
        ExportTimesheetReportApiArg
      >({
        query: queryArg => ({
          url: `/reports/timesheet/export`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            unitId: queryArg.unitId,
            teamId: queryArg.teamId,
            format: queryArg.format,
            view: queryArg.view,
            distanceUnit: queryArg.distanceUnit,
          },
        }),
        providesTags: [],
      }),
      getVisitReport: build.query<
        GetVisitReportApiResponse,
        GetVisitReportApiArg
      >({
        query: queryArg => ({
          url: `/reports/visits`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            unitId: queryArg.unitId,
            teamId: queryArg.teamId,
          },
        }),
        providesTags: ['Reports'],
      }),
      exportVisitReport: build.query<
        ExportVisitReportApiResponse,
        ExportVisitReportApiArg
      >({
        query: queryArg => ({
          url: `/reports/visits/export`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            unitId: queryArg.unitId,
            teamId: queryArg.teamId,
            format: queryArg.format,
            view: queryArg.view,
            distanceUnit: queryArg.distanceUnit,
          },
        }),
        providesTags: [],
      }),
      getTaskReport: build.query<GetTaskReportApiResponse, GetTaskReportApiArg>(
        {
          query: queryArg => ({
            url: `/reports/tasks`,
            params: {
              from: queryArg['from'],
              to: queryArg.to,
              unitId: queryArg.unitId,
              teamId: queryArg.teamId,
            },
          }),
          providesTags: ['Reports'],
        },
      ),
      exportTaskReport: build.query<
        ExportTaskReportApiResponse,
        ExportTaskReportApiArg
      >({
        query: queryArg => ({
          url: `/reports/tasks/export`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            unitId: queryArg.unitId,
            teamId: queryArg.teamId,
            format: queryArg.format,
            view: queryArg.view,
            distanceUnit: queryArg.distanceUnit,
          },
        }),
        providesTags: [],
      }),
      searchPresence: build.query<
        SearchPresenceApiResponse,
        SearchPresenceApiArg
      >({
        query: queryArg => ({
          url: `/reports/presence`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            lat: queryArg.lat,
            lon: queryArg.lon,
            radiusM: queryArg.radiusM,
          },
        }),
        providesTags: ['Reports'],
      }),
      exportTrack: build.query<ExportTrackApiResponse, ExportTrackApiArg>({
        query: queryArg => ({
          url: `/units/${encodeURIComponent(String(queryArg.id))}/track/export`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: [],
      }),
      saveShift: build.mutation<SaveShiftApiResponse, SaveShiftApiArg>({
        query: queryArg => ({
          url: `/shifts/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.shiftInput,
        }),
        invalidatesTags: ['Shifts'],
      }),
      listShifts: build.query<ListShiftsApiResponse, ListShiftsApiArg>({
        query: queryArg => ({
          url: `/shifts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Shifts'],
      }),
      listTasks: build.query<ListTasksApiResponse, ListTasksApiArg>({
        query: queryArg => ({
          url: `/tasks`,
          params: {
            filter: queryArg.filter,
            unitId: queryArg.unitId,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Tasks'],
      }),
      createTask: build.mutation<CreateTaskApiResponse, CreateTaskApiArg>({
        query: queryArg => ({
          url: `/tasks`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['Tasks'],
      }),
      getTask: build.query<GetTaskApiResponse, GetTaskApiArg>({
        query: queryArg => ({
          url: `/tasks/${encodeURIComponent(String(queryArg))}`,
        }),
        providesTags: ['Tasks'],
      }),
      changeTaskState: build.mutation<
        ChangeTaskStateApiResponse,
        ChangeTaskStateApiArg
      >({
        query: queryArg => ({
          url: `/tasks/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.taskChanges,
        }),
        invalidatesTags: ['Tasks'],
      }),
      estimateArrival: build.query<
        EstimateArrivalApiResponse,
        EstimateArrivalApiArg
      >({
        query: queryArg => ({
          url: `/tasks/${encodeURIComponent(String(queryArg))}/arrival-estimate`,
        }),
        providesTags: ['Geo'],
      }),
      suggestAssignees: build.query<
        SuggestAssigneesApiResponse,
        SuggestAssigneesApiArg
      >({
        query: queryArg => ({
          url: `/assignee-suggestions`,
          params: {
            lat: queryArg.lat,
            lon: queryArg.lon,
          },
        }),
        providesTags: ['Tasks'],
      }),
      listTeams: build.query<ListTeamsApiResponse, ListTeamsApiArg>({
        query: () => ({ url: `/teams` }),
        providesTags: ['Teams'],
      }),
      createTeam: build.mutation<CreateTeamApiResponse, CreateTeamApiArg>({
        query: queryArg => ({
          url: `/teams`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['Teams', 'Units'],
      }),
      updateTeam: build.mutation<UpdateTeamApiResponse, UpdateTeamApiArg>({
        query: queryArg => ({
          url: `/teams/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.teamChanges,
        }),
        invalidatesTags: ['Teams', 'Units'],
      }),
      removeTeam: build.mutation<RemoveTeamApiResponse, RemoveTeamApiArg>({
        query: queryArg => ({
          url: `/teams/${encodeURIComponent(String(queryArg))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Teams', 'Units'],
      }),
      getTrack: build.query<GetTrackApiResponse, GetTrackApiArg>({
        query: queryArg => ({
          url: `/units/${encodeURIComponent(String(queryArg.id))}/track`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['Tracks'],
      }),
      listUnits: build.query<ListUnitsApiResponse, ListUnitsApiArg>({
        query: () => ({ url: `/units` }),
        providesTags: ['Units'],
      }),
      addUnit: build.mutation<AddUnitApiResponse, AddUnitApiArg>({
        query: queryArg => ({
          url: `/units`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['Units'],
      }),
      listArchivedUnits: build.query<
        ListArchivedUnitsApiResponse,
        ListArchivedUnitsApiArg
      >({
        query: () => ({ url: `/archived-units` }),
        providesTags: ['Units'],
      }),
      getUnit: build.query<GetUnitApiResponse, GetUnitApiArg>({
        query: queryArg => ({
          url: `/units/${encodeURIComponent(String(queryArg))}`,
        }),
        providesTags: ['Units'],
      }),
      renameUnit: build.mutation<RenameUnitApiResponse, RenameUnitApiArg>({
        query: queryArg => ({
          url: `/units/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.unitChanges,
        }),
        invalidatesTags: ['Units'],
      }),
      removeUnit: build.mutation<RemoveUnitApiResponse, RemoveUnitApiArg>({
        query: queryArg => ({
          url: `/units/${encodeURIComponent(String(queryArg))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Units'],
      }),
      inviteUser: build.mutation<InviteUserApiResponse, InviteUserApiArg>({
        query: queryArg => ({
          url: `/invitations`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['Users', 'Units'],
      }),
      listUsers: build.query<ListUsersApiResponse, ListUsersApiArg>({
        query: () => ({ url: `/users` }),
        providesTags: ['Users'],
      }),
      updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
        query: queryArg => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.userChanges,
        }),
        invalidatesTags: ['Users'],
      }),
      resetPassword: build.mutation<
        ResetPasswordApiResponse,
        ResetPasswordApiArg
      >({
        query: queryArg => ({
          url: `/users/${encodeURIComponent(String(queryArg))}/password-resets`,
          method: 'POST',
        }),
        invalidatesTags: ['Users'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type ListAlertsApiResponse = /** status 200 Success. */ AlertPage;
export type ListAlertsApiArg = {
  filter?: 'all' | 'unread';
  cursor?: string;
};
export type CountUnreadAlertsApiResponse = /** status 200 Success. */ {
  unreadCount: number;
};
export type CountUnreadAlertsApiArg = void;
export type MarkAlertsReadApiResponse = unknown;
export type MarkAlertsReadApiArg = AlertReadInput;
export type GetAlertSettingsApiResponse =
  /** status 200 Success. */ AlertSettings;
export type GetAlertSettingsApiArg = void;
export type ChangeAlertSettingsApiResponse =
  /** status 200 Success. */ AlertSettings;
export type ChangeAlertSettingsApiArg = AlertSettingsChanges;
export type ListAuditEventsApiResponse =
  /** status 200 Success. */ AuditEventPage;
export type ListAuditEventsApiArg = {
  cursor?: string;
  category?: 'locationView' | 'administration';
};
export type ListAccessEventsApiResponse =
  /** status 200 Success. */ AuditEventPage;
export type ListAccessEventsApiArg = string | undefined;
export type ActivateAccountApiResponse = /** status 200 Success. */ Session;
export type ActivateAccountApiArg = ActivationInput;
export type SignInApiResponse = /** status 200 Success. */ TokenSession;
export type SignInApiArg = Credentials;
export type SignInToConsoleApiResponse = /** status 200 Success. */ Session;
export type SignInToConsoleApiArg = ConsoleCredentials;
export type GetConsoleSessionApiResponse = /** status 200 Success. */ {
  remember: boolean;
};
export type GetConsoleSessionApiArg = void;
export type UpdateConsoleSessionApiResponse = unknown;
export type UpdateConsoleSessionApiArg = {
  remember: boolean;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetSessionApiResponse = /** status 200 Success. */ Session;
export type GetSessionApiArg = void;
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = PasswordChangeInput;
export type RequestPositionApiResponse = /** status 202 Success. */ Unit;
export type RequestPositionApiArg = string;
export type RequestConsentApiResponse = /** status 202 Success. */ Unit;
export type RequestConsentApiArg = string;
export type ListContactsApiResponse = /** status 200 Success. */ Contact[];
export type ListContactsApiArg = void;
export type ListConversationsApiResponse =
  /** status 200 Success. */ Conversation[];
export type ListConversationsApiArg = void;
export type ListMessagesApiResponse = /** status 200 Success. */ MessagePage;
export type ListMessagesApiArg = {
  id: string;
  beforeSequence?: number;
  /** Returns the oldest messages after this sequence. Without it, the newest messages are returned. */
  afterSequence?: number;
};
export type SendGroupMessageApiResponse =
  /** status 201 Success. */ GroupMessageResult;
export type SendGroupMessageApiArg = GroupMessageInput;
export type GetCompanySettingsApiResponse =
  /** status 200 Success. */ CompanySettings;
export type GetCompanySettingsApiArg = void;
export type UpdateCompanySettingsApiResponse =
  /** status 200 Success. */ CompanySettings;
export type UpdateCompanySettingsApiArg = CompanySettingsChanges;
export type GetTrackingNoticeApiResponse =
  /** status 200 Success. */ TrackingNotice;
export type GetTrackingNoticeApiArg = void;
export type AcknowledgeTrackingNoticeApiResponse = unknown;
export type AcknowledgeTrackingNoticeApiArg = NoticeAcknowledgementInput;
export type AssignDriverApiResponse = unknown;
export type AssignDriverApiArg = {
  id: string;
  driverInput: DriverInput;
};
export type UnassignDriverApiResponse = unknown;
export type UnassignDriverApiArg = string;
export type ListDriverAssignmentsApiResponse =
  /** status 200 Success. */ DriverAssignment[];
export type ListDriverAssignmentsApiArg = string;
export type GetOwnVehicleApiResponse = /** status 200 Success. */ {
  assignment: DriverAssignment | null;
};
export type GetOwnVehicleApiArg = void;
export type UploadFixesApiResponse = /** status 200 Success. */ IngestResult;
export type UploadFixesApiArg = FixBatch;
export type ListFixesApiResponse = /** status 200 Success. */ FixPage;
export type ListFixesApiArg = {
  id: string;
  /** Inclusive. */
  from: string;
  /** Exclusive. */
  to: string;
  cursor?: string;
  limit?: number;
};
export type UploadTrackerRecordsApiResponse =
  /** status 200 Success. */ IngestResult;
export type UploadTrackerRecordsApiArg = TrackerRecord[] | TrackerRecord;
export type UploadNetworkPositionsApiResponse =
  /** status 200 Success. */ IngestResult;
export type UploadNetworkPositionsApiArg = NetworkPosition[] | NetworkPosition;
export type ReportConsentApiResponse = unknown;
export type ReportConsentApiArg = ConsentReport;
export type GetMapStatusApiResponse = /** status 200 Success. */ MapStatus;
export type GetMapStatusApiArg = void;
export type GetTileApiResponse = /** status 200 Success. */ Blob;
export type GetTileApiArg = {
  version: string;
  z: number;
  x: number;
  y: number;
};
export type ReverseGeocodeApiResponse =
  /** status 200 Success. */ ReverseGeocodeResult;
export type ReverseGeocodeApiArg = {
  lat: number;
  lon: number;
};
export type GeocodeApiResponse = /** status 200 Success. */ GeocodeResult[];
export type GeocodeApiArg = string;
export type GetRoadRouteApiResponse = /** status 200 Success. */ RoadRoute;
export type GetRoadRouteApiArg = {
  fromLat: number;
  fromLon: number;
  toLat: number;
  toLon: number;
};
export type ListGeofencesApiResponse = /** status 200 Success. */ Geofence[];
export type ListGeofencesApiArg = void;
export type CreateGeofenceApiResponse = /** status 201 Success. */ Geofence;
export type CreateGeofenceApiArg = GeofenceInput;
export type ReplaceGeofenceApiResponse = /** status 200 Success. */ Geofence;
export type ReplaceGeofenceApiArg = {
  id: string;
  geofenceInput: GeofenceInput;
};
export type RemoveGeofenceApiResponse = unknown;
export type RemoveGeofenceApiArg = string;
export type ListGeofenceVisitsApiResponse = /** status 200 Success. */ Visit[];
export type ListGeofenceVisitsApiArg = string;
export type ListGeofenceOccupancyApiResponse =
  /** status 200 Success. */ GeofenceOccupancy[];
export type ListGeofenceOccupancyApiArg = void;
export type CheckHealthApiResponse = unknown;
export type CheckHealthApiArg = void;
export type GetServerTimeApiResponse = /** status 200 Success. */ {
  now: string;
};
export type GetServerTimeApiArg = void;
export type DownloadImportTemplateApiResponse = /** status 200 Success. */ Blob;
export type DownloadImportTemplateApiArg = SpreadsheetFormat;
export type PreviewImportApiResponse = /** status 200 Success. */ ImportPreview;
export type PreviewImportApiArg = {
  /** restore asserts that every phone number without a + starts with its country code. */
  missingPlus?: 'reject' | 'restore';
  body: Blob;
};
export type ImportFileApiResponse = /** status 201 Success. */ ImportResult;
export type ImportFileApiArg = {
  /** restore asserts that every phone number without a + starts with its country code. */
  missingPlus?: 'reject' | 'restore';
  body: Blob;
};
export type DownloadActivationSheetApiResponse =
  /** status 200 Success. */ Blob;
export type DownloadActivationSheetApiArg = ActivationSheetInput;
export type RequestDeletionApiResponse =
  /** status 201 Success. */ DeletionRequest;
export type RequestDeletionApiArg = DeletionRequestInput;
export type ListDeletionRequestsApiResponse =
  /** status 200 Success. */ DeletionRequest[];
export type ListDeletionRequestsApiArg = void;
export type ResolveDeletionRequestApiResponse =
  /** status 200 Success. */ DeletionRequest;
export type ResolveDeletionRequestApiArg = {
  id: string;
  deletionDecisionInput: DeletionDecisionInput;
};
export type CreateExportLinkApiResponse = /** status 201 Success. */ ExportLink;
export type CreateExportLinkApiArg = void;
export type DownloadPersonalDataApiResponse = /** status 200 Success. */ Blob;
export type DownloadPersonalDataApiArg = string;
export type PreviewRetentionApiResponse =
  /** status 200 Success. */ RetentionPreview;
export type PreviewRetentionApiArg = number;
export type GetMileageReportApiResponse =
  /** status 200 Success. */ MileageReport;
export type GetMileageReportApiArg = {
  /** Inclusive. */
  from: string;
  /** Exclusive. */
  to: string;
  unitId?: string;
  teamId?: string;
};
export type ExportMileageReportApiResponse = /** status 200 Success. */ Blob;
export type ExportMileageReportApiArg = {
  /** Inclusive. */
  from: string;
  /** Exclusive. */
  to: string;
  unitId?: string;
  teamId?: string;
  format: SpreadsheetFormat;
  view?: 'rows' | 'unitTotals';
  distanceUnit?: 'kilometers' | 'miles';
};
export type GetTimesheetReportApiResponse =
  /** status 200 Success. */ TimesheetReport;
export type GetTimesheetReportApiArg = {
  /** Inclusive. */
  from: string;
  /** Exclusive. */
  to: string;
  unitId?: string;
  teamId?: string;
};
export type ExportTimesheetReportApiResponse = /** status 200 Success. */ Blob;
export type ExportTimesheetReportApiArg = {
  /** Inclusive. */
  from: string;
  /** Exclusive. */
  to: string;
  unitId?: string;
  teamId?: string;
  format: SpreadsheetFormat;
  view?: 'rows' | 'unitTotals';
  distanceUnit?: 'kilometers' | 'miles';
};
export type GetVisitReportApiResponse = /** status 200 Success. */ VisitReport;
export type GetVisitReportApiArg = {
  /** Inclusive. */
  from: string;
  /** Exclusive. */
  to: string;
  unitId?: string;
  teamId?: string;
};
export type ExportVisitReportApiResponse = /** status 200 Success. */ Blob;
export type ExportVisitReportApiArg = {
  /** Inclusive. */
  from: string;
  /** Exclusive. */
  to: string;
  unitId?: string;
  teamId?: string;
  format: SpreadsheetFormat;
  view?: 'rows' | 'unitTotals';
  distanceUnit?: 'kilometers' | 'miles';
};
export type GetTaskReportApiResponse = /** status 200 Success. */ TaskReport;
export type GetTaskReportApiArg = {
  /** Inclusive. */
  from: string;
  /** Exclusive. */
  to: string;
  unitId?: string;
  teamId?: string;
};
export type ExportTaskReportApiResponse = /** status 200 Success. */ Blob;
export type ExportTaskReportApiArg = {
  /** Inclusive. */
  from: string;
  /** Exclusive. */
  to: string;
  unitId?: string;
  teamId?: string;
  format: SpreadsheetFormat;
  view?: 'rows' | 'unitTotals';
  distanceUnit?: 'kilometers' | 'miles';
};
export type SearchPresenceApiResponse = /** status 200 Success. */ Presence[];
export type SearchPresenceApiArg = {
  /** Inclusive. */
  from: string;
  /** Exclusive. */
  to: string;
  lat: number;
  lon: number;
  radiusM: number;
};
export type ExportTrackApiResponse = /** status 200 Success. */ Blob;
export type ExportTrackApiArg = {
  id: string;
  /** Inclusive. */
  from: string;
  /** Exclusive. */
  to: string;
};
export type SaveShiftApiResponse = /** status 200 Success. */ Shift;
export type SaveShiftApiArg = {
  id: string;
  shiftInput: ShiftInput;
};
export type ListShiftsApiResponse = /** status 200 Success. */ ShiftPage;
export type ListShiftsApiArg = {
  cursor?: string;
  limit?: number;
};
export type ListTasksApiResponse = /** status 200 Success. */ TaskPage;
export type ListTasksApiArg = {
  filter?: TaskFilter;
  unitId?: string;
  cursor?: string;
};
export type CreateTaskApiResponse = /** status 201 Success. */ Task;
export type CreateTaskApiArg = TaskInput;
export type GetTaskApiResponse = /** status 200 Success. */ Task;
export type GetTaskApiArg = string;
export type ChangeTaskStateApiResponse = /** status 200 Success. */ Task;
export type ChangeTaskStateApiArg = {
  id: string;
  taskChanges: TaskChanges;
};
export type EstimateArrivalApiResponse = /** status 200 Success. */ {
  estimate: ArrivalEstimate | null;
};
export type EstimateArrivalApiArg = string;
export type SuggestAssigneesApiResponse =
  /** status 200 Success. */ AssigneeSuggestion[];
export type SuggestAssigneesApiArg = {
  lat: number;
  lon: number;
};
export type ListTeamsApiResponse = /** status 200 Success. */ Team[];
export type ListTeamsApiArg = void;
export type CreateTeamApiResponse = /** status 201 Success. */ Team;
export type CreateTeamApiArg = TeamInput;
export type UpdateTeamApiResponse = /** status 200 Success. */ Team;
export type UpdateTeamApiArg = {
  id: string;
  teamChanges: TeamChanges;
};
export type RemoveTeamApiResponse = unknown;
export type RemoveTeamApiArg = string;
export type GetTrackApiResponse = /** status 200 Success. */ Track;
export type GetTrackApiArg = {
  id: string;
  /** Inclusive. */
  from: string;
  /** Exclusive. */
  to: string;
};
export type ListUnitsApiResponse = /** status 200 Success. */ Unit[];
export type ListUnitsApiArg = void;
export type AddUnitApiResponse = /** status 201 Success. */ Unit;
export type AddUnitApiArg = UnitInput;
export type ListArchivedUnitsApiResponse =
  /** status 200 Success. */ ArchivedUnit[];
export type ListArchivedUnitsApiArg = void;
export type GetUnitApiResponse = /** status 200 Success. */ Unit;
export type GetUnitApiArg = string;
export type RenameUnitApiResponse = /** status 200 Success. */ Unit;
export type RenameUnitApiArg = {
  id: string;
  unitChanges: UnitChanges;
};
export type RemoveUnitApiResponse = unknown;
export type RemoveUnitApiArg = string;
export type InviteUserApiResponse = /** status 201 Success. */ Invitation;
export type InviteUserApiArg = InvitationInput;
export type ListUsersApiResponse = /** status 200 Success. */ User[];
export type ListUsersApiArg = void;
export type UpdateUserApiResponse = /** status 200 Success. */ User;
export type UpdateUserApiArg = {
  id: string;
  userChanges: UserChanges;
};
export type ResetPasswordApiResponse = /** status 201 Success. */ Invitation;
export type ResetPasswordApiArg = string;
export type AlertKind =
  | 'geofenceEntered'
  | 'geofenceLeft'
  | 'unitOffline'
  | 'lowBattery'
  | 'taskOverdue';
export type Alert = {
  id: string;
  kind: AlertKind;
  occurredAt: string;
  isRead: boolean;
  unitId: string;
  unitName: string;
  geofenceName: string | null;
  taskId: string | null;
  taskTitle: string | null;
  batteryPct: number | null;
};
export type AlertPage = {
  alerts: Alert[];
  nextCursor: string | null;
};
export type ErrorBody = {
  code: string;
  message: string;
  /** Path of the request field that caused the error. */
  field?: string;
  /** Same value as the Retry-After header. */
  retryAfterS?: number;
};
export type AlertReadInput = {
  alertId: string;
  includesEarlier?: boolean;
};
export type AlertSettings = {
  geofenceEntered: boolean;
  geofenceLeft: boolean;
  unitOffline: boolean;
  lowBattery: boolean;
  taskOverdue: boolean;
};
export type AlertSettingsChanges = {
  geofenceEntered?: boolean;
  geofenceLeft?: boolean;
  unitOffline?: boolean;
  lowBattery?: boolean;
  taskOverdue?: boolean;
};
export type AuditAction =
  | 'detailViewed'
  | 'historyViewed'
  | 'trackExported'
  | 'reportViewed'
  | 'reportExported'
  | 'presenceSearched'
  | 'visitsViewed'
  | 'positionRequested'
  | 'userInvited'
  | 'userRenamed'
  | 'roleChanged'
  | 'userDeactivated'
  | 'userReactivated'
  | 'passwordReset'
  | 'unitAdded'
  | 'unitRenamed'
  | 'unitRemoved'
  | 'driverAssigned'
  | 'driverUnassigned'
  | 'deletionRequested'
  | 'deletionCompleted'
  | 'deletionRejected'
  | 'personalDataDownloaded'
  | 'timeZoneChanged'
  | 'noticeChanged'
  | 'retentionChanged';
export type AuditEvent = {
  id: string;
  action: AuditAction;
  occurredAt: string;
  /** Null for an operator command. */
  actorName: string | null;
  /** The unit or user acted on. Null for a company setting. */
  subjectName: string | null;
  /** True when a user acted on their own account. */
  isActorSubject: boolean;
};
export type AuditEventPage = {
  events: AuditEvent[];
  nextCursor: string | null;
};
export type Role = 'admin' | 'manager' | 'employee';
export type UserState = 'invited' | 'active' | 'deactivated';
export type User = {
  id: string;
  companyId: string;
  login: string;
  role: Role;
  displayName: string;
  unitId: string | null;
  state: UserState;
};
export type Company = {
  id: string;
  name: string;
  serviceStatus: 'active' | 'suspended';
  timeZone: string;
  createdAt: string;
};
export type Session = {
  user: User;
  company: Company;
};
export type ActivationInput = {
  activationCode: string;
  password: string;
};
export type TokenSession = {
  user: User;
  company: Company;
  token: string;
};
export type Credentials = {
  login: string;
  password: string;
};
export type ConsoleCredentials = {
  login: string;
  password: string;
  remember: boolean;
};
export type PasswordChangeInput = {
  currentPassword: string;
  newPassword: string;
};
export type UnitKind = 'employee' | 'vehicle';
export type PositionSource = 'app' | 'tracker' | 'network';
export type UnitStatus = 'moving' | 'stopped' | 'offline' | 'noFix';
export type Fix = {
  id: string;
  unitId: string;
  lat: number;
  lon: number;
  accuracyM: number;
  speedKmh: number | null;
  headingDeg: number | null;
  batteryPct: number | null;
  recordedAt: string;
  receivedAt: string;
  source: PositionSource;
  /** False for an approximate fix (accuracy over 500 m). In a page of fixes, also false for any other fix that the track omits. */
  isDrawn: boolean;
};
export type UnitPosition = {
  lat: number;
  lon: number;
  headingDeg: number | null;
  recordedAt: string;
  accuracyM: number;
};
export type SharingState = 'onShift' | 'paused' | 'offShift';
export type UnitSharing = {
  state: SharingState;
  shiftId: string | null;
  shiftStartedAt: string | null;
};
export type ConsentState = 'pending' | 'granted' | 'withdrawn';
export type UnitDriver = {
  userId: string;
  displayName: string;
};
export type Unit = {
  id: string;
  companyId: string;
  name: string;
  kind: UnitKind;
  source: PositionSource;
  deviceId: string | null;
  phoneNumber: string | null;
  status: UnitStatus;
  /** Without a newer fix, the unit is offline after this time. */
  offlineAt: string | null;
  lastFixId: string | null;
  lastFix: Fix | null;
  position: UnitPosition | null;
  sharing: UnitSharing | null;
  consentState: ConsentState | null;
  /** Null until the gateway accepts a consent request. */
  consentRequestedAt: string | null;
  /** A position request before this time gets a 429. */
  nextPositionRequestAt: string | null;
  /** The employee whose app is this unit, unless deactivated. */
  userId: string | null;
  driver: UnitDriver | null;
  teamId: string | null;
  /** When the unit was removed. */
  archivedAt: string | null;
  /** Increases with each change. Discard a copy whose version is lower than the cached one. */
  version: number;
};
export type Contact = {
  userId: string;
  displayName: string;
  role: Role;
  unitId: string | null;
};
export type ConversationMember = {
  userId: string;
  displayName: string;
  role: Role;
  unitId: string | null;
  isActive: boolean;
  readSequence: number;
  unreadCount: number;
};
export type MessageKind = 'text' | 'task' | 'taskCancellation';
export type MessagePreview = {
  /** Counts from 1 in each conversation, in commit order. Deleted messages leave gaps. */
  sequence: number;
  senderId: string;
  kind: MessageKind;
  text: string;
};
export type Conversation = {
  id: string;
  companyId: string;
  memberIds: string[];
  members: ConversationMember[];
  lastSequence: number;
  lastMessage: MessagePreview | null;
  lastMessageAt: string | null;
  /** Of two copies, the higher version is current. */
  version: number;
  /** When it grows, messages were deleted: discard cached ones. */
  purgeCount: number;
};
export type TaskState = 'sent' | 'accepted' | 'arrived' | 'done' | 'cancelled';
export type TaskTransition = {
  state: TaskState;
  userId: string;
  occurredAt: string;
};
export type Task = {
  id: string;
  unitId: string;
  /** The unit's name, when the task was sent to a vehicle. */
  vehicleName: string | null;
  assigneeId: string;
  assigneeName: string;
  createdBy: string;
  creatorName: string;
  conversationId: string;
  title: string;
  note: string | null;
  targetLat: number | null;
  targetLon: number | null;
  targetAddress: string | null;
  dueAt: string | null;
  state: TaskState;
  transitions: TaskTransition[];
  /** Of two copies of a task, the higher version is current. */
  version: number;
  createdAt: string;
  updatedAt: string;
};
export type Message = {
  id: string;
  conversationId: string;
  /** Counts from 1 in each conversation, in commit order. Deleted messages leave gaps. */
  sequence: number;
  senderId: string;
  kind: MessageKind;
  text: string;
  taskId: string | null;
  task: Task | null;
  sentAt: string;
  readBy: string[];
};
export type MessagePage = {
  conversation: Conversation;
  /** Oldest first, up to conversation.lastSequence. */
  messages: Message[];
  hasMore: boolean;
};
export type GroupMessageResult = {
  recipientCount: number;
  /** Units without an active user or driver. */
  skippedUnitIds: string[];
};
export type GroupMessageInput = {
  /** Created by the client, so that a resend is stored once. */
  id: string;
  unitIds: string[];
  text: string;
};
export type CompanySettings = {
  timeZone: string;
  noticeText: string | null;
  noticeVersion: number;
  retentionDays: number | null;
};
export type CompanySettingsChanges = {
  timeZone?: string;
  /** Null restores the clients' standard text. */
  noticeText?: string | null;
  /** Null keeps location history indefinitely. */
  retentionDays?: number | null;
};
export type TrackingNotice = {
  /** Null selects the clients' standard text. */
  text: string | null;
  version: number;
  isAcknowledged: boolean;
};
export type NoticeAcknowledgementInput = {
  version: number;
};
export type DriverInput = {
  userId: string;
};
export type DriverAssignment = {
  id: string;
  unitId: string;
  vehicleName: string;
  userId: string;
  driverName: string;
  startedAt: string;
  endedAt: string | null;
};
export type RejectionCode =
  | 'invalidRecord'
  | 'invalidCoordinates'
  | 'invalidAccuracy'
  | 'invalidTime'
  | 'timeInFuture'
  | 'timeTooOld'
  | 'unknownUnit'
  | 'unitRemoved'
  | 'companySuspended'
  | 'consentMissing'
  | 'sharingOff'
  | 'dataDeleted';
export type IngestResult = {
  acceptedCount: number;
  duplicateCount: number;
  rejected: {
    index: number;
    code: RejectionCode;
  }[];
};
export type FixInput = {
  lat: number;
  lon: number;
  accuracyM: number;
  /** Treated as unknown outside 0 to 1200. */
  speedKmh?: number | null;
  /** Treated as unknown outside 0 to 360. */
  headingDeg?: number | null;
  /** Treated as unknown outside 0 to 100. */
  batteryPct?: number | null;
  recordedAt: string;
};
export type FixBatch = {
  fixes: FixInput[];
};
export type FixPage = {
  fixes: Fix[];
  nextCursor: string | null;
};
export type TrackerRecord = {
  deviceId: string;
  lat: number;
  lon: number;
  /** Treated as unknown outside 0 to 1200. */
  speedKmh?: number | null;
  /** Treated as unknown outside 0 to 360. */
  headingDeg?: number | null;
  /** Treated as unknown outside 0 to 200. */
  satellites?: number | null;
  /** ISO 8601, epoch seconds or epoch milliseconds. */
  ts: string | number;
};
export type NetworkPosition = {
  phoneNumber: string;
  lat: number;
  lon: number;
  radiusM: number;
  /** ISO 8601, epoch seconds or epoch milliseconds. */
  ts: string | number;
};
export type ConsentReport = {
  phoneNumber: string;
  companyId: string;
  state: 'granted' | 'withdrawn';
};
export type MapBounds = {
  west: number;
  south: number;
  east: number;
  north: number;
};
export type MapInfo = {
  /** Changes with every import. Part of each tile URL. */
  version: string;
  bounds: MapBounds;
  maxZoom: number;
  attribution: string;
  importedAt: string;
};
export type MapStatus = {
  map: MapInfo | null;
};
export type ReverseGeocodeResult = {
  formattedAddress: string;
  precision: 'house' | 'street' | 'settlement' | 'landmark' | 'coordinates';
  /** The most specific part: street and number, street, settlement, landmark with its street, or coordinates. */
  name: string;
  settlement: string | null;
  isMapLoaded: boolean;
};
export type GeocodeResult = {
  formattedAddress: string;
  precision: 'house' | 'street' | 'settlement' | 'landmark' | 'coordinates';
  /** The most specific part: street and number, street, settlement, landmark with its street, or coordinates. */
  name: string;
  settlement: string | null;
  lat: number;
  lon: number;
  /** The query's house number, when the street lacks it. The position is then that of the closest number, if any. */
  unmappedHouseNumber?: string;
};
export type RoadRoute = {
  distanceM: number;
  durationS: number;
  /** Encoded polyline with 5 decimal places. */
  polyline: string;
};
export type Coordinates = {
  lat: number;
  lon: number;
};
export type GeofenceCircleInput = {
  type: 'circle';
  center: Coordinates;
  radiusM: number;
};
export type GeofencePolygonInput = {
  type: 'polygon';
  /** The vertices in order. The last one connects to the first. */
  points: Coordinates[];
};
export type GeofenceShape =
  | ({
      type: 'circle';
    } & GeofenceCircleInput)
  | ({
      type: 'polygon';
    } & GeofencePolygonInput);
export type Geofence = {
  id: string;
  name: string;
  address: string | null;
  shape: GeofenceShape;
  hasAlerts: boolean;
};
export type GeofenceInput = {
  name: string;
  address?: string | null;
  shape: GeofenceShape;
  hasAlerts?: boolean;
};
export type Visit = {
  id: string;
  unitId: string;
  unitName: string;
  unitKind: UnitKind;
  arrivedAt: string;
  lastSeenAt: string;
  /** Null while the visit is open, then equal to lastSeenAt. */
  departedAt: string | null;
};
export type GeofenceOccupancy = {
  geofenceId: string;
  unitCount: number;
};
export type SpreadsheetFormat = 'xlsx' | 'csv';
export type ImportRow = {
  rowNumber: number;
  name: string;
  source: PositionSource;
  /** The login, device id or E.164 phone number, by source. */
  identifier: string;
  role: Role | null;
  kind: UnitKind;
  teamName: string | null;
};
export type ImportColumn =
  'name' | 'login' | 'deviceId' | 'phoneNumber' | 'role' | 'kind' | 'team';
export type ImportErrorCode =
  | 'required'
  | 'tooShort'
  | 'tooLong'
  | 'invalidValue'
  | 'dateCell'
  | 'formulaError'
  | 'roundedNumber'
  | 'formattedNumber'
  | 'plusMissing'
  | 'identifierMissing'
  | 'multipleIdentifiers'
  | 'roleWithoutLogin'
  | 'vehicleWithLogin'
  | 'duplicate'
  | 'taken'
  | 'cellWithoutHeader'
  | 'unclosedQuote';
export type ImportError = {
  /** As a spreadsheet program shows it. */
  rowNumber: number;
  column: ImportColumn | null;
  /** The cell's text, truncated when long. */
  value: string;
  code: ImportErrorCode;
  /** For tooShort and tooLong. */
  lengthLimit: number | null;
  /** For duplicate: the first row with this value. */
  firstRowNumber: number | null;
};
export type ImportPreview = {
  validRows: ImportRow[];
  errors: ImportError[];
  newTeamNames: string[];
  ignoredColumnNames: string[];
  ignoredSheetNames: string[];
};
export type Invitation = {
  user: User;
  activationCode: string;
  expiresAt: string;
};
export type ImportResult = {
  invitations: Invitation[];
  trackerCount: number;
  basicPhoneCount: number;
  newTeamCount: number;
};
export type ActivationSheetInput = {
  format: SpreadsheetFormat;
  activationCodes: string[];
};
export type DeletionRequestState = 'pending' | 'done' | 'rejected';
export type DeletionRequest = {
  id: string;
  userId: string | null;
  /** Set instead of userId for a unit that has no user. */
  unitId: string | null;
  subjectName: string;
  requestedAt: string;
  dueAt: string;
  state: DeletionRequestState;
  note: string | null;
  resolvedAt: string | null;
};
export type DeletionRequestInput = {
  userId?: string;
  unitId?: string;
};
export type DeletionDecisionInput = {
  state: 'done' | 'rejected';
  note?: string;
};
export type ExportLink = {
  path: string;
  expiresAt: string;
};
export type RetentionPreview = {
  cutoffAt: string;
  fixCount: number;
  shiftCount: number;
};
export type ReportUnit = {
  id: string;
  name: string;
  kind: UnitKind;
  source: PositionSource;
  teamName: string | null;
  isArchived: boolean;
};
export type MileageRow = {
  unit: ReportUnit;
  /** The start of a day in the company's time zone. */
  dayStart: string;
  distanceM: number;
  movingTimeS: number;
  stopCount: number;
};
export type MileageTotals = {
  dayCount: number;
  distanceM: number;
  movingTimeS: number;
  stopCount: number;
};
export type MileageReport = {
  rows: MileageRow[];
  unitTotals: {
    unit: ReportUnit;
    totals: MileageTotals;
  }[];
  dayTotals: {
    /** The start of a day in the company's time zone. */
    dayStart: string;
    totals: MileageTotals;
  }[];
  totals: MileageTotals;
};
export type TimesheetRow = {
  unit: ReportUnit;
  /** The start of a day in the company's time zone. */
  dayStart: string;
  startedAt: string;
  /** Null while a shift is running. */
  endedAt: string | null;
  pausedTimeS: number;
  workedTimeS: number;
  /** True when the day has a part of a shift that the employee did not end. */
  hasAutomaticEnd: boolean;
};
export type TimesheetTotals = {
  dayCount: number;
  pausedTimeS: number;
  workedTimeS: number;
  automaticEndDayCount: number;
};
export type TimesheetReport = {
  rows: TimesheetRow[];
  unitTotals: {
    unit: ReportUnit;
    totals: TimesheetTotals;
  }[];
  dayTotals: {
    /** The start of a day in the company's time zone. */
    dayStart: string;
    totals: TimesheetTotals;
  }[];
  totals: TimesheetTotals;
};
export type VisitReportRow = {
  unit: ReportUnit;
  /** The start of a day in the company's time zone. */
  dayStart: string;
  id: string;
  geofenceId: string;
  geofenceName: string;
  arrivedAt: string;
  departedAt: string | null;
  /** The part of the visit that is inside the range. */
  durationS: number;
};
export type VisitTotals = {
  visitCount: number;
  geofenceCount: number;
  durationS: number;
};
export type VisitReport = {
  rows: VisitReportRow[];
  unitTotals: {
    unit: ReportUnit;
    totals: VisitTotals;
  }[];
  dayTotals: {
    /** The start of a day in the company's time zone. */
    dayStart: string;
    totals: VisitTotals;
  }[];
  totals: VisitTotals;
};
export type TaskOutcome =
  'onTime' | 'late' | 'done' | 'overdue' | 'open' | 'cancelled';
export type TaskReportRow = {
  unit: ReportUnit;
  /** The start of a day in the company's time zone. */
  dayStart: string;
  id: string;
  title: string;
  outcome: TaskOutcome;
  createdAt: string;
  dueAt: string | null;
  arrivedAt: string | null;
  doneAt: string | null;
  /** From createdAt to arrivedAt. */
  timeToArriveS: number | null;
};
export type TaskTotals = {
  taskCount: number;
  doneCount: number;
  onTimeCount: number;
  /** Late and overdue tasks. */
  lateCount: number;
  averageTimeToArriveS: number | null;
};
export type TaskReport = {
  rows: TaskReportRow[];
  unitTotals: {
    unit: ReportUnit;
    totals: TaskTotals;
  }[];
  dayTotals: {
    /** The start of a day in the company's time zone. */
    dayStart: string;
    totals: TaskTotals;
  }[];
  totals: TaskTotals;
};
export type Passage = {
  startedAt: string;
  endedAt: string;
  durationS: number;
  minDistanceM: number;
  /** False when the unit passed through. */
  hasStop: boolean;
};
export type Presence = {
  unit: ReportUnit;
  passages: Passage[];
};
export type Pause = {
  startedAt: string;
  endedAt: string | null;
};
export type Shift = {
  id: string;
  unitId: string;
  startedAt: string;
  endedAt: string | null;
  /** The employee did not end it: it reached 16 hours, a later shift started, or the unit or user was removed. */
  isEndedAutomatically: boolean;
  pauses: Pause[];
};
export type PauseInput = {
  startedAt: string;
  endedAt?: string | null;
};
export type ShiftInput = {
  startedAt: string;
  endedAt?: string | null;
  pauses?: PauseInput[];
};
export type TrackSummary = {
  distanceM: number;
  movingTimeS: number;
  stopCount: number;
};
export type SummarizedShift = {
  id: string;
  unitId: string;
  startedAt: string;
  endedAt: string | null;
  /** The employee did not end it: it reached 16 hours, a later shift started, or the unit or user was removed. */
  isEndedAutomatically: boolean;
  pauses: Pause[];
  /** The duration so far, less pauses. */
  sharingTimeS: number;
  summary: TrackSummary;
};
export type ShiftPage = {
  shifts: SummarizedShift[];
  nextCursor: string | null;
};
export type TaskPage = {
  tasks: Task[];
  nextCursor: string | null;
  openCount: number;
  overdueCount: number;
};
export type TaskFilter = 'open' | 'overdue' | 'closed';
export type TaskInput = {
  /** Created by the client, so that a retry creates one task. */
  id?: string;
  unitId: string;
  title: string;
  note?: string | null;
  targetLat?: number | null;
  targetLon?: number | null;
  targetAddress?: string | null;
  dueAt?: string | null;
};
export type TaskChanges = {
  state: TaskState;
  /** When the button was tapped. Clamped between the previous transition and now. */
  occurredAt?: string;
};
export type ArrivalEstimate = {
  arrivalAt: string;
  distanceM: number;
  /** arrivalAt is after dueAt. */
  isLate: boolean;
};
export type AssigneeSuggestion = {
  unitId: string;
  /** By road, or in a straight line when durationS is null. */
  distanceM: number;
  durationS: number | null;
  openTaskCount: number;
};
export type Team = {
  id: string;
  name: string;
};
export type TeamInput = {
  name: string;
  /** All members. A unit is in one team at most, so it leaves its previous team. */
  unitIds: string[];
};
export type TeamChanges = {
  name?: string;
  /** All members. A unit is in one team at most, so it leaves its previous team. */
  unitIds?: string[];
};
export type Address = {
  formattedAddress: string;
  precision: 'house' | 'street' | 'settlement' | 'landmark' | 'coordinates';
  /** The most specific part: street and number, street, settlement, landmark with its street, or coordinates. */
  name: string;
  settlement: string | null;
};
export type TrackStop = {
  startedAt: string;
  endedAt: string;
  durationS: number;
  lat: number;
  lon: number;
  address: Address | null;
  /** True when a leg follows. Otherwise endedAt is only when the unit was last seen there. */
  hasDeparted: boolean;
};
export type TimelineLeg = {
  type: 'leg';
  startedAt: string;
  endedAt: string;
  durationS: number;
  distanceM: number;
  /** An encoded polyline of precision 5. Across the antimeridian, its longitudes continue past ±180. */
  encodedLine: string;
  /** The peak speed in each of one or more equal intervals from startedAt to endedAt. */
  speedsKmh: number[];
};
export type TimelineStop = {
  type: 'stop';
  /** Index into the track's stops. */
  stopIndex: number;
};
export type TimelineGap = {
  type: 'gap';
  startedAt: string;
  endedAt: string;
  durationS: number;
  distanceM: number;
  /** An encoded polyline of precision 5. Across the antimeridian, its longitudes continue past ±180. */
  encodedLine: string;
};
export type TimelineBreak = {
  type: 'break';
  startedAt: string;
  endedAt: string;
  durationS: number;
  reason: 'paused' | 'offShift';
};
export type TimelineEntry =
  | ({
      type: 'leg';
    } & TimelineLeg)
  | ({
      type: 'stop';
    } & TimelineStop)
  | ({
      type: 'gap';
    } & TimelineGap)
  | ({
      type: 'break';
    } & TimelineBreak);
export type TrackPosition = {
  lat: number;
  lon: number;
  address: Address | null;
  recordedAt: string;
};
export type Track = {
  summary: TrackSummary;
  stops: TrackStop[];
  /** Covers firstPosition to lastPosition: each entry starts when the previous one ends. */
  timeline: TimelineEntry[];
  firstPosition: TrackPosition | null;
  lastPosition: TrackPosition | null;
};
export type TrackerInput = {
  name: string;
  kind: UnitKind;
  source: 'tracker';
  deviceId: string;
};
export type BasicPhoneInput = {
  name: string;
  kind: UnitKind;
  source: 'network';
  phoneNumber: string;
};
export type UnitInput =
  | ({
      source: 'tracker';
    } & TrackerInput)
  | ({
      source: 'network';
    } & BasicPhoneInput);
export type ArchivedUnit = {
  id: string;
  name: string;
  kind: UnitKind;
  source: PositionSource;
  deviceId: string | null;
  phoneNumber: string | null;
  archivedAt: string;
};
export type UnitChanges = {
  name: string;
};
export type InvitationInput = {
  login: string;
  displayName: string;
  role: Role;
};
export type UserChanges = {
  displayName?: string;
  role?: Role;
  isActive?: boolean;
};
export const {
  useListAlertsQuery,
  useCountUnreadAlertsQuery,
  useMarkAlertsReadMutation,
  useGetAlertSettingsQuery,
  useChangeAlertSettingsMutation,
  useListAuditEventsQuery,
  useListAccessEventsQuery,
  useActivateAccountMutation,
  useSignInMutation,
  useSignInToConsoleMutation,
  useGetConsoleSessionQuery,
  useUpdateConsoleSessionMutation,
  useSignOutMutation,
  useGetSessionQuery,
  useChangePasswordMutation,
  useRequestPositionMutation,
  useRequestConsentMutation,
  useListContactsQuery,
  useListConversationsQuery,
  useListMessagesQuery,
  useSendGroupMessageMutation,
  useGetCompanySettingsQuery,
  useUpdateCompanySettingsMutation,
  useGetTrackingNoticeQuery,
  useAcknowledgeTrackingNoticeMutation,
  useAssignDriverMutation,
  useUnassignDriverMutation,
  useListDriverAssignmentsQuery,
  useGetOwnVehicleQuery,
  useUploadFixesMutation,
  useListFixesQuery,
  useUploadTrackerRecordsMutation,
  useUploadNetworkPositionsMutation,
  useReportConsentMutation,
  useGetMapStatusQuery,
  useGetTileQuery,
  useReverseGeocodeQuery,
  useGeocodeQuery,
  useGetRoadRouteQuery,
  useListGeofencesQuery,
  useCreateGeofenceMutation,
  useReplaceGeofenceMutation,
  useRemoveGeofenceMutation,
  useListGeofenceVisitsQuery,
  useListGeofenceOccupancyQuery,
  useCheckHealthQuery,
  useGetServerTimeQuery,
  useDownloadImportTemplateQuery,
  usePreviewImportMutation,
  useImportFileMutation,
  useDownloadActivationSheetMutation,
  useRequestDeletionMutation,
  useListDeletionRequestsQuery,
  useResolveDeletionRequestMutation,
  useCreateExportLinkMutation,
  useDownloadPersonalDataQuery,
  usePreviewRetentionQuery,
  useGetMileageReportQuery,
  useExportMileageReportQuery,
  useGetTimesheetReportQuery,
  useExportTimesheetReportQuery,
  useGetVisitReportQuery,
  useExportVisitReportQuery,
  useGetTaskReportQuery,
  useExportTaskReportQuery,
  useSearchPresenceQuery,
  useExportTrackQuery,
  useSaveShiftMutation,
  useListShiftsQuery,
  useListTasksQuery,
  useCreateTaskMutation,
  useGetTaskQuery,
  useChangeTaskStateMutation,
  useEstimateArrivalQuery,
  useSuggestAssigneesQuery,
  useListTeamsQuery,
  useCreateTeamMutation,
  useUpdateTeamMutation,
  useRemoveTeamMutation,
  useGetTrackQuery,
  useListUnitsQuery,
  useAddUnitMutation,
  useListArchivedUnitsQuery,
  useGetUnitQuery,
  useRenameUnitMutation,
  useRemoveUnitMutation,
  useInviteUserMutation,
  useListUsersQuery,
  useUpdateUserMutation,
  useResetPasswordMutation,
} = injectedRtkApi;
