export const navigation = {
  tab: {
    Map: 'Mapa',
    Units: 'Unidades',
    Tasks: 'Tareas',
    Chats: 'Chats',
    MyDay: 'Mi día',
    MyHistory: 'Historial',
    SettingsTab: 'Ajustes',
  },
  tabWithUnread_one: '{{label}}, {{count}} sin leer',
  tabWithUnread_many: '{{label}}, {{count}} sin leer',
  tabWithUnread_other: '{{label}}, {{count}} sin leer',
  newTask: 'Asignar',
  startShift: 'Iniciar',
  stopShift: 'Terminar',
  crash: {
    title: 'Algo salió mal',
    description:
      'Esta pantalla dejó de funcionar. Reinicia Crewlight para continuar.',
    restart: 'Reiniciar',
  },
};
