export const geo = {
  nameInSettlement: '{{name}}, {{settlement}}',
  nearStreet: 'Near {{street}}',
  noResults: 'No address found. Check the spelling, or paste coordinates.',
  routeSummary: '{{distance}} by road · about {{duration}}',
} as const;
