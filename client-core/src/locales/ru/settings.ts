export const settings = {
  title: 'Настройки',
  general: 'Общие',
  account: 'Аккаунт',
  passwordHint: 'Один для веб-консоли и приложения',
  appearance: 'Интерфейс',
  rememberMeHint: 'Не выходить на этом телефоне',
  rememberBrowserHint: 'Не выходить при закрытии браузера',
  theme: {
    title: 'Тема',
    dark: 'Тёмная',
    light: 'Светлая',
    system: 'Системная',
  },
  language: { title: 'Язык' },
  distanceUnit: { title: 'Расстояния', kilometers: 'Километры', miles: 'Мили' },
  signOut: {
    action: 'Выйти',
    title: 'Выйти из аккаунта?',
    description: 'Данные компании будут удалены с этого телефона.',
    descriptionOnShift:
      'Смена завершится, передача геопозиции прекратится. Данные компании будут удалены с этого телефона.',
    credentialsKept:
      'Логин и пароль сохранятся. На общем телефоне сначала выключите «Запомнить меня».',
    unsentText:
      'У вас есть неотправленные сообщения или черновики. При выходе они будут удалены.',
    queuedFixes_one: '{{count, number}} точка ещё не отправлена',
    queuedFixes_few: '{{count, number}} точки ещё не отправлены',
    queuedFixes_many: '{{count, number}} точек ещё не отправлено',
    queuedFixes_other: '{{count, number}} точки ещё не отправлены',
    queuedFixesHint:
      'Всё, что не удастся отправить сейчас, останется на телефоне до вашего следующего входа.',
  },
};
