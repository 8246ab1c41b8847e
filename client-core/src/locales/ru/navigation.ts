export const navigation = {
  tab: {
    Map: 'Карта',
    Units: 'Объекты',
    Tasks: 'Задачи',
    Chats: 'Чаты',
    MyDay: 'Мой день',
    MyHistory: 'История',
    SettingsTab: 'Настройки',
  },
  tabWithUnread_one: '{{label}}, непрочитанных: {{count}}',
  tabWithUnread_few: '{{label}}, непрочитанных: {{count}}',
  tabWithUnread_many: '{{label}}, непрочитанных: {{count}}',
  tabWithUnread_other: '{{label}}, непрочитанных: {{count}}',
  newTask: 'Поручить',
  startShift: 'На смену',
  stopShift: 'Завершить',
  crash: {
    title: 'Что-то пошло не так',
    description: 'Этот экран перестал работать. Перезапустите Crewlight.',
    restart: 'Перезапустить',
  },
};
