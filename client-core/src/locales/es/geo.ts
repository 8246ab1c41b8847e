export const geo = {
  nameInSettlement: '{{name}}, {{settlement}}',
  nearStreet: 'Cerca de {{street}}',
  noResults: 'No se encontró la dirección. Revísala o pega unas coordenadas.',
  routeSummary: '{{distance}} por carretera · aprox. {{duration}}',
};

export const geoErrors = {
  mapNotLoaded:
    'No habrá direcciones ni rutas hasta que tu operador cargue un mapa.',
  outsideMap: 'El origen o el destino está fuera del área de tu mapa.',
  noRoadNearby: 'No hay ninguna vía cerca del origen o del destino.',
  noRoute: 'No hay ruta por carretera entre estos dos puntos.',
};
