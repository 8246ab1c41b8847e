export const privacy = {
  title: 'Privacy',
  myData: 'My data',
  notice: {
    title: 'Tracking notice',
    heading: 'How {{company}} uses location',
    version: 'Version {{version}}',
    accepted: 'You accepted this version',
    notAccepted:
      'You will be asked to accept this version before your next shift',
    standardText:
      'The app shares your location, speed and battery level with your company only during a shift that you start. You can pause or stop at any time, and nobody else can turn sharing on.\n\nWhile you share, your phone shows a notice. Managers and admins see you on the live map and can open your history. Settings lists who opened it.\n\nA company vehicle with a tracker reports its position at all hours.\n\nYou can download your data, or ask for it to be deleted, in Settings.',
  },
  access: {
    title: 'Who viewed my location',
    accountTitle: 'Account activity',
    liveMap:
      'While you share, managers see you on the live map. This list shows who also opened your position or history, or exported it.',
    empty: {
      title: 'Nothing so far',
      description: 'Nobody has opened your data or reset your password.',
    },
    event: {
      detailViewed: 'Viewed your position',
      historyViewed: 'Viewed your history',
      trackExported: 'Exported your track',
      reportViewed: 'Viewed a report that includes you',
      reportExported: 'Exported a report that includes you',
      presenceSearched: 'Found you with “Who was here?”',
      visitsViewed: 'Viewed your visits to a site',
      positionRequested: 'Located your phone',
      passwordReset: 'Reset your password',
    },
  },
  download: {
    action: 'Download my data',
    hint: 'Everything stored about you, in one file',
    submit: 'Download',
  },
  deletion: {
    title: 'Delete my data',
    description:
      'You can ask {{company}} to delete what Crewlight has recorded about you. An admin answers within 30 days.',
    scope: {
      title: 'What gets deleted',
      locations: 'Your positions and shifts',
      tasks: 'Tasks assigned to you',
      messages: 'Your messages',
      footnote:
        'Your account stays, and you can keep using the app. Download your data first if you want a copy.',
    },
    action: 'Request deletion',
    confirmTitle: 'Ask to delete your data?',
    confirmDescription:
      'Once an admin completes the request, your positions, shifts, tasks and messages are gone for good.',
    confirm: 'Send request',
    state: { pending: 'Pending', done: 'Deleted', rejected: 'Rejected' },
    pending: {
      title: 'Your request is pending',
      description: 'Sent on {{date}}. An admin will answer by {{dueDate}}.',
    },
    done: {
      title: 'Your data was deleted',
      description: 'Everything recorded up to {{date}} is gone.',
    },
    rejected: {
      title: 'Your request was rejected',
      description: 'Reason given on {{date}}: {{note}}',
    },
  },
} as const;
