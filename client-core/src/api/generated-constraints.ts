// Generated from server/openapi.json by "npm run generate".
export const constraints = {
  AlertReadInput: { alertId: { pattern: '^\\d{1,18}$' } },
  AlertSettingsChanges: {},
  ActivationInput: {
    activationCode: { minLength: 1, maxLength: 40 },
    password: { minLength: 8, maxLength: 200 },
  },
  Credentials: {
    login: { minLength: 1, maxLength: 100 },
    password: { minLength: 1, maxLength: 200 },
  },
  ConsoleCredentials: {
    login: { minLength: 1, maxLength: 100 },
    password: { minLength: 1, maxLength: 200 },
  },
  PasswordChangeInput: {
    currentPassword: { minLength: 1, maxLength: 200 },
    newPassword: { minLength: 8, maxLength: 200 },
  },
  GroupMessageInput: {
    unitIds: { maxItems: 1000 },
    text: { minLength: 1, maxLength: 2000 },
  },
  CompanySettingsChanges: {
    noticeText: { minLength: 1, maxLength: 5000 },
    retentionDays: { minimum: 7, maximum: 3650 },
  },
  NoticeAcknowledgementInput: { version: { minimum: 1, maximum: 2147483647 } },
  DriverInput: {},
  FixInput: {
    lat: { minimum: -90, maximum: 90 },
    lon: { minimum: -180, maximum: 180 },
    accuracyM: { minimum: 0, maximum: 1000000 },
  },
  GeofenceInput: {
    name: { minLength: 1, maxLength: 80 },
    address: { minLength: 0, maxLength: 200 },
  },
  GeofenceCircleInput: { radiusM: { minimum: 25, maximum: 10000 } },
  GeofencePolygonInput: { points: { maxItems: 100 } },
  ActivationSheetInput: { activationCodes: { maxItems: 10000 } },
  DeletionRequestInput: {},
  DeletionDecisionInput: { note: { minLength: 0, maxLength: 1000 } },
  ShiftInput: { pauses: { maxItems: 1000 } },
  PauseInput: {},
  TaskInput: {
    title: { minLength: 1, maxLength: 120 },
    note: { minLength: 0, maxLength: 2000 },
    targetLat: { minimum: -90, maximum: 90 },
    targetLon: { minimum: -180, maximum: 180 },
    targetAddress: { minLength: 0, maxLength: 300 },
  },
  TaskChanges: {},
  TeamInput: {
    name: { minLength: 1, maxLength: 40 },
    unitIds: { maxItems: 20000 },
  },
  TeamChanges: {
    name: { minLength: 1, maxLength: 40 },
    unitIds: { maxItems: 20000 },
  },
  UnitInput: {},
  TrackerInput: {
    name: { minLength: 1, maxLength: 80 },
    deviceId: { minLength: 1, maxLength: 64, pattern: '^[\\w.:-]+$' },
  },
  BasicPhoneInput: {
    name: { minLength: 1, maxLength: 80 },
    phoneNumber: {
      minLength: 1,
      maxLength: 32,
      pattern: '^\\(?(\\+|00)[\\d\\s().-]+$',
    },
  },
  UnitChanges: { name: { minLength: 1, maxLength: 80 } },
  InvitationInput: {
    login: { minLength: 2, maxLength: 80, pattern: '^\\S+$' },
    displayName: { minLength: 1, maxLength: 80 },
  },
  UserChanges: { displayName: { minLength: 1, maxLength: 80 } },
  UnitPosition: {
    lat: { minimum: -90, maximum: 90 },
    lon: { minimum: -180, maximum: 180 },
    accuracyM: { maximum: 500 },
  },
  MessageInput: { text: { minLength: 1, maxLength: 2000 } },
  ReadMarkInput: { sequence: { minimum: 0, maximum: 2147483647 } },
} as const;
