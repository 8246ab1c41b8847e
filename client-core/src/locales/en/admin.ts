export const admin = {
  title: 'Admin',
  summary: 'Users, units and privacy',
  manage: 'Manage',
  name: 'Name',
  rename: 'Rename',
  filter: 'Show',
  actionsFor: 'Actions for {{name}}',
  column: {
    actions: 'Actions',
    status: 'Status',
    lastSeen: 'Last seen',
    requestedAt: 'Requested',
    time: 'When',
    event: 'Who and what',
  },
  noMatches: {
    title: 'No matches',
    description: 'Check the spelling, or try fewer letters.',
  },
  add: {
    title: 'Add a unit',
    description: 'How will this person or vehicle be located?',
    app: { title: 'Invite a person', description: 'Uses the Crewlight app' },
    tracker: { title: 'Add a tracker', description: 'A GPS or GLONASS device' },
    network: {
      title: 'Add a basic phone',
      description: 'Located by the mobile network',
    },
  },
  roleDescription: {
    employee: 'Shares location during shifts and gets tasks',
    manager: 'Sees the map and history, sends tasks',
    admin: 'Also adds people and units, and handles privacy',
  },
  invitation: {
    loginHint: 'They sign in with this. It cannot be changed later.',
    loginPattern: 'A login cannot contain spaces.',
    submit: 'Create invitation',
  },
  code: {
    title: 'Invitation code',
    heading: 'Send this code to {{name}}',
    instructions:
      'They tap “I have an invitation code” in Crewlight and choose their own password.',
    validUntil: 'Valid until',
    warning: 'The code works once, and is shown only now.',
    share: 'Share code',
    copy: 'Copy invitation',
    copied: 'Copied',
    copyFailed: 'Could not copy. Select the code and copy it yourself.',
    message:
      'Join {{company}} on Crewlight. Open the app, tap “I have an invitation code” and enter {{code}}. Your login is {{login}}. The code works once, until {{date}}.',
    consoleHint: 'On a computer, enter the code at {{url}}',
  },
  users: {
    title: 'Users',
    detailTitle: 'Manage user',
    search: 'Search by name or login',
    you: 'You',
    role: 'Role',
    state: { invited: 'Invited', active: 'Active', deactivated: 'Deactivated' },
    changeRole: {
      title: 'Change the role of {{name}}?',
      employee:
        'As an employee they see only their own day, and appear on the map during their shifts.',
      manager:
        'As a manager they see everyone’s location and history, and do not share their own.',
      admin:
        'As an admin they see everyone’s location and history, manage users and delete data. They do not share their own location.',
      action: 'Change role',
    },
    resetPassword: {
      action: 'Reset password',
      hint: 'Also for a lost phone',
      title: 'Reset the password of {{name}}?',
      description:
        'Their password stops working and they are signed out everywhere. You get a code that lets them choose a new one.',
    },
    renewInvitation: {
      action: 'Create a new code',
      hint: 'If theirs is lost or expired',
      title: 'Create a new code for {{name}}?',
      description: 'Their earlier code stops working.',
    },
    deactivate: {
      action: 'Deactivate account',
      hint: 'Also removes their unit',
      title: 'Deactivate {{name}}?',
      description:
        'They are signed out everywhere, leave the map and cannot sign in unless you reactivate them. Their history and messages stay.',
      sentTasks:
        'Open tasks that they sent to deactivated users are cancelled.',
      openTasks_one:
        'They still have {{count}} open task. It stays in Tasks until its sender cancels it or is deactivated too.',
      openTasks_other:
        'They still have {{count}} open tasks. Each stays in Tasks until its sender cancels it or is deactivated too.',
    },
    reactivate: {
      action: 'Reactivate account',
      title: 'Reactivate {{name}}?',
      description: 'They can sign in again with the password they had.',
    },
  },
  units: {
    title: 'Units',
    detailTitle: 'Manage unit',
    search: 'Name, ID or number',
    kind: 'Type',
    source: { app: 'Phone app', tracker: 'Tracker', network: 'Basic phone' },
    added: '{{name}} was added',
    inService: 'In service',
    archived: {
      title: 'Removed units',
      since: 'Removed {{date}}',
      emptyTitle: 'No removed units',
      description:
        'A removed unit keeps its history. Choose it here to request the deletion of its data.',
    },
    tracker: {
      identifier: 'Device ID',
      identifierHint:
        'Printed on the tracker, often as IMEI. It cannot be changed later.',
      identifierPattern:
        'Use letters, digits and . : _ - only, with no spaces.',
      disclosure:
        'A tracker reports at all hours. A vehicle’s driver is told so in the app.',
      submit: 'Add tracker',
      removal:
        'It leaves the map and its positions are no longer accepted. Its history stays. Its device ID stays reserved for your company.',
    },
    network: {
      identifier: 'Phone number',
      identifierHint: 'With the country code. It cannot be changed later.',
      identifierPattern:
        'Enter the full number, starting with + and the country code.',
      disclosure:
        'Its owner gets a text message, and can be located only after agreeing.',
      submit: 'Add and ask for consent',
      removal:
        'It leaves the map and can no longer be located. Its history stays.',
    },
    consent: {
      title: 'Consent',
      granted: 'Its owner agreed to be located',
      askedAt: 'Last asked: {{time}}',
      notSent: 'The text could not be sent yet',
      resend: 'Ask for consent again',
      resendTitle: 'Text {{name}} again?',
      resent: 'Consent text sent',
    },
    remove: {
      action: 'Remove unit',
      title: 'Remove {{name}}?',
      done: '{{name}} was removed',
    },
  },
  drivers: {
    title: 'Drivers',
    search: 'Search by vehicle or driver',
    empty: {
      title: 'No vehicles yet',
      description: 'Add a vehicle’s tracker, then choose who drives it.',
    },
  },
  deletion: {
    title: 'Deletion requests',
    pendingCount_one: '{{count}} pending request',
    pendingCount_other: '{{count}} pending requests',
    empty: {
      title: 'No requests',
      description:
        'When someone asks for their data to be deleted, you have 30 days to answer here.',
    },
    answered: 'Answered',
    requestedOn: 'Requested on {{date}}',
    daysLeft_one: '{{count}} day left',
    daysLeft_other: '{{count}} days left',
    overdue: 'Overdue',
    file: {
      action: 'Request data deletion',
      hint: 'For someone who has left or has no app, file the request from their row in Users, Units or Removed units.',
      title: 'Request deletion for {{name}}?',
      description:
        'The request joins the deletion queue. Nothing is deleted until an admin completes it there.',
      confirm: 'Add to the queue',
      done: 'Added to the deletion queue',
    },
    complete: {
      action: 'Delete data',
      title: 'Delete the data of {{name}}?',
      description:
        'All their positions and shifts, the tasks assigned to them and their messages will be deleted. This cannot be undone.',
      confirm: 'Delete permanently',
      done: 'The data of {{name}} was deleted',
    },
    reject: {
      action: 'Reject',
      title: 'Reject request',
      description: '{{name}} will see your reason, and can ask again.',
      reason: 'Reason',
      done: 'Request rejected',
    },
  },
  audit: {
    title: 'Audit log',
    category: {
      all: 'All',
      locationView: 'Location views',
      administration: 'Admin actions',
    },
    empty: {
      title: 'Nothing logged yet',
      description: 'Location views and admin actions appear here.',
    },
    operator: 'The operator',
    event: {
      detailViewed: '{{actor}} viewed the position of {{subject}}',
      historyViewed: '{{actor}} viewed the history of {{subject}}',
      trackExported: '{{actor}} exported the track of {{subject}}',
      reportViewed: '{{actor}} viewed a report on {{subject}}',
      reportExported: '{{actor}} exported a report on {{subject}}',
      presenceSearched: '{{actor}} found {{subject}} with “Who was here?”',
      visitsViewed: '{{actor}} viewed the site visits of {{subject}}',
      positionRequested: '{{actor}} located {{subject}}',
      userInvited: '{{actor}} invited {{subject}}',
      userRenamed: '{{actor}} renamed {{subject}}',
      roleChanged: '{{actor}} changed the role of {{subject}}',
      userDeactivated: '{{actor}} deactivated {{subject}}',
      userReactivated: '{{actor}} reactivated {{subject}}',
      passwordReset: '{{actor}} reset the password of {{subject}}',
      unitAdded: '{{actor}} added {{subject}}',
      unitRenamed: '{{actor}} renamed {{subject}}',
      unitRemoved: '{{actor}} removed {{subject}}',
      driverAssigned: '{{actor}} assigned a driver to {{subject}}',
      driverUnassigned: '{{actor}} unassigned the driver of {{subject}}',
      deletionRequested: '{{actor}} requested data deletion for {{subject}}',
      deletionCompleted: '{{actor}} deleted the data of {{subject}}',
      deletionRejected: '{{actor}} rejected data deletion for {{subject}}',
      personalDataDownloaded: '{{actor}} downloaded their own data',
      timeZoneChanged: '{{actor}} changed the time zone',
      noticeChanged: '{{actor}} changed the tracking notice',
      retentionChanged: '{{actor}} changed how long history is kept',
    },
    ownEvent: {
      userRenamed: '{{actor}} changed their own name',
      roleChanged: '{{actor}} changed their own role',
      userDeactivated: '{{actor}} deactivated their own account',
      passwordReset: '{{actor}} reset their own password',
      deletionRequested: '{{actor}} requested deletion of their own data',
      deletionCompleted: '{{actor}} deleted their own data',
      deletionRejected: '{{actor}} rejected deletion of their own data',
    },
  },
  company: {
    title: 'Company',
    timeAndHistory: 'Time and history',
    timeZone: {
      title: 'Time zone',
      search: 'Search by city',
      confirmTitle: 'Switch to {{city}} time?',
      description:
        'Everyone sees times in this zone, and days in history start at its midnight.',
      confirm: 'Change time zone',
    },
    notice: {
      standard: 'Standard',
      custom: 'Your own',
      text: 'Notice text',
      description:
        'Employees read and accept each new version before their next shift.',
      restore: 'Use the standard text',
      submit: 'Publish notice',
      done: 'Notice published',
    },
    retention: {
      title: 'Keep history',
      description: 'Older positions and shifts are deleted automatically.',
      unlimited: 'Forever',
      years_one: '{{count}} year',
      years_other: '{{count}} years',
      confirmTitle: 'Keep history for {{period}}?',
      confirmDescription:
        'Positions and shifts from before {{date}} will be deleted, and newer ones once they are {{period}} old. This cannot be undone.',
      fixCount: 'Positions to delete',
      shiftCount: 'Shifts to delete',
      confirm: 'Delete older history',
    },
  },
} as const;
