export const webConsole = {
  skipToContent: 'Skip to content',
  backToSignIn: 'Back to sign-in',
  goHome: 'Go to the start page',
  offline: 'Connection lost, reconnecting. Last update: {{time}}',
  rail: { label: 'Sections', map: 'Map', history: 'History', admin: 'Admin' },
  account: {
    label: 'Account: {{name}}',
    switchTheme: { dark: 'Use dark theme', light: 'Use light theme' },
  },
  forbidden: {
    title: 'This page is not open to your role',
    description: 'Ask your admin if you need it for your work.',
  },
  notFound: {
    title: 'Page not found',
    description: 'The link may be mistyped or out of date.',
  },
  pageError: {
    title: 'This page stopped working',
    description: 'Check your connection, then reload to carry on.',
    reload: 'Reload',
  },
  table: {
    rowRange: '{{first}}–{{last}} of {{total}}',
    previousPage: 'Previous page',
    nextPage: 'Next page',
  },
  range: {
    presets: 'Period',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    startTime: { label: 'From', hour: 'Start hour', minute: 'Start minute' },
    endTime: { label: 'To', hour: 'End hour', minute: 'End minute' },
    apply: 'Show this period',
  },
  unitPicker: {
    selection: '{{label}}: {{name}}',
    omitted_one: '{{count, number}} more. Type to narrow the list.',
    omitted_other: '{{count, number}} more. Type to narrow the list.',
  },
  map: {
    label: 'Map',
    fit: 'Show everything',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    keyboardHint: 'Arrows move, Enter picks',
    notLoaded: 'No street map loaded',
  },
  liveMap: {
    title: 'Live map',
    statusFilter: 'Filter by status',
    connection: {
      connected: 'Live',
      connecting: 'Connecting',
      disconnected: 'Not live',
    },
    details: 'Unit details',
    openHistory: 'Open history',
    lastStop: 'Last stop',
    route: {
      destination: 'Route to',
      hint: 'Or click the map to see the distance and time by road.',
      close: 'Close the route',
    },
    pointHint: 'Right-click a place to send a task',
    mapFailed: 'The map is unavailable, so your units are shown as a table.',
    column: { name: 'Name', position: 'Last position', actions: 'Actions' },
  },
  history: {
    ownTitle: 'My history',
    unit: 'Person or vehicle',
    noUnit: {
      title: 'Whose history?',
      description:
        'Choose a person or a vehicle above to see their track and stops.',
    },
    endpoint: {
      first: 'First · {{time}}',
      last: 'Last · {{time}}',
      latest: 'Latest · {{time}}',
    },
    noData: 'No data',
    playbackSpeed: 'Playback speed',
    playbackHint: 'Press play, or drag along the chart',
    accuracy: 'Accuracy ±{{distance}}',
    battery: 'Battery {{percent}}%',
  },
} as const;
