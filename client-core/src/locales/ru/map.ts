export const map = {
  searchPlaceholder: 'Поиск по имени',
  fitAll: 'Показать все объекты',
  showList: 'Показать списком',
  centerOnUnit: 'Показать в центре: {{name}}',
  zoomToUnits: 'Приблизить эти объекты',
  unitMarker: '{{name}}, {{status}}',
  unitsHere_one: 'Здесь {{count, number}} объект',
  unitsHere_few: 'Здесь {{count, number}} объекта',
  unitsHere_many: 'Здесь {{count, number}} объектов',
  unitsHere_other: 'Здесь {{count, number}} объекта',
  nearAddress: 'Рядом: {{address}}',
  loadingUnits: 'Загружаем объекты',
  notOnMap: {
    chip: 'Не на карте ({{total}})',
    title: 'Не на карте',
    description: 'Геопозиции ещё нет или она приблизительная',
  },
  unavailable: {
    title: 'Карта недоступна',
    listHint: 'Объекты показаны списком.',
  },
  picker: {
    searchPlaceholder: 'Поиск адреса',
    hint: 'Найдите адрес или нажмите на карту.',
    pin: 'Выбранная точка',
    confirm: 'Выбрать эту точку',
  },
};
