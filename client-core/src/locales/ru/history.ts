export const history = {
  title: 'История',
  period: '{{start}} – {{end}}',
  namedDay: '{{dayName}}, {{date}}',
  preset: {
    today: 'Сегодня',
    yesterday: 'Вчера',
    week: '7 дней',
    month: '31 день',
  },
  range: {
    title: 'Выберите период',
    limit: 'Не более {{limit}} дн. за раз',
    change: 'Изменить период, {{period}}',
    previous: 'Предыдущий период',
    next: 'Следующий период',
    from: 'Начало',
    to: 'Конец',
    apply: 'Показать историю',
  },
  rangeProblem: {
    reversed: 'Конец должен быть позже начала.',
    tooLong: 'Выберите не более {{limit}} дн.',
    future: 'Этот период ещё не начался.',
  },
  changeUnit: 'Сменить объект, {{name}}',
  chooseUnit: 'Выберите объект',
  fitTrack: 'Показать весь трек',
  summary: { distance: 'Пробег', movingTime: 'В пути', stops: 'Стоянки' },
  empty: {
    title: 'Перемещений не записано',
    description: 'Выберите другой день или период подлиннее.',
  },
  playback: {
    play: 'Воспроизвести',
    pause: 'Пауза',
    scrubber: 'Точка на треке',
    nextFix: 'Следующая точка',
    previousFix: 'Предыдущая точка',
    speed: '{{speed}}×',
    changeSpeed: 'Скорость воспроизведения {{speed}}×',
    cursor: 'Точка: {{time}}',
  },
  timeline: 'Хронология',
  stop: 'Стоянка {{number}}',
  arrived: 'Прибытие {{time}}',
  left: 'Отъезд {{time}}',
  lastSeen: 'Последний сигнал {{time}}',
  position: {
    first: 'Первая точка {{time}}',
    last: 'Конечная точка {{time}}',
    latest: 'Последняя точка {{time}}',
  },
  interruption: {
    gap: 'Нет данных {{duration}}',
    paused: 'Пауза {{duration}}',
    offShift: 'Не на смене {{duration}}',
  },
};

export const historyErrors = {
  rangeReversed: 'Конец должен быть позже начала.',
  rangeTooLong: 'Выберите не больше 31 дня.',
};
