/** Keys are the `code` values of failed requests. */
export const errors = {
  unknown: 'Something went wrong on our side. Try again.',
  timeout: 'The server is taking too long to answer.',
  unreachable: 'Cannot reach the server. Check your connection.',
  forbidden: 'Your role does not allow this.',
  notFound: 'This no longer exists.',
  invalidInput: 'Check what you entered and try again.',
  payloadTooLarge: 'This is too large to send.',
  tlsRequired:
    'This connection is not secure. Use an address that starts with https.',
  crossOriginRequest: 'Open Crewlight at its own address, then try again.',
  routeNotFound:
    'The server does not support this. Update or reload Crewlight.',
  invalidToken: 'You were signed out. Sign in again.',
  companySuspended: 'Service is not active for your company.',
  invalidCredentials: 'Login or password is incorrect.',
  invalidActivationCode:
    'This code is wrong, used or expired. Ask your admin for a new one.',
  wrongPassword: 'This is not your current password.',
  databaseUnavailable:
    'Crewlight is unavailable right now. Try again in a moment.',
  tooManyRequests: 'Too many requests. Wait a few seconds and try again.',
  tooManyAttempts: 'Too many attempts. Try again in 15 minutes.',

  loginTaken: 'This login is taken. Choose another.',
  deviceIdTaken: 'A tracker with this ID is already registered.',
  phoneNumberTaken: 'This number is already registered.',
  lastAdmin: 'Your company needs an admin. Make someone else an admin first.',
  userDeactivated: 'This account is deactivated. Reactivate it first.',
  consentRequestTooSoon:
    'A consent text can be sent once an hour. Try again later.',
  consentAlreadyGranted: 'The owner of this phone has already agreed.',
  deletionRequestResolved: 'Another admin has already answered this request.',

  recipientDeactivated: 'This account is deactivated.',
  noRecipient: 'Nobody can get this right now. Choose someone else.',

  mapNotLoaded:
    'Addresses and routes are not available until your operator loads a map.',
  outsideMap: 'The start or the destination is outside the area of your map.',
  noRoadNearby: 'There is no road near the start or the destination.',
  noRoute: 'There is no way to drive between these two points.',

  polygonSelfIntersects:
    'The outline crosses itself. Move a corner to untangle it.',
  polygonTooSmall: 'The outline is too small. Move its corners further apart.',
  polygonTooLarge: 'A site can be at most 20 km across.',
  geofenceLimitReached:
    'Your company has 5,000 sites, which is the limit. Remove one first.',

  rangeReversed: 'The end must be after the start.',
  rangeTooLong: 'Choose 31 days or fewer.',

  importColumnDuplicated:
    'Two headings stand for the same column, such as Phone and Mobile. Remove or rename one of them.',
  importEmpty: 'This file has no rows to import.',
  importHeaderMissing:
    'No heading row was found. It needs Name, and at least one of Login, Device ID and Phone number.',
  importRowsInvalid:
    'Some of these rows have been added since the file was checked. Choose the file again to see which.',
  importTooManyRows:
    'This file has more than 10,000 rows. Split it into smaller files.',
  spreadsheetContentTooLarge:
    'This file is too large once opened. Copy only your rows into the template.',
  spreadsheetDamaged:
    'This file is damaged. Open it in your spreadsheet program and save it again.',
  spreadsheetLegacyOrEncrypted:
    'This is an old XLS file, or it has a password. Save it as XLSX without a password.',
  spreadsheetNotUtf8:
    'This file is not UTF-8 text, so names could come out wrong. Save it as “CSV UTF-8” or as XLSX.',
  spreadsheetTypeUnsupported:
    'This type of file cannot be imported. Save it as XLSX or CSV.',

  reportTooLarge:
    'This is too much to show at once. Choose a shorter period or fewer units.',

  timeInFuture:
    'This phone’s clock is wrong. Set it automatically, then try again.',
  dataDeleted: 'This shift was deleted with the rest of your data.',

  taskCancelled: 'This task was cancelled.',
  invalidTransition: 'This task has already moved on.',
  notTaskCreator: 'Only the person who sent this task can cancel it.',
  notTaskAssignee: 'This task is assigned to someone else.',
  notVehicle: 'Only a vehicle can have a driver.',
  notEmployee: 'Only an active employee can be a driver.',

  teamNameTaken: 'Another team already has this name.',

  positionRequestTooSoon: 'This phone was located less than 5 minutes ago.',
  consentMissing: 'The owner of this phone has not agreed to be located.',
  gatewayUnavailable: 'The mobile network did not answer. Try again.',
  notBasicPhone: 'Only a basic phone can be located by the network.',
  unitRemoved: 'This unit has been removed.',
} as const;
