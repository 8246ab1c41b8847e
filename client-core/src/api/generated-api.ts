// Generated from server/openapi.json by "npm run generate".
import { baseApi as api } from './base-api';
export const addTagTypes = [
  'Audit',
  'Session',
  'Company',
  'Users',
  'Units',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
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
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetSessionApiResponse = /** status 200 Success. */ Session;
export type GetSessionApiArg = void;
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = PasswordChangeInput;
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
export type CheckHealthApiResponse = unknown;
export type CheckHealthApiArg = void;
export type GetServerTimeApiResponse = /** status 200 Success. */ {
  now: string;
};
export type GetServerTimeApiArg = void;
export type InviteUserApiResponse = /** status 201 Success. */ Invitation;
export type InviteUserApiArg = InvitationInput;
export type ListUsersApiResponse = /** status 200 Success. */ User[];
export type ListUsersApiArg = void;
export type ResetPasswordApiResponse = /** status 201 Success. */ Invitation;
export type ResetPasswordApiArg = string;
export type AuditAction =
  | 'detailViewed'
  | 'historyViewed'
  | 'trackExported'
  | 'reportViewed'
  | 'reportExported'
  | 'presenceSearched'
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
};
export type AuditEventPage = {
  events: AuditEvent[];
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
export type Invitation = {
  user: User;
  activationCode: string;
  expiresAt: string;
};
export type InvitationInput = {
  login: string;
  displayName: string;
  role: Role;
};
export const {
  useListAuditEventsQuery,
  useListAccessEventsQuery,
  useActivateAccountMutation,
  useSignInMutation,
  useSignInToConsoleMutation,
  useSignOutMutation,
  useGetSessionQuery,
  useChangePasswordMutation,
  useGetCompanySettingsQuery,
  useUpdateCompanySettingsMutation,
  useGetTrackingNoticeQuery,
  useAcknowledgeTrackingNoticeMutation,
  useCheckHealthQuery,
  useGetServerTimeQuery,
  useInviteUserMutation,
  useListUsersQuery,
  useResetPasswordMutation,
} = injectedRtkApi;
