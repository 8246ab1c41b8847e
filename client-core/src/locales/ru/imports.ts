export const imports = {
  title: 'Импорт',
  upload: {
    title: 'Добавьте людей, трекеры и кнопочные телефоны за один раз',
    description:
      'Перетащите сюда файл CSV или XLSX. Перед сохранением вы проверите все строки.',
    choose: 'Выбрать файл',
    limits: 'До 10\u00a0000 строк и 5 МБ',
    tooLarge:
      'Файл больше 5 МБ. Разделите его или удалите лишние листы и картинки.',
    unreadable: 'Файл не открывается. Выберите файл CSV или XLSX.',
    checking: 'Проверяем строки…',
    replace: 'Выбрать другой файл',
    nothingSaved: 'Ничего не сохранено',
  },
  guide: {
    title: 'Что должно быть в файле',
    description:
      'По строке на человека или машину: имя и что-то одно — логин, ID устройства или номер телефона. Заголовки пишутся по-английски, как в шаблоне.',
    template: { xlsx: 'Шаблон Excel', csv: 'Шаблон CSV' },
    content: 'Что указать',
    example: 'Пример',
    name: {
      content: 'Имя, которое видят диспетчеры. Обязательно.',
      example: 'Анна Морозова',
    },
    login: {
      content: 'Логин. Приглашает человека в приложение.',
      example: 'anna.morozova',
    },
    deviceId: {
      content: 'ID устройства. Добавляет трекер.',
      example: '356938035643809',
    },
    phoneNumber: {
      content:
        'Номер. Добавляет кнопочный телефон и запрашивает согласие по SMS.',
      example: '+44 7700 900461',
    },
    role: {
      content:
        'Роль, если есть логин: Employee (сотрудник), Manager (диспетчер) или Admin. По умолчанию Employee.',
      example: 'Manager',
    },
    kind: {
      content:
        'Employee (сотрудник) или Vehicle (машина). По умолчанию для трекера Vehicle, иначе Employee.',
      example: 'Vehicle',
    },
    team: {
      content:
        'Команда, необязательно. Новое название создаёт команду. Диспетчеры и администраторы в команды не входят.',
      example: 'Монтаж',
    },
  },
  /** The server matches headers in English only. */
  column: {
    name: 'Name',
    login: 'Login',
    deviceId: 'Device ID',
    phoneNumber: 'Phone number',
    role: 'Role',
    kind: 'Type',
    team: 'Team',
  },
  table: {
    rowNumber: 'Строка',
    column: 'Столбец',
    value: 'Значение',
    cause: 'Что исправить',
    source: 'Добавится как',
    identifier: 'Логин, ID или номер',
    emptyCell: 'Пусто',
    wholeRow: 'Вся строка',
  },
  source: {
    app: 'Приглашение',
    tracker: 'Трекер',
    network: 'Кнопочный телефон',
  },
  count: {
    app_one: '{{count, number}} приглашение',
    app_few: '{{count, number}} приглашения',
    app_many: '{{count, number}} приглашений',
    app_other: '{{count, number}} приглашения',
    tracker_one: '{{count, number}} трекер',
    tracker_few: '{{count, number}} трекера',
    tracker_many: '{{count, number}} трекеров',
    tracker_other: '{{count, number}} трекера',
    network_one: '{{count, number}} кнопочный телефон',
    network_few: '{{count, number}} кнопочных телефона',
    network_many: '{{count, number}} кнопочных телефонов',
    network_other: '{{count, number}} кнопочных телефона',
    newTeam_one: '{{count, number}} новая команда',
    newTeam_few: '{{count, number}} новые команды',
    newTeam_many: '{{count, number}} новых команд',
    newTeam_other: '{{count, number}} новые команды',
  },
  preview: {
    invalidRows_one: '{{count, number}} строка с ошибками',
    invalidRows_few: '{{count, number}} строки с ошибками',
    invalidRows_many: '{{count, number}} строк с ошибками',
    invalidRows_other: '{{count, number}} строки с ошибками',
    validRows_one: '{{count, number}} строка готова',
    validRows_few: '{{count, number}} строки готовы',
    validRows_many: '{{count, number}} строк готово',
    validRows_other: '{{count, number}} строки готовы',
    fixHint:
      'Ничего не сохранено. Исправьте эти строки в таблице и выберите файл снова.',
    restorePlus: 'Добавить недостающий + к номерам',
    restorePlusHint:
      'Только если все они начинаются с кода страны. Иначе SMS может прийти постороннему.',
    newTeams_one: 'Новые команды: {{names}}',
    newTeams_few: 'Новые команды: {{names}}',
    newTeams_many: 'Новые команды: {{names}}',
    newTeams_other: 'Новые команды: {{names}}',
    ignoredColumns_one: 'Пропущенные столбцы: {{names}}',
    ignoredColumns_few: 'Пропущенные столбцы: {{names}}',
    ignoredColumns_many: 'Пропущенные столбцы: {{names}}',
    ignoredColumns_other: 'Пропущенные столбцы: {{names}}',
    ignoredSheets_one: 'Пропущенные листы: {{names}}',
    ignoredSheets_few: 'Пропущенные листы: {{names}}',
    ignoredSheets_many: 'Пропущенные листы: {{names}}',
    ignoredSheets_other: 'Пропущенные листы: {{names}}',
    submit_one: 'Импортировать {{count, number}} строку',
    submit_few: 'Импортировать {{count, number}} строки',
    submit_many: 'Импортировать {{count, number}} строк',
    submit_other: 'Импортировать {{count, number}} строки',
  },
  cause: {
    required: 'Заполните эту ячейку.',
    tooShort: 'Слишком коротко. Нужно не менее {{lengthLimit}} символов.',
    tooLong: 'Слишком длинно. Нужно не более {{lengthLimit}} символов.',
    dateCell:
      'Таблица превратила значение в дату. Задайте столбцу текстовый формат и введите его заново.',
    formulaError:
      'Формула в таблице вернула ошибку. Введите значение или очистите ячейку.',
    roundedNumber:
      'Таблица округлила число, последние цифры потеряны. Задайте столбцу текстовый формат и введите число заново.',
    formattedNumber:
      'Таблица добавила в число разделители. Задайте столбцу текстовый формат и введите число заново.',
    plusMissing:
      'Перед кодом страны нет знака +. Таблицы убирают его из числовых ячеек.',
    identifierMissing: 'Укажите логин, ID устройства или номер телефона.',
    multipleIdentifiers:
      'Оставьте в строке что-то одно: логин, ID устройства или номер телефона.',
    roleWithoutLogin: 'Диспетчеру и администратору нужен логин.',
    vehicleWithLogin: 'У машины не может быть логина. Укажите ID устройства.',
    duplicate: 'Такое же значение есть в строке {{firstRowNumber}}.',
    taken:
      'Уже используется. Удалите строку, если добавляли её раньше, или укажите другое значение.',
    cellWithoutHeader:
      'Значение стоит в столбце без заголовка. В файле CSV имя с запятой нужно взять в кавычки.',
    unclosedQuote:
      'Здесь открыта и не закрыта кавычка, поэтому строки ниже не читаются.',
  },
  invalidValue: {
    name: 'В имени есть символ, который нельзя сохранить. Введите имя заново.',
    login: 'В логине не должно быть пробелов и скрытых символов.',
    deviceId: 'Только латинские буквы, цифры и знаки . : _ -',
    phoneNumber:
      'Введите номер полностью, с + и кодом страны, например +44 7700 900461.',
    role: 'Укажите Employee, Manager или Admin.',
    kind: 'Укажите Employee или Vehicle.',
    team: 'В названии есть символ, который нельзя сохранить. Введите название заново.',
  },
  result: {
    title: 'Импорт завершён',
    codesTitle: 'Скачайте коды приглашений сейчас',
    codesDescription:
      'Позже получить их нельзя. Каждый код позволяет один раз задать пароль и действует 7 дней.',
    download: { xlsx: 'Скачать для Excel', csv: 'Скачать CSV' },
    consentTitle: 'SMS с запросом согласия отправляются',
    consentDescription:
      'Пока согласие не получено, у кнопочного телефона статус «Ждём согласия».',
    viewUnits: 'К объектам',
    restart: 'Импортировать ещё файл',
  },
  leave: {
    title: 'Уйти без кодов приглашений?',
    description:
      'Придётся создавать новый код для каждого в разделе «Пользователи».',
    confirm: 'Уйти',
    cancel: 'Остаться',
  },
};
