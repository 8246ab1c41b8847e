export const geo = {
  nameInSettlement: '{{name}}, {{settlement}}',
  nearStreet: 'Near {{street}}',
  streetWithNumber: '{{street}} no. {{number}}',
  unmappedNumber: 'Number not on the map',
  places: 'Places',
  unitOrPlaceSearch: 'Search units or places',
  noResults: 'No address found. Check the spelling, or paste coordinates.',
  routeSummary: '{{distance}} by road · about {{duration}}',
} as const;
