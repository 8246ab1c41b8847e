export const map = {
  searchPlaceholder: 'Search by name',
  fitAll: 'Show all units',
  showList: 'Show as a list',
  centerOnUnit: 'Centre on {{name}}',
  zoomToUnits: 'Zoom to these units',
  unitMarker: '{{name}}, {{status}}',
  unitsHere_one: '{{count, number}} unit here',
  unitsHere_other: '{{count, number}} units here',
  nearAddress: 'Near {{address}}',
  loadingUnits: 'Loading units',
  notOnMap: {
    chip: 'Not on map ({{total}})',
    title: 'Not on map',
    description: 'No position yet, or only an approximate one',
  },
  unavailable: {
    title: 'Map unavailable',
    listHint: 'Showing your units as a list.',
  },
  picker: {
    searchPlaceholder: 'Search for an address',
    hint: 'Search for an address or tap the map.',
    pin: 'Chosen point',
    confirm: 'Use this point',
  },
} as const;
