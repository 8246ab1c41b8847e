export const sharing = {
  stopShift: 'Stop shift',
  switchLabel: 'Share my location',
  openSettings: 'Open settings',
  openSettingsShort: 'Fix',
  settingsUnavailable:
    'Could not open the settings. Use your phone’s Settings app.',
  dismiss: 'Got it',
  startRefused: 'Your shift did not start, because location is off.',
  alertChannelName: 'Alerts',
  shiftState: {
    offShift: 'Off shift',
    paused: 'Paused',
    blocked: 'On shift',
    sharing: 'On shift',
  },
  status: {
    offShift: {
      title: 'Not sharing your location',
      description: 'Your shift has not started',
    },
    ended: {
      title: 'Not sharing your location',
      description: 'Your shift ended at {{time}}',
    },
    otherPhone: {
      title: 'Not sharing from this phone',
      description: 'Another phone may be sharing',
    },
    paused: {
      title: 'Sharing is paused',
      description: 'Managers see “Paused”',
    },
    blocked: {
      title: 'Not sharing your location',
      description: 'Your shift is still running',
    },
    sharing: {
      title: 'Sharing your location',
      description: 'Visible to your managers',
    },
    searching: {
      title: 'Sharing your location',
      description: 'Finding your position…',
    },
  },
  onShiftSince: 'On shift since {{time}}',
  upload: {
    complete: 'All positions uploaded',
    shiftWaiting: 'Shift saved on this phone',
    uploading_one: 'Uploading {{count, number}} position',
    uploading_other: 'Uploading {{count, number}} positions',
    waiting_one: '{{count, number}} position waiting to upload',
    waiting_other: '{{count, number}} positions waiting to upload',
  },
  issues: {
    locationDenied: {
      title: 'Location off – enable in settings',
      description: 'Allow location to start your shift.',
    },
    locationWithdrawn: {
      title: 'Location off – enable in settings',
      description: 'Nothing is recorded until you allow location again.',
    },
    locationServicesOff: {
      title: 'Location off – enable in settings',
      description: 'Location is turned off for the whole phone.',
    },
    foregroundOnly: {
      title: 'Sharing only while the app is open',
      description:
        'To share with the screen locked, allow location all the time.',
    },
    noticeHidden: {
      title: 'Sharing only while the app is open',
      description:
        'Crewlight never shares without a visible notice. Allow its notifications.',
    },
    approximate: {
      title: 'Your location is approximate',
      description:
        'It is too rough to show on the map. Turn on precise location.',
    },
    alertsOff: {
      title: 'Notifications are off',
      description: 'You will not be told about new tasks and messages.',
    },
    batteryOptimized: {
      title: 'Battery saving can stop sharing',
      description: 'Turn battery optimisation off for Crewlight.',
    },
    noSignal: {
      title: 'No position for a few minutes',
      description:
        'This happens indoors and underground. Sharing resumes automatically.',
    },
    interrupted: {
      title: 'Sharing was interrupted',
      description:
        'Crewlight was closed during your shift, so your track has a gap.',
    },
    stopped: {
      title: 'Sharing has stopped',
      description: 'Your shift is still running. Open Crewlight to continue.',
    },
    droppedFixes: {
      title: 'The oldest positions were lost',
      description:
        'This phone keeps 5,000 positions while offline. Connect to upload the rest.',
    },
    longShift: {
      title: 'Still working?',
      description:
        'Your shift has run for over 12 hours. It ends automatically after 16 hours.',
    },
    timeLimit: {
      title: 'Your shift ended after 16 hours',
      description: 'If you are still working, start a new one.',
    },
    endedByServer: {
      title: 'Your shift was ended',
      description:
        'You started one on another phone, or your admin changed your account.',
    },
    clockChanged: {
      title: 'Your shift was ended',
      description:
        'This phone’s clock jumped ahead. Start a new shift to continue.',
    },
    otherPhone: {
      title: 'A shift is still open',
      description:
        'It began on another phone, or before you reinstalled. A new shift replaces it.',
    },
  },
  otherPhoneShift: { end: 'End that shift' },
  stopSheet: {
    title: 'Stop your shift?',
    description:
      'Sharing ends now. Nothing is recorded until you start your next shift.',
    confirm: 'Stop now',
    cancel: 'Keep working',
  },
  disclosure: {
    title: 'Before you start',
    changedTitle: 'New tracking notice',
    what: {
      title: 'Your managers see where you are',
      description:
        'Crewlight sends your location, speed and battery level to {{company}}, even when the app is closed or not in use.',
    },
    when: {
      title: 'Only during a shift that you start',
      description: 'Pause or stop at any time. Nobody else can turn it on.',
    },
    visibility: {
      title: 'Never in secret',
      description:
        'A notice shows while you share, and My History shows what was recorded.',
    },
    companyNotice: 'Notice from {{company}}',
    promptHint: 'Next, your phone asks for location and notifications.',
    accept: 'Agree and start shift',
    decline: 'Not now',
  },
  banner: {
    sharing: 'Sharing your location',
    foregroundOnly: 'Sharing while the app is open',
    paused: 'Sharing is paused',
    blocked: 'Not sharing: location is off',
    hint: 'Opens My Day',
  },
  systemNotice: {
    channelName: 'Location sharing',
    sharing: {
      title: 'Sharing your location',
      body: 'Your managers can see where you are until you pause or stop.',
    },
    blocked: {
      title: 'Not sharing: location is off',
      body: 'Your shift is still running. Turn location on to continue.',
    },
  },
  vehicleNotice: 'Your vehicle, {{vehicleName}}, is tracked at all hours',
  map: { ownPosition: 'Your position', taskTarget: 'Next task: {{title}}' },
  history: {
    description: 'Your managers see the same tracks as you do.',
    emptyTitle: 'No shifts yet',
    emptyDescription:
      'Start a shift, and its track appears here just as your managers see it.',
    sharingTime: 'Shared',
    distance: 'Distance',
    stops: 'Stops',
    period: '{{start}} – {{end}}',
    openPeriod: 'Since {{start}}',
    pauses_one: '{{count}} pause',
    pauses_other: '{{count}} pauses',
    endedAutomatically: 'Ended automatically',
    pendingUpload: 'Your latest positions appear here once they are uploaded.',
    openHint: 'Opens the track of this day',
  },
} as const;
