export const common = {
  appName: 'Crewlight',
  tagline: 'Когда вас видно на карте, горит огонёк.',
  add: 'Добавить',
  back: 'Назад',
  cancel: 'Отмена',
  clear: 'Очистить',
  close: 'Закрыть',
  done: 'Готово',
  edit: 'Изменить',
  loading: 'Загрузка',
  remove: 'Удалить',
  retry: 'Повторить',
  save: 'Сохранить',
  showMore: 'Показать ещё',
  loadFailed: 'Не удалось загрузить',
  offline: 'Нет сети',
  cachedData: 'Сохранённые данные · {{age}}',
  discard: {
    title: 'Выйти без сохранения?',
    description: 'Введённые данные не сохранятся.',
    confirm: 'Не сохранять',
    cancel: 'Остаться',
  },
  role: { admin: 'Администратор', manager: 'Диспетчер', employee: 'Сотрудник' },
  validation: {
    required: 'Заполните это поле.',
    minLength: 'Введите не менее {{limit}} символов.',
    maxLength: 'Введите не более {{limit}} символов.',
    pattern: 'Неверный формат.',
    range: 'Введите число от {{minimum}} до {{maximum}}.',
  },
};

export const commonErrors = {
  unknown: 'У нас что-то пошло не так. Повторите попытку.',
  timeout: 'Сервер слишком долго не отвечает.',
  unreachable: 'Нет связи с сервером. Проверьте подключение.',
  forbidden: 'Для вашей роли это недоступно.',
  notFound: 'Этих данных больше нет.',
  invalidInput: 'Проверьте данные и повторите попытку.',
  payloadTooLarge: 'Слишком много данных для отправки.',
  tlsRequired:
    'Соединение не защищено. Используйте адрес, который начинается с https.',
  crossOriginRequest:
    'Откройте Crewlight по его собственному адресу и повторите попытку.',
  routeNotFound:
    'Сервер не поддерживает это действие. Обновите или перезагрузите Crewlight.',
  invalidToken: 'Сеанс завершён. Войдите снова.',
  companySuspended: 'Услуга не активна для вашей компании.',
  invalidCredentials: 'Неверный логин или пароль.',
  invalidActivationCode:
    'Код неверен, использован или истёк. Попросите новый у администратора.',
  wrongPassword: 'Это не ваш текущий пароль.',
  databaseUnavailable: 'Crewlight сейчас недоступен. Повторите чуть позже.',
  tooManyRequests: 'Слишком много запросов. Повторите через несколько секунд.',
  tooManyAttempts: 'Слишком много попыток. Повторите через 15 минут.',
};
