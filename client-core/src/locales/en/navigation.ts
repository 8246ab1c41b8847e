export const navigation = {
  tab: {
    Map: 'Map',
    Units: 'Units',
    Tasks: 'Tasks',
    Chats: 'Chats',
    MyDay: 'My Day',
    MyHistory: 'My History',
    SettingsTab: 'Settings',
  },
  tabWithUnread_one: '{{label}}, {{count}} unread',
  tabWithUnread_other: '{{label}}, {{count}} unread',
  // The center tab has room for about 10 characters.
  newTask: 'New task',
  startShift: 'Start shift',
  stopShift: 'Stop shift',
  crash: {
    title: 'Something went wrong',
    description: 'This screen stopped working. Restart Crewlight to carry on.',
    restart: 'Restart',
  },
} as const;
