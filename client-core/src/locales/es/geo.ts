export const geo = {
  nameInSettlement: '{{name}}, {{settlement}}',
  nearStreet: 'Cerca de {{street}}',
  noResults: 'No se encontró la dirección. Revísala o pega unas coordenadas.',
  routeSummary: '{{distance}} por carretera · aprox. {{duration}}',
};
