export const webConsole = {
  skipToContent: 'Skip to content',
  backToSignIn: 'Back to sign-in',
  goHome: 'Go to the start page',
  offline: 'Connection lost, reconnecting. Last update: {{time}}',
  rail: { label: 'Sections', map: 'Map', history: 'History' },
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
    omitted_one: '{{count}} more. Type to narrow the list.',
    omitted_other: '{{count}} more. Type to narrow the list.',
  },
  map: {
    label: 'Map',
    fit: 'Show everything',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    keyboardHint: 'Arrows move, Enter picks',
    notLoaded: 'No street map loaded',
    pickHint: 'Search above, or click the map',
    clearPoint: 'Remove this place',
  },
} as const;
