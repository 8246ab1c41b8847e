export const units = {
  title: 'Unidades',
  detailTitle: 'Unidad',
  count_one: '{{count, number}} unidad',
  count_many: '{{count, number}} de unidades',
  count_other: '{{count, number}} unidades',
  searchPlaceholder: 'Buscar personas y vehículos',
  kind: { employee: 'Persona', vehicle: 'Vehículo' },
  source: { app: 'App móvil', tracker: 'Localizador', network: 'Red móvil' },
  status: {
    moving: 'En marcha',
    stopped: 'En parada',
    offline: 'Sin señal',
    noFix: 'Sin posición',
  },
  statusCount: '{{status}} {{total}}',
  sharing: {
    onShift: 'En turno {{since}}',
    paused: 'En pausa',
    offShift: 'Fuera de turno',
  },
  consent: { pending: 'Esperando permiso', withdrawn: 'Permiso retirado' },
  removed: 'Unidad retirada',
  neverReported: 'Nunca ha transmitido',
  lastSeen: 'Última señal {{age}}',
  approximate: 'Posición aproximada, a menos de {{distance}} de {{address}}',
  batteryLevel: '{{percent}}\u00a0%',
  accuracyRadius: '±{{distance}}',
  reading: {
    speed: 'Velocidad',
    battery: 'Batería',
    accuracy: 'Precisión',
    source: 'Fuente',
    unknown: '–',
  },
  action: {
    history: 'Historial',
    historyOf: 'Historial de {{name}}',
    message: 'Mensaje',
    messageTo: 'Escribir a {{name}}',
    call: 'Llamar',
    callTo: 'Llamar a {{name}}',
    assignTask: 'Tarea',
    route: 'Ruta',
  },
  empty: {
    title: 'Aún no hay unidades',
    adminHint:
      'Invita a una persona, o añade un localizador o un teléfono básico.',
    managerHint:
      'Las personas y los vehículos aparecen aquí cuando administración los añade.',
  },
  noMatches: {
    title: 'Sin resultados',
    description: 'Revisa lo que escribiste o quita los filtros.',
    clear: 'Quitar filtros',
  },
  noPosition: {
    title: 'Aún sin posición',
    app: 'Aparecerá cuando inicie un turno.',
    tracker: 'Aparecerá cuando el localizador transmita por primera vez.',
    network: 'Aparecerá cuando se localice el teléfono por primera vez.',
  },
  locate: {
    action: 'Localizar ahora',
    unavailable: 'No se puede localizar',
    countdown: 'Repetir en {{time}}',
    limitHint: 'Un teléfono básico se puede localizar una vez cada 5 minutos.',
    awaitingHint: 'Solicitud enviada. Esperando la respuesta de la red.',
    consentHint: {
      pending:
        'Podrás localizar este teléfono cuando su titular acepte por SMS.',
      withdrawn: 'Su titular ya no acepta la localización de este teléfono.',
    },
  },
  route: {
    title: 'Ruta desde {{name}}',
    hint: 'Busca una dirección o toca el mapa para ver la distancia y el tiempo por carretera.',
    distance: 'Por carretera',
    duration: 'Duración',
    arrival: 'Llegada',
  },
};

export const unitsErrors = {
  positionRequestTooSoon: 'Este teléfono se localizó hace menos de 5 minutos.',
  consentMissing: 'Su titular no ha aceptado la localización de este teléfono.',
  gatewayUnavailable: 'La red móvil no respondió. Inténtalo de nuevo.',
  notBasicPhone: 'La red solo puede localizar teléfonos básicos.',
  unitRemoved: 'Esta unidad se retiró.',
};
