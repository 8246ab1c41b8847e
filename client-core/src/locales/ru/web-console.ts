export const webConsole = {
  skipToContent: 'Перейти к содержимому',
  backToSignIn: 'Назад ко входу',
  goHome: 'На главную',
  offline: 'Связь потеряна, подключаемся. Последнее обновление: {{time}}',
  rail: { label: 'Разделы', map: 'Карта', history: 'История', admin: 'Админ' },
  account: {
    label: 'Аккаунт: {{name}}',
    switchTheme: { dark: 'Тёмная тема', light: 'Светлая тема' },
  },
  forbidden: {
    title: 'Эта страница недоступна для вашей роли',
    description: 'Если она нужна для работы, обратитесь к администратору.',
  },
  notFound: {
    title: 'Страница не найдена',
    description: 'Возможно, ссылка устарела или в ней опечатка.',
  },
  pageError: {
    title: 'Страница перестала работать',
    description: 'Проверьте подключение и обновите страницу.',
    reload: 'Обновить',
  },
  table: {
    rowRange: '{{first}}–{{last}} из {{total}}',
    previousPage: 'Предыдущая страница',
    nextPage: 'Следующая страница',
  },
  range: {
    presets: 'Период',
    previousMonth: 'Предыдущий месяц',
    nextMonth: 'Следующий месяц',
    startTime: {
      label: 'Начало',
      hour: 'Начало, часы',
      minute: 'Начало, минуты',
    },
    endTime: { label: 'Конец', hour: 'Конец, часы', minute: 'Конец, минуты' },
    apply: 'Показать период',
  },
  unitPicker: {
    selection: '{{label}}: {{name}}',
    omitted_one: 'Ещё {{count, number}}. Уточните поиск.',
    omitted_few: 'Ещё {{count, number}}. Уточните поиск.',
    omitted_many: 'Ещё {{count, number}}. Уточните поиск.',
    omitted_other: 'Ещё {{count, number}}. Уточните поиск.',
  },
  map: {
    label: 'Карта',
    fit: 'Показать всё',
    zoomIn: 'Приблизить',
    zoomOut: 'Отдалить',
    keyboardHint: 'Стрелки — сдвиг, Enter — выбор',
    notLoaded: 'Карта улиц не загружена',
  },
  liveMap: {
    title: 'Онлайн-карта',
    statusFilter: 'Фильтр по статусу',
    connection: {
      connected: 'Онлайн',
      connecting: 'Подключение',
      disconnected: 'Нет сети',
    },
    details: 'Об объекте',
    openHistory: 'Открыть историю',
    lastStop: 'Посл. стоянка',
    route: {
      destination: 'Куда',
      hint: 'Или нажмите на карту, чтобы узнать расстояние и время в пути.',
      close: 'Закрыть маршрут',
    },
    pointHint: 'Правый щелчок — задача в этой точке',
    mapFailed: 'Карта недоступна, поэтому объекты показаны в таблице.',
    column: {
      name: 'Объект',
      position: 'Последняя точка',
      actions: 'Действия',
    },
  },
  history: {
    ownTitle: 'Моя история',
    unit: 'Человек или машина',
    noUnit: {
      title: 'Чью историю показать?',
      description:
        'Выберите выше человека или машину, чтобы увидеть трек и стоянки.',
    },
    endpoint: {
      first: 'Начало · {{time}}',
      last: 'Конец · {{time}}',
      latest: 'Последняя · {{time}}',
    },
    noData: 'Нет данных',
    playbackSpeed: 'Скорость воспроизведения',
    playbackHint: 'Запустите воспроизведение или проведите по графику',
    accuracy: 'Точность ±{{distance}}',
    battery: 'Заряд {{percent}}%',
  },
};
