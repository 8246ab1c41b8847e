export const geo = {
  nameInSettlement: '{{name}}, {{settlement}}',
  nearStreet: 'Рядом: {{street}}',
  streetWithNumber: '{{street}} д. {{number}}',
  unmappedNumber: 'Этого дома нет на карте',
  places: 'Места',
  unitOrPlaceSearch: 'Поиск объектов и мест',
  noResults: 'Адрес не найден. Проверьте написание или вставьте координаты.',
  routeSummary: '{{distance}} по дорогам · около {{duration}}',
};
