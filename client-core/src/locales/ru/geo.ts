export const geo = {
  nameInSettlement: '{{name}}, {{settlement}}',
  nearStreet: 'Рядом: {{street}}',
  noResults: 'Адрес не найден. Проверьте написание или вставьте координаты.',
  routeSummary: '{{distance}} по дорогам · около {{duration}}',
};
