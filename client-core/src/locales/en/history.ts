export const history = {
  title: 'History',
  period: '{{start}} – {{end}}',
  namedDay: '{{dayName}}, {{date}}',
  preset: {
    today: 'Today',
    yesterday: 'Yesterday',
    week: '7 days',
    month: '31 days',
  },
  range: {
    title: 'Choose a period',
    limit: 'Up to {{limit}} days at a time',
    change: 'Change period, {{period}}',
    previous: 'Previous period',
    next: 'Next period',
    from: 'From',
    to: 'To',
    apply: 'Show history',
  },
  rangeProblem: {
    reversed: 'The end must be after the start.',
    tooLong: 'Choose {{limit}} days or fewer.',
    future: 'This period has not started yet.',
  },
  changeUnit: 'Change unit, {{name}}',
  chooseUnit: 'Choose a unit',
  fitTrack: 'Show the whole track',
  summary: { distance: 'Distance', movingTime: 'Moving time', stops: 'Stops' },
  empty: {
    title: 'No movement recorded',
    description: 'Try another day or a longer period.',
  },
  playback: {
    play: 'Play',
    pause: 'Pause',
    scrubber: 'Position in the track',
    nextFix: 'Next position',
    previousFix: 'Previous position',
    speed: '{{speed}}×',
    changeSpeed: 'Playback speed {{speed}}×',
    cursor: 'Position at {{time}}',
  },
  timeline: 'Timeline',
  stop: 'Stop {{number}}',
  arrived: 'Arrived {{time}}',
  left: 'Left {{time}}',
  lastSeen: 'Last seen {{time}}',
  position: {
    first: 'First position {{time}}',
    last: 'Last position {{time}}',
    latest: 'Latest position {{time}}',
  },
  interruption: {
    gap: 'No data for {{duration}}',
    paused: 'Paused for {{duration}}',
    offShift: 'Off shift for {{duration}}',
  },
} as const;

export const historyErrors = {
  rangeReversed: 'The end must be after the start.',
  rangeTooLong: 'Choose 31 days or fewer.',
} as const;
