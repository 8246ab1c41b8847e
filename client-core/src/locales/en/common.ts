export const common = {
  appName: 'Crewlight',
  tagline: 'A light is on whenever you are being located.',
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  done: 'Done',
  edit: 'Edit',
  loading: 'Loading',
  remove: 'Remove',
  retry: 'Retry',
  save: 'Save',
  showMore: 'Show more',
  loadFailed: 'Could not load this',
  offline: 'Offline',
  cachedData: 'Showing saved data · {{age}}',
  discard: {
    title: 'Discard your changes?',
    description: 'What you entered will not be saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  role: { admin: 'Admin', manager: 'Manager', employee: 'Employee' },
  validation: {
    required: 'Fill in this field.',
    minLength: 'Use at least {{limit}} characters.',
    maxLength: 'Use at most {{limit}} characters.',
    pattern: 'This is not in the right format.',
    range: 'Enter a number from {{minimum}} to {{maximum}}.',
  },
} as const;

/** Keys are the `code` values of failed requests. */
export const commonErrors = {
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
} as const;
