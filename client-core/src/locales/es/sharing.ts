export const sharing = {
  stopShift: 'Terminar turno',
  switchLabel: 'Compartir mi ubicación',
  openSettings: 'Abrir ajustes',
  openSettingsShort: 'Ajustar',
  settingsUnavailable:
    'No se pudieron abrir los ajustes. Usa la app de ajustes del teléfono.',
  dismiss: 'Entendido',
  startRefused: 'Tu turno no empezó porque la ubicación está desactivada.',
  alertChannelName: 'Alertas',
  shiftState: {
    offShift: 'Fuera de turno',
    paused: 'En pausa',
    blocked: 'En turno',
    sharing: 'En turno',
  },
  status: {
    offShift: {
      title: 'No compartes ubicación',
      description: 'Tu turno no ha empezado',
    },
    ended: {
      title: 'No compartes ubicación',
      description: 'Tu turno terminó a las {{time}}',
    },
    otherPhone: {
      title: 'Este teléfono no comparte',
      description: 'Puede que otro sí lo haga',
    },
    paused: {
      title: 'Ubicación en pausa',
      description: 'Tus responsables ven «En pausa»',
    },
    blocked: {
      title: 'No compartes ubicación',
      description: 'Tu turno sigue en curso',
    },
    sharing: {
      title: 'Compartes ubicación',
      description: 'La ven tus responsables',
    },
    searching: {
      title: 'Compartes ubicación',
      description: 'Buscando tu posición…',
    },
  },
  onShiftSince: 'Desde las {{time}}',
  upload: {
    complete: 'Todas las posiciones enviadas',
    shiftWaiting: 'Turno guardado en este teléfono',
    uploading_one: 'Enviando {{count, number}} posición',
    uploading_many: 'Enviando {{count, number}} de posiciones',
    uploading_other: 'Enviando {{count, number}} posiciones',
    waiting_one: '{{count, number}} posición por enviar',
    waiting_many: '{{count, number}} de posiciones por enviar',
    waiting_other: '{{count, number}} posiciones por enviar',
  },
  issues: {
    locationDenied: {
      title: 'Ubicación desactivada: actívala en ajustes',
      description: 'Permite la ubicación para iniciar tu turno.',
    },
    locationWithdrawn: {
      title: 'Ubicación desactivada: actívala en ajustes',
      description:
        'No se registra nada hasta que vuelvas a permitir la ubicación.',
    },
    locationServicesOff: {
      title: 'Ubicación desactivada: actívala en ajustes',
      description: 'La ubicación está desactivada en todo el teléfono.',
    },
    foregroundOnly: {
      title: 'Solo compartes con la app abierta',
      description:
        'Para compartir con la pantalla bloqueada, permite la ubicación siempre.',
    },
    noticeHidden: {
      title: 'Solo compartes con la app abierta',
      description:
        'Crewlight nunca comparte sin un aviso visible. Permite sus notificaciones.',
    },
    approximate: {
      title: 'Tu ubicación es aproximada',
      description:
        'Es demasiado imprecisa para el mapa. Activa la ubicación precisa.',
    },
    alertsOff: {
      title: 'Notificaciones desactivadas',
      description: 'No recibirás avisos de tareas ni mensajes nuevos.',
    },
    batteryOptimized: {
      title: 'El ahorro de batería puede cortar el envío',
      description: 'Desactiva la optimización de batería para Crewlight.',
    },
    noSignal: {
      title: 'Sin posición desde hace unos minutos',
      description:
        'Suele pasar en interiores y bajo tierra. El envío se reanuda solo.',
    },
    interrupted: {
      title: 'El envío se interrumpió',
      description:
        'Crewlight se cerró durante tu turno y a tu recorrido le falta un tramo.',
    },
    stopped: {
      title: 'Tu ubicación dejó de compartirse',
      description: 'Tu turno sigue en curso. Abre Crewlight para continuar.',
    },
    droppedFixes: {
      title: 'Se perdieron las posiciones más antiguas',
      description:
        'Sin conexión, este teléfono guarda 5000 posiciones. Conéctate para enviar el resto.',
    },
    longShift: {
      title: '¿Sigues trabajando?',
      description:
        'Tu turno lleva más de 12 horas. Terminará automáticamente al cumplir 16.',
    },
    timeLimit: {
      title: 'Tu turno terminó tras 16 horas',
      description: 'Si sigues trabajando, inicia otro.',
    },
    endedByServer: {
      title: 'Tu turno se dio por terminado',
      description:
        'Iniciaste uno en otro teléfono o un administrador cambió tu cuenta.',
    },
    clockChanged: {
      title: 'Tu turno se dio por terminado',
      description:
        'El reloj de este teléfono se adelantó. Inicia otro turno para continuar.',
    },
    otherPhone: {
      title: 'Hay un turno abierto',
      description:
        'Empezó en otro teléfono o antes de reinstalar la app. Un turno nuevo lo sustituye.',
    },
  },
  otherPhoneShift: { end: 'Terminar ese turno' },
  stopSheet: {
    title: '¿Terminar tu turno?',
    description:
      'Dejarás de compartir tu ubicación. No se registra nada hasta que inicies otro turno.',
    confirm: 'Terminar ahora',
    cancel: 'Seguir trabajando',
  },
  disclosure: {
    title: 'Antes de empezar',
    changedTitle: 'Nuevo aviso de seguimiento',
    what: {
      title: 'Tus responsables ven dónde estás',
      description:
        'Crewlight envía tu ubicación, velocidad y nivel de batería a {{company}}, incluso cuando la app está cerrada o no se usa.',
    },
    when: {
      title: 'Solo durante un turno que tú inicias',
      description: 'Pausa o termina cuando quieras. Nadie más puede activarlo.',
    },
    visibility: {
      title: 'Nunca en secreto',
      description:
        'Verás un aviso mientras compartes, y en Historial, lo que se registró.',
    },
    companyNotice: 'Aviso de {{company}}',
    promptHint:
      'Después, tu teléfono pedirá permisos de ubicación y notificaciones.',
    accept: 'Aceptar e iniciar turno',
    decline: 'Ahora no',
  },
  banner: {
    sharing: 'Compartes ubicación',
    foregroundOnly: 'Compartes con la app abierta',
    paused: 'Ubicación en pausa',
    blocked: 'Sin compartir: ubicación desactivada',
    hint: 'Abre Mi día',
  },
  systemNotice: {
    channelName: 'Ubicación compartida',
    sharing: {
      title: 'Compartes ubicación',
      body: 'Tus responsables ven dónde estás hasta que pauses o termines.',
    },
    blocked: {
      title: 'Sin compartir: ubicación desactivada',
      body: 'Tu turno sigue en curso. Activa la ubicación para continuar.',
    },
  },
  vehicleNotice: 'Tu vehículo, {{vehicleName}}, se localiza a todas horas',
  map: { ownPosition: 'Tu posición', taskTarget: 'Próxima tarea: {{title}}' },
  history: {
    description: 'Tus responsables ven los mismos recorridos que tú.',
    emptyTitle: 'Aún no hay turnos',
    emptyDescription:
      'Inicia un turno y su recorrido aparecerá aquí tal como lo ven tus responsables.',
    sharingTime: 'Compartido',
    distance: 'Distancia',
    stops: 'Paradas',
    period: '{{start}} – {{end}}',
    openPeriod: 'Desde las {{start}}',
    pauses_one: '{{count}} pausa',
    pauses_many: '{{count}} de pausas',
    pauses_other: '{{count}} pausas',
    endedAutomatically: 'Fin automático',
    pendingUpload: 'Tus últimas posiciones aparecerán aquí cuando se envíen.',
    openHint: 'Abre el recorrido de este día',
  },
};
