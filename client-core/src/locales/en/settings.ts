export const settings = {
  title: 'Settings',
  general: 'General',
  account: 'Account',
  passwordHint: 'The same for the console and the phone app',
  appearance: 'Appearance',
  rememberMeHint: 'Stay signed in on this phone',
  rememberBrowserHint: 'Stay signed in after this browser closes',
  theme: {
    title: 'Theme',
    dark: 'Dark',
    light: 'Light',
    system: 'System',
  },
  language: {
    title: 'Language',
  },
  distanceUnit: {
    title: 'Distances',
    kilometers: 'Kilometres',
    miles: 'Miles',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    description: 'Company data saved on this phone will be removed.',
    descriptionOnShift:
      'Your shift will end and location sharing will stop. Company data saved on this phone will be removed.',
    credentialsKept:
      'Your login and password stay saved. On a shared phone, turn off Remember me first.',
    unsentText: 'You have an unsent message or draft. Signing out deletes it.',
    queuedFixes_one: '{{count, number}} position is not uploaded yet',
    queuedFixes_other: '{{count, number}} positions are not uploaded yet',
    queuedFixesHint:
      'Whatever cannot be uploaded now waits on this phone until you sign in again.',
  },
} as const;
