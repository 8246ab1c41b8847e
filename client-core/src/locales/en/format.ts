export const format = {
  /** Moment format strings. */
  pattern: {
    time: 'HH:mm',
    shortDate: 'D MMM',
    shortDateWithYear: 'D MMM YYYY',
    weekdayDate: 'ddd, D MMM',
    longDate: 'dddd, D MMMM',
  },
  today: 'Today',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  dayAndTime: '{{day}}, {{time}}',
  since: {
    today: 'since {{time}}',
    yesterday: 'since yesterday, {{time}}',
    date: 'since {{date}}, {{time}}',
  },
  justNow: 'just now',
  age: '{{duration}} ago',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  unit: {
    second: 's',
    minute: 'min',
    hour: 'h',
    meter: 'm',
    kilometer: 'km',
    foot: 'ft',
    mile: 'mi',
    kilometersPerHour: 'km/h',
    milesPerHour: 'mph',
  },
} as const;
