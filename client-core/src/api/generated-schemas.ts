// Generated from server/openapi.json by "npm run generate".
export type paths = Record<string, never>;
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    AlertReadInput: {
      alertId: string;
      /** @default false */
      includesEarlier?: boolean;
    };
    AlertSettingsChanges: {
      geofenceEntered?: boolean;
      geofenceLeft?: boolean;
      unitOffline?: boolean;
      lowBattery?: boolean;
      taskOverdue?: boolean;
    };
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
    DriverInput: {
      /** Format: uuid */
      userId: string;
    };
    FixBatch: {
      fixes: components['schemas']['FixInput'][];
    };
    FixInput: {
      lat: number;
      lon: number;
      accuracyM: number;
      /** @description Treated as unknown outside 0 to 1200. */
      speedKmh?: number | null;
      /** @description Treated as unknown outside 0 to 360. */
      headingDeg?: number | null;
      /** @description Treated as unknown outside 0 to 100. */
      batteryPct?: number | null;
      /** Format: date-time */
      recordedAt: string;
    };
    TrackerRecord: {
      deviceId: string;
      lat: number;
      lon: number;
      /** @description Treated as unknown outside 0 to 1200. */
      speedKmh?: number | null;
      /** @description Treated as unknown outside 0 to 360. */
      headingDeg?: number | null;
      /** @description Treated as unknown outside 0 to 200. */
      satellites?: number | null;
      /** @description ISO 8601, epoch seconds or epoch milliseconds. */
      ts: string | number;
    };
    NetworkPosition: {
      phoneNumber: string;
      lat: number;
      lon: number;
      radiusM: number;
      /** @description ISO 8601, epoch seconds or epoch milliseconds. */
      ts: string | number;
    };
    ConsentReport: {
      phoneNumber: string;
      /** Format: uuid */
      companyId: string;
      /** @enum {string} */
      state: 'granted' | 'withdrawn';
    };
    GeofenceInput: {
      name: string;
      address?: string | null;
      shape: components['schemas']['GeofenceShape'];
      /** @default true */
      hasAlerts?: boolean;
    };
    GeofenceShape:
      | components['schemas']['GeofenceCircleInput']
      | components['schemas']['GeofencePolygonInput'];
    GeofenceCircleInput: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'circle';
      center: components['schemas']['Coordinates'];
      radiusM: number;
    };
    Coordinates: {
      lat: number;
      lon: number;
    };
    GeofencePolygonInput: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'polygon';
      /** @description The vertices in order. The last one connects to the first. */
      points: components['schemas']['Coordinates'][];
    };
    /** @enum {string} */
    SpreadsheetFormat: 'xlsx' | 'csv';
    ActivationSheetInput: {
      format: components['schemas']['SpreadsheetFormat'];
      activationCodes: string[];
    };
    /** @description Empty for the caller's own data. An admin can name a user or a unit. */
    DeletionRequestInput: {
      /** Format: uuid */
      userId?: string;
      /** Format: uuid */
      unitId?: string;
    };
    DeletionDecisionInput: {
      /** @enum {string} */
      state: 'done' | 'rejected';
      note?: string;
    };
    ShiftInput: {
      /** Format: date-time */
      startedAt: string;
      endedAt?: string | null;
      pauses?: components['schemas']['PauseInput'][];
    };
    PauseInput: {
      /** Format: date-time */
      startedAt: string;
      endedAt?: string | null;
    };
    /**
     * @description Open and overdue tasks are sorted by due time. Closed (done or cancelled) tasks are sorted newest first.
     * @enum {string}
     */
    TaskFilter: 'open' | 'overdue' | 'closed';
    TaskInput: {
      /**
       * Format: uuid
       * @description Created by the client, so that a retry creates one task.
       */
      id?: string;
      /** Format: uuid */
      unitId: string;
      title: string;
      note?: string | null;
      targetLat?: number | null;
      targetLon?: number | null;
      targetAddress?: string | null;
      dueAt?: string | null;
    };
    TaskChanges: {
      state: components['schemas']['TaskState'];
      /**
       * Format: date-time
       * @description When the button was tapped. Clamped between the previous transition and now.
       */
      occurredAt?: string;
    };
    /** @enum {string} */
    TaskState: 'sent' | 'accepted' | 'arrived' | 'done' | 'cancelled';
    TeamInput: {
      name: string;
      /** @description All members. A unit is in one team at most, so it leaves its previous team. */
      unitIds: string[];
    };
    TeamChanges: {
      name?: string;
      /** @description All members. A unit is in one team at most, so it leaves its previous team. */
      unitIds?: string[];
    };
    UnitInput:
      | components['schemas']['TrackerInput']
      | components['schemas']['BasicPhoneInput'];
    TrackerInput: {
      name: string;
      kind: components['schemas']['UnitKind'];
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      source: 'tracker';
      deviceId: string;
    };
    /** @enum {string} */
    UnitKind: 'employee' | 'vehicle';
    BasicPhoneInput: {
      name: string;
      kind: components['schemas']['UnitKind'];
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      source: 'network';
      phoneNumber: string;
    };
    UnitChanges: {
      name: string;
    };
    InvitationInput: {
      login: string;
      displayName: string;
      role: components['schemas']['Role'];
    };
    /** @enum {string} */
    Role: 'admin' | 'manager' | 'employee';
    UserChanges: {
      displayName?: string;
      role?: components['schemas']['Role'];
      isActive?: boolean;
    };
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
    Unit: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      companyId: string;
      name: string;
      kind: components['schemas']['UnitKind'];
      source: components['schemas']['PositionSource'];
      deviceId: string | null;
      phoneNumber: string | null;
      status: components['schemas']['UnitStatus'];
      /** @description Without a newer fix, the unit is offline after this time. */
      offlineAt: string | null;
      lastFixId: string | null;
      lastFix: components['schemas']['Fix'] | null;
      position: components['schemas']['UnitPosition'] | null;
      sharing: components['schemas']['UnitSharing'] | null;
      consentState: components['schemas']['ConsentState'] | null;
      /** @description Null until the gateway accepts a consent request. */
      consentRequestedAt: string | null;
      /** @description A position request before this time gets a 429. */
      nextPositionRequestAt: string | null;
      /** @description The employee whose app is this unit, unless deactivated. */
      userId: string | null;
      driver: components['schemas']['UnitDriver'] | null;
      teamId: string | null;
      /** @description When the unit was removed. */
      archivedAt: string | null;
      /** @description Increases with each change. Discard a copy whose version is lower than the cached one. */
      version: number;
    };
    /** @enum {string} */
    PositionSource: 'app' | 'tracker' | 'network';
    /** @enum {string} */
    UnitStatus: 'moving' | 'stopped' | 'offline' | 'noFix';
    Fix: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      unitId: string;
      lat: number;
      lon: number;
      accuracyM: number;
      speedKmh: number | null;
      headingDeg: number | null;
      batteryPct: number | null;
      /** Format: date-time */
      recordedAt: string;
      /** Format: date-time */
      receivedAt: string;
      source: components['schemas']['PositionSource'];
      /** @description False for an approximate fix (accuracy over 500 m). In a page of fixes, also false for any other fix that the track omits. */
      isDrawn: boolean;
    };
    /** @description The last drawn fix. */
    UnitPosition: {
      lat: number;
      lon: number;
      headingDeg: number | null;
      /** Format: date-time */
      recordedAt: string;
      accuracyM: number;
    };
    /** @description Only for the source app. */
    UnitSharing: {
      state: components['schemas']['SharingState'];
      shiftId: string | null;
      shiftStartedAt: string | null;
    };
    /** @enum {string} */
    SharingState: 'onShift' | 'paused' | 'offShift';
    /**
     * @description Only for the source network.
     * @enum {string}
     */
    ConsentState: 'pending' | 'granted' | 'withdrawn';
    UnitDriver: {
      /** Format: uuid */
      userId: string;
      displayName: string;
    };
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
    AlertPage: {
      alerts: components['schemas']['Alert'][];
      nextCursor: string | null;
    };
    Alert: {
      id: string;
      kind: components['schemas']['AlertKind'];
      /** Format: date-time */
      occurredAt: string;
      isRead: boolean;
      /** Format: uuid */
      unitId: string;
      unitName: string;
      geofenceName: string | null;
      taskId: string | null;
      taskTitle: string | null;
      batteryPct: number | null;
    };
    /** @enum {string} */
    AlertKind:
      | 'geofenceEntered'
      | 'geofenceLeft'
      | 'unitOffline'
      | 'lowBattery'
      | 'taskOverdue';
    ErrorBody: {
      code: string;
      message: string;
      /** @description Path of the request field that caused the error. */
      field?: string;
      /** @description Same value as the Retry-After header. */
      retryAfterS?: number;
    };
    AlertSettings: {
      geofenceEntered: boolean;
      geofenceLeft: boolean;
      unitOffline: boolean;
      lowBattery: boolean;
      taskOverdue: boolean;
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
      /** @description True when a user acted on their own account. */
      isActorSubject: boolean;
    };
    /** @enum {string} */
    AuditAction:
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
      conversation: components['schemas']['Conversation'];
      /** @description Oldest first, up to conversation.lastSequence. */
      messages: components['schemas']['Message'][];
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
    DriverAssignment: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      unitId: string;
      vehicleName: string;
      /** Format: uuid */
      userId: string;
      driverName: string;
      /** Format: date-time */
      startedAt: string;
      endedAt: string | null;
    };
    /** @description Each record is accepted, a duplicate or rejected. */
    IngestResult: {
      acceptedCount: number;
      duplicateCount: number;
      rejected: {
        index: number;
        code: components['schemas']['RejectionCode'];
      }[];
    };
    /** @enum {string} */
    RejectionCode:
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
    FixPage: {
      fixes: components['schemas']['Fix'][];
      nextCursor: string | null;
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
      precision: 'house' | 'street' | 'settlement' | 'landmark' | 'coordinates';
      /** @description The most specific part: street and number, street, settlement, landmark with its street, or coordinates. */
      name: string;
      settlement: string | null;
      isMapLoaded: boolean;
    };
    GeocodeResult: {
      formattedAddress: string;
      /** @enum {string} */
      precision: 'house' | 'street' | 'settlement' | 'landmark' | 'coordinates';
      /** @description The most specific part: street and number, street, settlement, landmark with its street, or coordinates. */
      name: string;
      settlement: string | null;
      lat: number;
      lon: number;
      /** @description The query's house number, when the street lacks it. The position is then that of the closest number, if any. */
      unmappedHouseNumber?: string;
    };
    RoadRoute: {
      distanceM: number;
      durationS: number;
      /** @description Encoded polyline with 5 decimal places. */
      polyline: string;
    };
    Geofence: {
      /** Format: uuid */
      id: string;
      name: string;
      address: string | null;
      shape: components['schemas']['GeofenceShape'];
      hasAlerts: boolean;
    };
    Visit: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      unitId: string;
      unitName: string;
      unitKind: components['schemas']['UnitKind'];
      /** Format: date-time */
      arrivedAt: string;
      /** Format: date-time */
      lastSeenAt: string;
      /** @description Null while the visit is open, then equal to lastSeenAt. */
      departedAt: string | null;
    };
    GeofenceOccupancy: {
      /** Format: uuid */
      geofenceId: string;
      unitCount: number;
    };
    ImportPreview: {
      validRows: components['schemas']['ImportRow'][];
      errors: components['schemas']['ImportError'][];
      newTeamNames: string[];
      ignoredColumnNames: string[];
      ignoredSheetNames: string[];
    };
    /** @description A row with the source app is an invitation, and only it has a role. */
    ImportRow: {
      rowNumber: number;
      name: string;
      source: components['schemas']['PositionSource'];
      /** @description The login, device id or E.164 phone number, by source. */
      identifier: string;
      role: components['schemas']['Role'] | null;
      kind: components['schemas']['UnitKind'];
      teamName: string | null;
    };
    ImportError: {
      /** @description As a spreadsheet program shows it. */
      rowNumber: number;
      column: components['schemas']['ImportColumn'] | null;
      /** @description The cell's text, truncated when long. */
      value: string;
      code: components['schemas']['ImportErrorCode'];
      /** @description For tooShort and tooLong. */
      lengthLimit: number | null;
      /** @description For duplicate: the first row with this value. */
      firstRowNumber: number | null;
    };
    /** @enum {string} */
    ImportColumn:
      'name' | 'login' | 'deviceId' | 'phoneNumber' | 'role' | 'kind' | 'team';
    /** @enum {string} */
    ImportErrorCode:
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
    ImportResult: {
      invitations: components['schemas']['Invitation'][];
      trackerCount: number;
      basicPhoneCount: number;
      newTeamCount: number;
    };
    Invitation: {
      user: components['schemas']['User'];
      activationCode: string;
      /** Format: date-time */
      expiresAt: string;
    };
    DeletionRequest: {
      /** Format: uuid */
      id: string;
      userId: string | null;
      /** @description Set instead of userId for a unit that has no user. */
      unitId: string | null;
      subjectName: string;
      /** Format: date-time */
      requestedAt: string;
      /** Format: date-time */
      dueAt: string;
      state: components['schemas']['DeletionRequestState'];
      note: string | null;
      resolvedAt: string | null;
    };
    /** @enum {string} */
    DeletionRequestState: 'pending' | 'done' | 'rejected';
    ExportLink: {
      path: string;
      /** Format: date-time */
      expiresAt: string;
    };
    RetentionPreview: {
      /** Format: date-time */
      cutoffAt: string;
      fixCount: number;
      shiftCount: number;
    };
    MileageReport: {
      rows: components['schemas']['MileageRow'][];
      unitTotals: {
        unit: components['schemas']['ReportUnit'];
        totals: components['schemas']['MileageTotals'];
      }[];
      dayTotals: {
        /**
         * Format: date-time
         * @description The start of a day in the company's time zone.
         */
        dayStart: string;
        totals: components['schemas']['MileageTotals'];
      }[];
      totals: components['schemas']['MileageTotals'];
    };
    MileageRow: {
      unit: components['schemas']['ReportUnit'];
      /**
       * Format: date-time
       * @description The start of a day in the company's time zone.
       */
      dayStart: string;
      distanceM: number;
      movingTimeS: number;
      stopCount: number;
    };
    ReportUnit: {
      /** Format: uuid */
      id: string;
      name: string;
      kind: components['schemas']['UnitKind'];
      source: components['schemas']['PositionSource'];
      teamName: string | null;
      isArchived: boolean;
    };
    MileageTotals: {
      dayCount: number;
      distanceM: number;
      movingTimeS: number;
      stopCount: number;
    };
    TimesheetReport: {
      rows: components['schemas']['TimesheetRow'][];
      unitTotals: {
        unit: components['schemas']['ReportUnit'];
        totals: components['schemas']['TimesheetTotals'];
      }[];
      dayTotals: {
        /**
         * Format: date-time
         * @description The start of a day in the company's time zone.
         */
        dayStart: string;
        totals: components['schemas']['TimesheetTotals'];
      }[];
      totals: components['schemas']['TimesheetTotals'];
    };
    TimesheetRow: {
      unit: components['schemas']['ReportUnit'];
      /**
       * Format: date-time
       * @description The start of a day in the company's time zone.
       */
      dayStart: string;
      /** Format: date-time */
      startedAt: string;
      /** @description Null while a shift is running. */
      endedAt: string | null;
      pausedTimeS: number;
      workedTimeS: number;
      /** @description True when the day has a part of a shift that the employee did not end. */
      hasAutomaticEnd: boolean;
    };
    TimesheetTotals: {
      dayCount: number;
      pausedTimeS: number;
      workedTimeS: number;
      automaticEndDayCount: number;
    };
    VisitReport: {
      rows: components['schemas']['VisitReportRow'][];
      unitTotals: {
        unit: components['schemas']['ReportUnit'];
        totals: components['schemas']['VisitTotals'];
      }[];
      dayTotals: {
        /**
         * Format: date-time
         * @description The start of a day in the company's time zone.
         */
        dayStart: string;
        totals: components['schemas']['VisitTotals'];
      }[];
      totals: components['schemas']['VisitTotals'];
    };
    VisitReportRow: {
      unit: components['schemas']['ReportUnit'];
      /**
       * Format: date-time
       * @description The start of a day in the company's time zone.
       */
      dayStart: string;
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      geofenceId: string;
      geofenceName: string;
      /** Format: date-time */
      arrivedAt: string;
      departedAt: string | null;
      /** @description The part of the visit that is inside the range. */
      durationS: number;
    };
    VisitTotals: {
      visitCount: number;
      geofenceCount: number;
      durationS: number;
    };
    TaskReport: {
      rows: components['schemas']['TaskReportRow'][];
      unitTotals: {
        unit: components['schemas']['ReportUnit'];
        totals: components['schemas']['TaskTotals'];
      }[];
      dayTotals: {
        /**
         * Format: date-time
         * @description The start of a day in the company's time zone.
         */
        dayStart: string;
        totals: components['schemas']['TaskTotals'];
      }[];
      totals: components['schemas']['TaskTotals'];
    };
    TaskReportRow: {
      unit: components['schemas']['ReportUnit'];
      /**
       * Format: date-time
       * @description The start of a day in the company's time zone.
       */
      dayStart: string;
      /** Format: uuid */
      id: string;
      title: string;
      outcome: components['schemas']['TaskOutcome'];
      /** Format: date-time */
      createdAt: string;
      dueAt: string | null;
      arrivedAt: string | null;
      doneAt: string | null;
      /** @description From createdAt to arrivedAt. */
      timeToArriveS: number | null;
    };
    /**
     * @description `done` is a finished task that had no due time.
     * @enum {string}
     */
    TaskOutcome: 'onTime' | 'late' | 'done' | 'overdue' | 'open' | 'cancelled';
    TaskTotals: {
      taskCount: number;
      doneCount: number;
      onTimeCount: number;
      /** @description Late and overdue tasks. */
      lateCount: number;
      averageTimeToArriveS: number | null;
    };
    Presence: {
      unit: components['schemas']['ReportUnit'];
      passages: components['schemas']['Passage'][];
    };
    Passage: {
      /** Format: date-time */
      startedAt: string;
      /** Format: date-time */
      endedAt: string;
      durationS: number;
      minDistanceM: number;
      /** @description False when the unit passed through. */
      hasStop: boolean;
    };
    Shift: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      unitId: string;
      /** Format: date-time */
      startedAt: string;
      endedAt: string | null;
      /** @description The employee did not end it: it reached 16 hours, a later shift started, or the unit or user was removed. */
      isEndedAutomatically: boolean;
      pauses: components['schemas']['Pause'][];
    };
    Pause: {
      /** Format: date-time */
      startedAt: string;
      endedAt: string | null;
    };
    ShiftPage: {
      shifts: components['schemas']['SummarizedShift'][];
      nextCursor: string | null;
    };
    SummarizedShift: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      unitId: string;
      /** Format: date-time */
      startedAt: string;
      endedAt: string | null;
      /** @description The employee did not end it: it reached 16 hours, a later shift started, or the unit or user was removed. */
      isEndedAutomatically: boolean;
      pauses: components['schemas']['Pause'][];
      /** @description The duration so far, less pauses. */
      sharingTimeS: number;
      summary: components['schemas']['TrackSummary'];
    };
    TrackSummary: {
      distanceM: number;
      movingTimeS: number;
      stopCount: number;
    };
    TaskPage: {
      tasks: components['schemas']['Task'][];
      nextCursor: string | null;
      openCount: number;
      overdueCount: number;
    };
    ArrivalEstimate: {
      /** Format: date-time */
      arrivalAt: string;
      distanceM: number;
      /** @description arrivalAt is after dueAt. */
      isLate: boolean;
    };
    AssigneeSuggestion: {
      /** Format: uuid */
      unitId: string;
      /** @description By road, or in a straight line when durationS is null. */
      distanceM: number;
      durationS: number | null;
      openTaskCount: number;
    };
    /** @description Its members are the units with its id as teamId. */
    Team: {
      /** Format: uuid */
      id: string;
      name: string;
    };
    Track: {
      summary: components['schemas']['TrackSummary'];
      stops: components['schemas']['TrackStop'][];
      /** @description Covers firstPosition to lastPosition: each entry starts when the previous one ends. */
      timeline: components['schemas']['TimelineEntry'][];
      firstPosition: components['schemas']['TrackPosition'] | null;
      lastPosition: components['schemas']['TrackPosition'] | null;
    };
    TrackStop: {
      /** Format: date-time */
      startedAt: string;
      /** Format: date-time */
      endedAt: string;
      durationS: number;
      lat: number;
      lon: number;
      address: components['schemas']['Address'] | null;
      /** @description True when a leg follows. Otherwise endedAt is only when the unit was last seen there. */
      hasDeparted: boolean;
    };
    Address: {
      formattedAddress: string;
      /** @enum {string} */
      precision: 'house' | 'street' | 'settlement' | 'landmark' | 'coordinates';
      /** @description The most specific part: street and number, street, settlement, landmark with its street, or coordinates. */
      name: string;
      settlement: string | null;
    };
    TimelineEntry:
      | components['schemas']['TimelineLeg']
      | components['schemas']['TimelineStop']
      | components['schemas']['TimelineGap']
      | components['schemas']['TimelineBreak'];
    TimelineLeg: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'leg';
      /** Format: date-time */
      startedAt: string;
      /** Format: date-time */
      endedAt: string;
      durationS: number;
      distanceM: number;
      /** @description An encoded polyline of precision 5. Across the antimeridian, its longitudes continue past ±180. */
      encodedLine: string;
      /** @description The peak speed in each of one or more equal intervals from startedAt to endedAt. */
      speedsKmh: number[];
    };
    TimelineStop: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'stop';
      /** @description Index into the track's stops. */
      stopIndex: number;
    };
    /** @description Over 10 minutes without a fix. */
    TimelineGap: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'gap';
      /** Format: date-time */
      startedAt: string;
      /** Format: date-time */
      endedAt: string;
      durationS: number;
      distanceM: number;
      /** @description An encoded polyline of precision 5. Across the antimeridian, its longitudes continue past ±180. */
      encodedLine: string;
    };
    /** @description The time between two fixes in which sharing was turned off. */
    TimelineBreak: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'break';
      /** Format: date-time */
      startedAt: string;
      /** Format: date-time */
      endedAt: string;
      durationS: number;
      /** @enum {string} */
      reason: 'paused' | 'offShift';
    };
    TrackPosition: {
      lat: number;
      lon: number;
      address: components['schemas']['Address'] | null;
      /** Format: date-time */
      recordedAt: string;
    };
    /** @description A removed unit, without its positions. */
    ArchivedUnit: {
      /** Format: uuid */
      id: string;
      name: string;
      kind: components['schemas']['UnitKind'];
      source: components['schemas']['PositionSource'];
      deviceId: string | null;
      phoneNumber: string | null;
      /** Format: date-time */
      archivedAt: string;
    };
    /** @description Socket.IO events that the server emits. */
    ServerEvents: {
      'message:new': components['schemas']['MessageDelivery'];
      'message:read': components['schemas']['Conversation'];
      /** @description Responses of the routes with these tags are stale. */
      'resource:change': {
        tags: components['schemas']['ResourceTag'][];
      };
      /** @description Every cached response is stale. With isPurgeRequired, data was deleted: discard the cache before refetching. */
      'cache:resync': {
        isPurgeRequired: boolean;
      };
      'task:update': components['schemas']['Task'];
      /** @description Units that were added or changed. One with archivedAt was removed. */
      'unit:update': {
        units: components['schemas']['Unit'][];
      };
    };
    /** @description Socket.IO events that a client emits. The acknowledgement is {result} or {status, error}. */
    ClientEvents: {
      'message:send': {
        payload: components['schemas']['MessageInput'];
        result: components['schemas']['MessageDelivery'];
      };
      'message:read': {
        payload: components['schemas']['ReadMarkInput'];
        result: components['schemas']['Conversation'];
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
