// Generated from server/openapi.json by "npm run generate".
import { baseApi as api } from './base-api';
export const addTagTypes = [
  'Audit',
  'Session',
  'Company',
  'Users',
  'Conversations',
  'Messages',
  'Geo',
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
export type ListContactsApiResponse = /** status 200 Success. */ Contact[];
export type ListContactsApiArg = void;
export type ListConversationsApiResponse =
  /** status 200 Success. */ ConversationOutput[];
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
export type GetMapStatusApiResponse = /** status 200 Success. */ MapStatus;
export type GetMapStatusApiArg = void;
export type GetTileApiResponse = /** status 200 Success. */ Blob;
export type GetTileApiArg = {
  version: string;
  z?: number;
  x?: number;
  y?: number;
};
export type ReverseGeocodeApiResponse =
  /** status 200 Success. */ ReverseGeocodeResult;
export type ReverseGeocodeApiArg = {
  lat?: number;
  lon?: number;
};
export type GeocodeApiResponse = /** status 200 Success. */ GeocodeResult[];
export type GeocodeApiArg = string;
export type GetRoadRouteApiResponse = /** status 200 Success. */ RoadRoute;
export type GetRoadRouteApiArg = {
  fromLat?: number;
  fromLon?: number;
  toLat?: number;
  toLon?: number;
};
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
export type Contact = {
  userId: string;
  displayName: string;
  role: Role;
  unitId: string | null;
};
export type ConversationMemberOutput = {
  userId: string;
  displayName: string;
  role: Role;
  unitId: string | null;
  isActive: boolean;
  readSequence: number;
  unreadCount: number;
};
export type MessageKind = 'text' | 'task' | 'taskCancellation';
export type MessagePreviewOutput = {
  /** Counts from 1 in each conversation, in commit order. Deleted messages leave gaps. */
  sequence: number;
  senderId: string;
  kind: MessageKind;
  text: string;
  taskId: string | null;
};
export type ConversationOutput = {
  id: string;
  companyId: string;
  memberIds: string[];
  members: ConversationMemberOutput[];
  lastSequence: number;
  lastMessage: MessagePreviewOutput | null;
  lastMessageAt: string | null;
  /** Of two copies, the higher version is current. */
  version: number;
  /** When it grows, messages were deleted: discard cached ones. */
  purgeCount: number;
};
export type TaskState = 'sent' | 'accepted' | 'arrived' | 'done' | 'cancelled';
export type TaskTransitionOutput = {
  state: TaskState;
  userId: string;
  occurredAt: string;
};
export type TaskOutput = {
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
  transitions: TaskTransitionOutput[];
  /** Of two copies of a task, the higher version is current. */
  version: number;
  createdAt: string;
  updatedAt: string;
};
export type MessageOutput = {
  id: string;
  conversationId: string;
  /** Counts from 1 in each conversation, in commit order. Deleted messages leave gaps. */
  sequence: number;
  senderId: string;
  kind: MessageKind;
  text: string;
  taskId: string | null;
  task: TaskOutput | null;
  sentAt: string;
  readBy: string[];
};
export type MessagePage = {
  conversation: ConversationOutput;
  /** Oldest first, up to conversation.lastSequence. */
  messages: MessageOutput[];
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
  precision: 'house' | 'street' | 'settlement' | 'coordinates';
  /** The most specific part: street and number, street, settlement or coordinates. */
  name: string;
  settlement: string | null;
  isMapLoaded: boolean;
};
export type GeocodeResult = {
  formattedAddress: string;
  precision: 'house' | 'street' | 'settlement' | 'coordinates';
  /** The most specific part: street and number, street, settlement or coordinates. */
  name: string;
  settlement: string | null;
  lat: number;
  lon: number;
};
export type RoadRoute = {
  distanceM: number;
  durationS: number;
  /** Encoded polyline with 5 decimal places. */
  polyline: string;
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
  useListContactsQuery,
  useListConversationsQuery,
  useListMessagesQuery,
  useSendGroupMessageMutation,
  useGetCompanySettingsQuery,
  useUpdateCompanySettingsMutation,
  useGetTrackingNoticeQuery,
  useAcknowledgeTrackingNoticeMutation,
  useGetMapStatusQuery,
  useGetTileQuery,
  useReverseGeocodeQuery,
  useGeocodeQuery,
  useGetRoadRouteQuery,
  useCheckHealthQuery,
  useGetServerTimeQuery,
  useInviteUserMutation,
  useListUsersQuery,
  useResetPasswordMutation,
} = injectedRtkApi;
