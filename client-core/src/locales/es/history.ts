export const history = {
  title: 'Historial',
  period: '{{start}} – {{end}}',
  namedDay: '{{dayName}}, {{date}}',
  preset: { today: 'Hoy', yesterday: 'Ayer', week: '7 días', month: '31 días' },
  range: {
    title: 'Elige un periodo',
    limit: 'Hasta {{limit}} días a la vez',
    change: 'Cambiar periodo, {{period}}',
    previous: 'Periodo anterior',
    next: 'Periodo siguiente',
    from: 'Desde',
    to: 'Hasta',
    apply: 'Ver historial',
  },
  rangeProblem: {
    reversed: 'El fin debe ser posterior al inicio.',
    tooLong: 'Elige {{limit}} días o menos.',
    future: 'Este periodo aún no ha empezado.',
  },
  changeUnit: 'Cambiar unidad, {{name}}',
  chooseUnit: 'Elige una unidad',
  fitTrack: 'Ver todo el recorrido',
  summary: { distance: 'Distancia', movingTime: 'En marcha', stops: 'Paradas' },
  empty: {
    title: 'No hay movimiento registrado',
    description: 'Prueba otro día o un periodo más largo.',
  },
  playback: {
    play: 'Reproducir',
    pause: 'Pausar',
    scrubber: 'Posición en el recorrido',
    nextFix: 'Posición siguiente',
    previousFix: 'Posición anterior',
    speed: '{{speed}}×',
    changeSpeed: 'Velocidad de reproducción {{speed}}×',
    cursor: 'Posición: {{time}}',
  },
  timeline: 'Cronología',
  stop: 'Parada {{number}}',
  arrived: 'Llegada {{time}}',
  left: 'Salida {{time}}',
  lastSeen: 'Última señal {{time}}',
  position: {
    first: 'Primera posición {{time}}',
    last: 'Última posición {{time}}',
    latest: 'Posición más reciente {{time}}',
  },
  interruption: {
    gap: '{{duration}} sin datos',
    paused: '{{duration}} en pausa',
    offShift: '{{duration}} fuera de turno',
  },
};

export const historyErrors = {
  rangeReversed: 'El fin debe ser posterior al inicio.',
  rangeTooLong: 'Elige 31 días o menos.',
};
