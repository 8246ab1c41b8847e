export const geofences = {
  title: 'Геозоны',
  count_one: '{{count, number}} геозона',
  count_few: '{{count, number}} геозоны',
  count_many: '{{count, number}} геозон',
  count_other: '{{count, number}} геозоны',
  add: 'Новая геозона',
  searchPlaceholder: 'Поиск геозон',
  details: 'О геозоне',
  markerLabel: 'Геозона: {{name}}',
  occupancy_one: '{{count, number}} на месте',
  occupancy_few: '{{count, number}} на месте',
  occupancy_many: '{{count, number}} на месте',
  occupancy_other: '{{count, number}} на месте',
  radius: 'Радиус {{distance}}',
  cornerCount_one: '{{count}} вершина',
  cornerCount_few: '{{count}} вершины',
  cornerCount_many: '{{count}} вершин',
  cornerCount_other: '{{count}} вершины',
  alertsOn: 'События включены',
  alertsOff: 'События выключены',
  sendTask: 'Выдать задачу',
  empty: {
    title: 'Геозон пока нет',
    description:
      'Отметьте базу и адреса клиентов, чтобы видеть, кто приезжает и на сколько.',
  },
  noMatches: {
    title: 'Геозоны не найдены',
    description: 'Попробуйте другое название или адрес.',
  },
  visits: {
    title: 'Последние визиты',
    present: 'Сейчас на месте',
    open: '{{arrival}} – сейчас',
    offline: '{{arrival}} – {{lastSeen}}, затем нет связи',
    period: '{{arrival}} – {{departure}}',
    empty: {
      title: 'Визитов пока нет',
      description:
        'Визит появится, когда человек или машина пробудет здесь минуту.',
    },
  },
  remove: {
    title: 'Удалить геозону «{{name}}»?',
    description:
      'Геозона исчезнет с карты, новые визиты записываться не будут. Прошлые останутся в отчётах.',
    confirm: 'Удалить геозону',
    done: 'Геозона «{{name}}» удалена',
  },
  editor: {
    editTitle: 'Изменить геозону',
    name: 'Название',
    namePlaceholder: 'Клиент, база или стройка',
    address: 'Адрес',
    addressPlaceholder: 'Адрес или координаты',
    shape: 'Форма',
    shapeType: { circle: 'Круг', polygon: 'Контур' },
    radius: 'Радиус в метрах',
    radiusSlider: 'Радиус',
    removeLastCorner: 'Шаг назад',
    clearCorners: 'Заново',
    alerts: 'События этой геозоны',
    alertsHint: 'Выключите для оживлённых мест, например для базы.',
    createNote: 'Визиты за последние 7 дней добавятся автоматически.',
    editNote:
      'Новая форма действует с этого момента. Прошлые визиты не изменятся.',
    save: 'Сохранить',
    saved: 'Геозона «{{name}}» сохранена',
    required: {
      circle: 'Выберите адрес или нажмите на карту, чтобы разместить геозону.',
      polygon: 'Отметьте на карте хотя бы три вершины.',
    },
    drawHint: {
      circle: 'Нажмите на карту, чтобы разместить геозону',
      polygon: 'Отметьте вершины геозоны по порядку',
    },
    adjustHint: {
      circle:
        'Тяните за центр, чтобы сдвинуть, или за край, чтобы изменить размер',
      polygon:
        'Щелчок добавляет вершину, перетаскивание сдвигает, двойной щелчок удаляет',
    },
    handle: {
      center: 'Центр. Перемещайте клавишами со стрелками.',
      edge: 'Край. Меняйте размер стрелками влево и вправо.',
      corner:
        'Вершина {{number}}. Перемещайте стрелками или удалите клавишей Delete.',
      midpoint: 'Добавить вершину здесь',
    },
  },
};
