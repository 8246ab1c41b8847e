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
    GroupMessageInput: {
      /**
       * Format: uuid
       * @description Created by the client, so that a resend is stored once.
       */
      id: string;
      unitIds: string[];
      text: string;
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
    MessageDelivery: {
      message: components['schemas']['Message'];
      conversation: components['schemas']['Conversation'];
    };
    Message: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      conversationId: string;
      /** @description Counts from 1 in each conversation, in commit order. Deleted messages leave gaps. */
      sequence: number;
      /** Format: uuid */
      senderId: string;
      kind: components['schemas']['MessageKind'];
      text: string;
      taskId: string | null;
      task: components['schemas']['Task'] | null;
      /** Format: date-time */
      sentAt: string;
      readBy: string[];
    };
    /**
     * @description For the two task kinds, the message's text is the task title.
     * @enum {string}
     */
    MessageKind: 'text' | 'task' | 'taskCancellation';
    Task: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      unitId: string;
      /** @description The unit's name, when the task was sent to a vehicle. */
      vehicleName: string | null;
      /** Format: uuid */
      assigneeId: string;
      assigneeName: string;
      /** Format: uuid */
      createdBy: string;
      creatorName: string;
      /** Format: uuid */
      conversationId: string;
      title: string;
      note: string | null;
      targetLat: number | null;
      targetLon: number | null;
      targetAddress: string | null;
      dueAt: string | null;
      state: components['schemas']['TaskState'];
      transitions: components['schemas']['TaskTransition'][];
      /** @description Of two copies of a task, the higher version is current. */
      version: number;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
    };
    /** @enum {string} */
    TaskState: 'sent' | 'accepted' | 'arrived' | 'done' | 'cancelled';
    TaskTransition: {
      state: components['schemas']['TaskState'];
      /** Format: uuid */
      userId: string;
      /** Format: date-time */
      occurredAt: string;
    };
    Conversation: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      companyId: string;
      memberIds: string[];
      members: components['schemas']['ConversationMember'][];
      lastSequence: number;
      lastMessage: components['schemas']['MessagePreview'] | null;
      lastMessageAt: string | null;
      /** @description Of two copies, the higher version is current. */
      version: number;
      /** @description When it grows, messages were deleted: discard cached ones. */
      purgeCount: number;
    };
    ConversationMember: {
      /** Format: uuid */
      userId: string;
      displayName: string;
      role: components['schemas']['Role'];
      unitId: string | null;
      isActive: boolean;
      readSequence: number;
      unreadCount: number;
    };
    /** @description The text is truncated. */
    MessagePreview: {
      /** @description Counts from 1 in each conversation, in commit order. Deleted messages leave gaps. */
      sequence: number;
      /** Format: uuid */
      senderId: string;
      kind: components['schemas']['MessageKind'];
      text: string;
      taskId: string | null;
    };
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
    MessageInput: {
      /**
       * Format: uuid
       * @description Created by the client, so that a resend is stored once.
       */
      id: string;
      /** Format: uuid */
      recipientId: string;
      text: string;
    };
    ReadMarkInput: {
      /** Format: uuid */
      conversationId: string;
      sequence: number;
    };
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
    Contact: {
      /** Format: uuid */
      userId: string;
      displayName: string;
      role: components['schemas']['Role'];
      unitId: string | null;
    };
    MessagePage: {
      conversation: components['schemas']['ConversationOutput'];
      /** @description Oldest first, up to conversation.lastSequence. */
      messages: components['schemas']['MessageOutput'][];
      hasMore: boolean;
    };
    GroupMessageResult: {
      recipientCount: number;
      /** @description Units without an active user or driver. */
      skippedUnitIds: string[];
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
    /** @description `map` is null before an import. */
    MapStatus: {
      map: components['schemas']['MapInfo'] | null;
    };
    MapInfo: {
      /**
       * Format: uuid
       * @description Changes with every import. Part of each tile URL.
       */
      version: string;
      bounds: components['schemas']['MapBounds'];
      maxZoom: number;
      attribution: string;
      /** Format: date-time */
      importedAt: string;
    };
    MapBounds: {
      west: number;
      south: number;
      east: number;
      north: number;
    };
    ReverseGeocodeResult: {
      formattedAddress: string;
      /** @enum {string} */
      precision: 'house' | 'street' | 'settlement' | 'coordinates';
      /** @description The most specific part: street and number, street, settlement or coordinates. */
      name: string;
      settlement: string | null;
      isMapLoaded: boolean;
    };
    GeocodeResult: {
      formattedAddress: string;
      /** @enum {string} */
      precision: 'house' | 'street' | 'settlement' | 'coordinates';
      /** @description The most specific part: street and number, street, settlement or coordinates. */
      name: string;
      settlement: string | null;
      lat: number;
      lon: number;
    };
    RoadRoute: {
      distanceM: number;
      durationS: number;
      /** @description Encoded polyline with 5 decimal places. */
      polyline: string;
    };
    Invitation: {
      user: components['schemas']['User'];
      activationCode: string;
      /** Format: date-time */
      expiresAt: string;
    };
    ConversationOutput: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      companyId: string;
      memberIds: string[];
      members: components['schemas']['ConversationMemberOutput'][];
      lastSequence: number;
      lastMessage: components['schemas']['MessagePreviewOutput'] | null;
      lastMessageAt: string | null;
      /** @description Of two copies, the higher version is current. */
      version: number;
      /** @description When it grows, messages were deleted: discard cached ones. */
      purgeCount: number;
    };
    ConversationMemberOutput: {
      /** Format: uuid */
      userId: string;
      displayName: string;
      role: components['schemas']['Role'];
      unitId: string | null;
      isActive: boolean;
      readSequence: number;
      unreadCount: number;
    };
    /** @description The text is truncated. */
    MessagePreviewOutput: {
      /** @description Counts from 1 in each conversation, in commit order. Deleted messages leave gaps. */
      sequence: number;
      /** Format: uuid */
      senderId: string;
      kind: components['schemas']['MessageKind'];
      text: string;
      taskId: string | null;
    };
    MessageOutput: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      conversationId: string;
      /** @description Counts from 1 in each conversation, in commit order. Deleted messages leave gaps. */
      sequence: number;
      /** Format: uuid */
      senderId: string;
      kind: components['schemas']['MessageKind'];
      text: string;
      taskId: string | null;
      task: components['schemas']['TaskOutput'] | null;
      /** Format: date-time */
      sentAt: string;
      readBy: string[];
    };
    TaskOutput: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      unitId: string;
      /** @description The unit's name, when the task was sent to a vehicle. */
      vehicleName: string | null;
      /** Format: uuid */
      assigneeId: string;
      assigneeName: string;
      /** Format: uuid */
      createdBy: string;
      creatorName: string;
      /** Format: uuid */
      conversationId: string;
      title: string;
      note: string | null;
      targetLat: number | null;
      targetLon: number | null;
      targetAddress: string | null;
      dueAt: string | null;
      state: components['schemas']['TaskState'];
      transitions: components['schemas']['TaskTransitionOutput'][];
      /** @description Of two copies of a task, the higher version is current. */
      version: number;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
    };
    TaskTransitionOutput: {
      state: components['schemas']['TaskState'];
      /** Format: uuid */
      userId: string;
      /** Format: date-time */
      occurredAt: string;
    };
    MessageDeliveryOutput: {
      message: components['schemas']['MessageOutput'];
      conversation: components['schemas']['ConversationOutput'];
    };
    MessageInputOutput: {
      /**
       * Format: uuid
       * @description Created by the client, so that a resend is stored once.
       */
      id: string;
      /** Format: uuid */
      recipientId: string;
      text: string;
    };
    ReadMarkInputOutput: {
      /** Format: uuid */
      conversationId: string;
      sequence: number;
    };
    /** @description Socket.IO events that the server emits. */
    ServerEvents: {
      'message:new': components['schemas']['MessageDeliveryOutput'];
      'message:read': components['schemas']['ConversationOutput'];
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
    ClientEvents: {
      'message:send': {
        payload: components['schemas']['MessageInputOutput'];
        result: components['schemas']['MessageDeliveryOutput'];
      };
      'message:read': {
        payload: components['schemas']['ReadMarkInputOutput'];
        result: components['schemas']['ConversationOutput'];
      };
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
