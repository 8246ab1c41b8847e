export const geofences = {
  title: 'Sitios',
  count_one: '{{count, number}} sitio',
  count_many: '{{count, number}} de sitios',
  count_other: '{{count, number}} sitios',
  add: 'Nuevo sitio',
  searchPlaceholder: 'Buscar sitios',
  details: 'Detalles del sitio',
  markerLabel: 'Sitio: {{name}}',
  occupancy_one: '{{count, number}} en el sitio',
  occupancy_many: '{{count, number}} en el sitio',
  occupancy_other: '{{count, number}} en el sitio',
  radius: 'Radio de {{distance}}',
  cornerCount_one: '{{count}} vértice',
  cornerCount_many: '{{count}} de vértices',
  cornerCount_other: '{{count}} vértices',
  alertsOn: 'Con alertas',
  alertsOff: 'Sin alertas',
  sendTask: 'Enviar tarea',
  empty: {
    title: 'Aún no hay sitios',
    description:
      'Marca tu almacén y tus clientes para ver quién llega y cuánto tiempo se queda.',
  },
  noMatches: {
    title: 'Ningún sitio coincide',
    description: 'Prueba otro nombre u otra dirección.',
  },
  visits: {
    title: 'Visitas recientes',
    present: 'Ahora en el sitio',
    open: '{{arrival}} – ahora',
    offline: '{{arrival}} – {{lastSeen}}, luego sin señal',
    period: '{{arrival}} – {{departure}}',
    empty: {
      title: 'Aún no hay visitas',
      description:
        'Se registra una visita cuando una persona o un vehículo pasa aquí un minuto.',
    },
  },
  remove: {
    title: '¿Quitar el sitio {{name}}?',
    description:
      'El sitio saldrá del mapa y no registrará más visitas. Las anteriores seguirán en Informes.',
    confirm: 'Quitar sitio',
    done: 'Se quitó el sitio {{name}}',
  },
  editor: {
    editTitle: 'Editar sitio',
    name: 'Nombre',
    namePlaceholder: 'Un cliente, un almacén o una obra',
    address: 'Dirección',
    addressPlaceholder: 'Busca o pega coordenadas',
    shape: 'Forma',
    shapeType: { circle: 'Círculo', polygon: 'Contorno' },
    radius: 'Radio en metros',
    radiusSlider: 'Radio',
    removeLastCorner: 'Quitar último',
    clearCorners: 'Reiniciar',
    alerts: 'Alertas de este sitio',
    alertsHint: 'Desactívalas en lugares concurridos, como tu almacén.',
    createNote: 'Las visitas de los últimos 7 días se añaden automáticamente.',
    editNote:
      'La forma nueva se aplica desde ahora. Las visitas anteriores no cambian.',
    save: 'Guardar sitio',
    saved: 'Se guardó el sitio {{name}}',
    required: {
      circle:
        'Elige una dirección o haz clic en el mapa para colocar el sitio.',
      polygon: 'Haz clic en el mapa para añadir al menos tres vértices.',
    },
    drawHint: {
      circle: 'Haz clic en el mapa para colocar el sitio',
      polygon: 'Haz clic en cada vértice del sitio, en orden',
    },
    adjustHint: {
      circle:
        'Arrastra el centro para moverlo o el borde para cambiar su tamaño',
      polygon:
        'Haz clic para añadir un vértice, arrástralo para moverlo o quítalo con doble clic',
    },
    handle: {
      center: 'Centro. Muévelo con las flechas.',
      edge: 'Borde. Cambia el tamaño con las flechas izquierda y derecha.',
      corner: 'Vértice {{number}}. Muévelo con las flechas o quítalo con Supr.',
      midpoint: 'Añadir un vértice aquí',
    },
  },
};
