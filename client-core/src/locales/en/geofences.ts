export const geofences = {
  title: 'Sites',
  count_one: '{{count, number}} site',
  count_other: '{{count, number}} sites',
  add: 'New site',
  searchPlaceholder: 'Search sites',
  details: 'Site details',
  markerLabel: 'Site: {{name}}',
  occupancy_one: '{{count, number}} on site',
  occupancy_other: '{{count, number}} on site',
  radius: '{{distance}} radius',
  cornerCount_one: '{{count}} corner',
  cornerCount_other: '{{count}} corners',
  alertsOn: 'Alerts on',
  alertsOff: 'Alerts off',
  sendTask: 'Send task',
  empty: {
    title: 'No sites yet',
    description:
      'Draw your depot and your customers to see who arrives and how long they stay.',
  },
  noMatches: {
    title: 'No matching sites',
    description: 'Try another name or address.',
  },
  visits: {
    title: 'Recent visits',
    present: 'On site now',
    open: '{{arrival}} – now',
    offline: '{{arrival}} – {{lastSeen}}, then offline',
    period: '{{arrival}} – {{departure}}',
    empty: {
      title: 'No visits yet',
      description:
        'A visit appears when a person or vehicle stays here for a minute.',
    },
  },
  remove: {
    title: 'Remove {{name}}?',
    description:
      'The site leaves the map and records no new visits. Its past visits stay in Reports.',
    confirm: 'Remove site',
    done: '{{name}} was removed',
  },
  editor: {
    editTitle: 'Edit site',
    name: 'Name',
    namePlaceholder: 'A customer, depot or job site',
    address: 'Address',
    addressPlaceholder: 'Search, or paste coordinates',
    shape: 'Shape',
    shapeType: { circle: 'Circle', polygon: 'Outline' },
    radius: 'Radius in metres',
    radiusSlider: 'Radius',
    removeLastCorner: 'Remove last',
    clearCorners: 'Start over',
    alerts: 'Alerts for this site',
    alertsHint: 'Turn off for a busy place, such as your depot.',
    createNote: 'Visits from the last 7 days are filled in for you.',
    editNote: 'A new shape applies from now on. Past visits stay as they are.',
    save: 'Save site',
    saved: '{{name}} was saved',
    required: {
      circle: 'Choose an address, or click the map to place the site.',
      polygon: 'Click the map to add at least three corners.',
    },
    drawHint: {
      circle: 'Click the map to place the site',
      polygon: 'Click each corner of the site in turn',
    },
    adjustHint: {
      circle: 'Drag the centre to move it, or the edge to resize it',
      polygon:
        'Click to add a corner, drag to move it, double-click to remove it',
    },
    handle: {
      center: 'Centre. Move it with the arrow keys.',
      edge: 'Edge. Resize with the left and right arrow keys.',
      corner:
        'Corner {{number}}. Move it with the arrow keys, or remove it with Delete.',
      midpoint: 'Add a corner here',
    },
  },
} as const;
