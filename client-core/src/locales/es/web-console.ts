export const webConsole = {
  skipToContent: 'Saltar al contenido',
  backToSignIn: 'Volver al inicio de sesión',
  goHome: 'Ir a la página de inicio',
  offline:
    'Se perdió la conexión, reconectando. Última actualización: {{time}}',
  rail: {
    label: 'Secciones',
    map: 'Mapa',
    history: 'Historial',
    admin: 'Admin',
  },
  adminTab: { deletion: 'Eliminación', audit: 'Auditoría' },
  account: {
    label: 'Cuenta: {{name}}',
    switchTheme: { dark: 'Usar tema oscuro', light: 'Usar tema claro' },
  },
  forbidden: {
    title: 'Tu rol no tiene acceso a esta página',
    description: 'Habla con tu administrador si la necesitas para tu trabajo.',
  },
  notFound: {
    title: 'Página no encontrada',
    description: 'Puede que el enlace esté mal escrito o ya no sirva.',
  },
  pageError: {
    title: 'Esta página dejó de funcionar',
    description: 'Revisa tu conexión y recarga para continuar.',
    reload: 'Recargar',
  },
  table: {
    rowRange: '{{first}}–{{last}} de {{total}}',
    previousPage: 'Página anterior',
    nextPage: 'Página siguiente',
  },
  range: {
    presets: 'Periodo',
    previousMonth: 'Mes anterior',
    nextMonth: 'Mes siguiente',
    startTime: {
      label: 'Desde',
      hour: 'Hora de inicio',
      minute: 'Minuto de inicio',
    },
    endTime: { label: 'Hasta', hour: 'Hora de fin', minute: 'Minuto de fin' },
    apply: 'Ver este periodo',
  },
  unitPicker: {
    selection: '{{label}}: {{name}}',
    omitted_one: '{{count, number}} más. Escribe para acotar la lista.',
    omitted_many: '{{count, number}} más. Escribe para acotar la lista.',
    omitted_other: '{{count, number}} más. Escribe para acotar la lista.',
  },
  map: {
    label: 'Mapa',
    fit: 'Ver todo',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    keyboardHint: 'Flechas para mover, Intro para elegir',
    notLoaded: 'No hay mapa de calles cargado',
  },
  liveMap: {
    title: 'Mapa en vivo',
    statusFilter: 'Filtrar por estado',
    connection: {
      connected: 'En vivo',
      connecting: 'Conectando',
      disconnected: 'Sin conexión',
    },
    details: 'Detalles de la unidad',
    openHistory: 'Abrir historial',
    lastStop: 'Última parada',
    route: {
      destination: 'Ruta hasta',
      hint: 'O haz clic en el mapa para ver la distancia y el tiempo por carretera.',
      close: 'Cerrar la ruta',
    },
    pointHint: 'Clic derecho para enviar una tarea',
    pointTouchHint: 'Mantén pulsado un lugar para enviar una tarea',
    mapFailed:
      'El mapa no está disponible; tus unidades se muestran en una tabla.',
    column: {
      name: 'Nombre',
      position: 'Última posición',
      actions: 'Acciones',
    },
  },
  history: {
    ownTitle: 'Mi historial',
    unit: 'Persona o vehículo',
    chooseUnit: '¿Qué historial quieres ver?',
    endpoint: {
      first: 'Primera · {{time}}',
      last: 'Última · {{time}}',
      latest: 'Más reciente · {{time}}',
    },
    noData: 'Sin datos',
    playbackSpeed: 'Velocidad de reproducción',
    playbackHint: 'Reproduce o arrastra sobre el gráfico',
    accuracy: 'Precisión ±{{distance}}',
    battery: 'Batería {{percent}}\u00a0%',
  },
};
