export const geo = {
  nameInSettlement: '{{name}}, {{settlement}}',
  nearStreet: 'Cerca de {{street}}',
  streetWithNumber: '{{street}} n.º {{number}}',
  unmappedNumber: 'El número no está en el mapa',
  places: 'Lugares',
  unitOrPlaceSearch: 'Buscar unidades o lugares',
  noResults: 'No se encontró la dirección. Revísala o pega unas coordenadas.',
  routeSummary: '{{distance}} por carretera · aprox. {{duration}}',
};
