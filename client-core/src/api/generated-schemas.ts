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
    ErrorBody: {
      code: string;
      message: string;
      /** @description Path of the request field that caused the error. */
      field?: string;
      /** @description Same value as the Retry-After header. */
      retryAfterS?: number;
    };
    TokenSession: {
      user: components['schemas']['User'];
      company: components['schemas']['Company'];
      token: string;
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
