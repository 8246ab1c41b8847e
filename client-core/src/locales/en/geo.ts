export const geo = {
  nameInSettlement: '{{name}}, {{settlement}}',
  nearStreet: 'Near {{street}}',
  noResults: 'No address found. Check the spelling, or paste coordinates.',
  routeSummary: '{{distance}} by road · about {{duration}}',
} as const;

export const geoErrors = {
  mapNotLoaded:
    'Addresses and routes are not available until your operator loads a map.',
  outsideMap: 'The start or the destination is outside the area of your map.',
  noRoadNearby: 'There is no road near the start or the destination.',
  noRoute: 'There is no way to drive between these two points.',
} as const;
