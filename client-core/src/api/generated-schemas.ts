// Generated from server/openapi.json by "npm run generate".
export type paths = Record<string, never>;
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    ActivationInput: {
      activationCode: string;
      password: string;
    };
    Credentials: {
      login: string;
      password: string;
    };
    ConsoleCredentials: {
      login: string;
      password: string;
      remember: boolean;
    };
    PasswordChangeInput: {
      currentPassword: string;
      newPassword: string;
    };
    CompanySettingsChanges: {
      timeZone?: string;
      /** @description Null restores the clients' standard text. */
      noticeText?: string | null;
      /** @description Null keeps location history indefinitely. */
      retentionDays?: number | null;
    };
    NoticeAcknowledgementInput: {
      version: number;
    };
    InvitationInput: {
      login: string;
      displayName: string;
      role: components['schemas']['Role'];
    };
    /** @enum {string} */
    Role: 'admin' | 'manager' | 'employee';
    /** @enum {string} */
    ResourceTag:
      | 'Alerts'
      | 'AlertSettings'
      | 'Audit'
      | 'Company'
      | 'Conversations'
      | 'DeletionRequests'
      | 'Drivers'
      | 'Geo'
      | 'Geofences'
      | 'Messages'
      | 'Reports'
      | 'Session'
      | 'Shifts'
      | 'Tasks'
      | 'Teams'
      | 'Tracks'
      | 'Units'
      | 'Users'
      | 'Visits';
    AuditEventPage: {
      events: components['schemas']['AuditEvent'][];
      nextCursor: string | null;
    };
    AuditEvent: {
      id: string;
      action: components['schemas']['AuditAction'];
      /** Format: date-time */
      occurredAt: string;
      /** @description Null for an operator command. */
      actorName: string | null;
      /** @description The unit or user acted on. Null for a company setting. */
      subjectName: string | null;
    };
    /** @enum {string} */
    AuditAction:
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
    ErrorBody: {
      code: string;
      message: string;
      /** @description Path of the request field that caused the error. */
      field?: string;
      /** @description Same value as the Retry-After header. */
      retryAfterS?: number;
    };
    Session: {
      user: components['schemas']['User'];
      company: components['schemas']['Company'];
    };
    User: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      companyId: string;
      login: string;
      role: components['schemas']['Role'];
      displayName: string;
      unitId: string | null;
      state: components['schemas']['UserState'];
    };
    /**
     * @description A password reset returns a user to invited.
     * @enum {string}
     */
    UserState: 'invited' | 'active' | 'deactivated';
    Company: {
      /** Format: uuid */
      id: string;
      name: string;
      /** @enum {string} */
      serviceStatus: 'active' | 'suspended';
      timeZone: string;
      /** Format: date-time */
      createdAt: string;
    };
    TokenSession: {
      user: components['schemas']['User'];
      company: components['schemas']['Company'];
      token: string;
    };
    CompanySettings: {
      timeZone: string;
      noticeText: string | null;
      noticeVersion: number;
      retentionDays: number | null;
    };
    TrackingNotice: {
      /** @description Null selects the clients' standard text. */
      text: string | null;
      version: number;
      isAcknowledged: boolean;
    };
    Invitation: {
      user: components['schemas']['User'];
      activationCode: string;
      /** Format: date-time */
      expiresAt: string;
    };
    /** @description Socket.IO events that the server emits. */
    ServerEvents: {
      /** @description Responses of the routes with these tags are stale. */
      'resource:change': {
        tags: components['schemas']['ResourceTag'][];
      };
      /** @description Every cached response is stale. With isPurgeRequired, data was deleted: discard the cache before refetching. */
      'cache:resync': {
        isPurgeRequired: boolean;
      };
    };
    /** @description Socket.IO events that a client emits. The acknowledgement is {result} or {status, error}. */
    ClientEvents: Record<string, never>;
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
