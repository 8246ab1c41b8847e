export const map = {
  searchPlaceholder: 'Buscar por nombre',
  fitAll: 'Ver todas las unidades',
  showList: 'Ver como lista',
  centerOnUnit: 'Centrar en {{name}}',
  zoomToUnits: 'Acercar a estas unidades',
  unitMarker: '{{name}}, {{status}}',
  unitsHere_one: '{{count, number}} unidad aquí',
  unitsHere_many: '{{count, number}} de unidades aquí',
  unitsHere_other: '{{count, number}} unidades aquí',
  nearAddress: 'Cerca de {{address}}',
  loadingUnits: 'Cargando unidades',
  notOnMap: {
    chip: 'Sin ubicar ({{total}})',
    title: 'Sin ubicar',
    description: 'Aún sin posición, o solo con una aproximada',
  },
  unavailable: {
    title: 'Mapa no disponible',
    listHint: 'Tus unidades se muestran en una lista.',
  },
  picker: {
    searchPlaceholder: 'Buscar una dirección',
    hint: 'Busca una dirección o toca el mapa.',
    pin: 'Punto elegido',
    confirm: 'Usar este punto',
  },
};
