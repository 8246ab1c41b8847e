export const auth = {
  welcome: 'С возвращением',
  signInHint: 'Войдите в рабочий аккаунт.',
  login: 'Логин',
  password: 'Пароль',
  showPassword: 'Показать пароль',
  hidePassword: 'Скрыть пароль',
  passwordHint: 'Не менее {{limit}} символов.',
  rememberMe: 'Запомнить меня',
  signIn: 'Войти',
  haveInvitation: 'У меня есть код приглашения',
  activation: {
    title: 'Активация аккаунта',
    description:
      'Введите код от администратора и придумайте пароль. Если вы забыли пароль, попросите новый код.',
    code: 'Код приглашения',
    password: 'Новый пароль',
    submit: 'Активировать и войти',
  },
  passwordChange: {
    title: 'Изменить пароль',
    description: 'Сеансы на других телефонах и в браузерах завершатся.',
    currentPassword: 'Текущий пароль',
    newPassword: 'Новый пароль',
    submit: 'Сохранить пароль',
    done: 'Пароль изменён',
  },
};
