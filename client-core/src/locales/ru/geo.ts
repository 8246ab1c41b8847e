export const geo = {
  nameInSettlement: '{{name}}, {{settlement}}',
  nearStreet: 'Рядом: {{street}}',
  noResults: 'Адрес не найден. Проверьте написание или вставьте координаты.',
  routeSummary: '{{distance}} по дорогам · около {{duration}}',
};

export const geoErrors = {
  mapNotLoaded: 'Адреса и маршруты появятся, когда оператор загрузит карту.',
  outsideMap: 'Начало или конец маршрута за пределами вашей карты.',
  noRoadNearby: 'Рядом с началом или концом маршрута нет дороги.',
  noRoute: 'Между этими точками нельзя проехать.',
};
