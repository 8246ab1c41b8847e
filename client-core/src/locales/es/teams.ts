export const teams = {
  title: 'Equipos',
  description:
    'Agrupa personas y vehículos para filtrar por equipo el mapa, los informes y los mensajes grupales.',
  filter: {
    label: 'Equipo',
    selection: 'Equipo: {{name}}',
    all: 'Todos los equipos',
    deleted: 'Equipo eliminado',
  },
  empty: 'Aún no hay equipos',
  search: 'Buscar equipos',
  create: 'Nuevo equipo',
  createFirst: 'Crear un equipo',
  edit: 'Editar equipo',
  showOnMap: 'Ver en el mapa',
  name: 'Nombre del equipo',
  members: 'Integrantes',
  personCount_one: '{{count, number}} persona',
  personCount_many: '{{count, number}} de personas',
  personCount_other: '{{count, number}} personas',
  vehicleCount_one: '{{count, number}} vehículo',
  vehicleCount_many: '{{count, number}} de vehículos',
  vehicleCount_other: '{{count, number}} vehículos',
  noMembers: 'Aún sin integrantes',
  memberCount_one: '{{count, number}} integrante',
  memberCount_many: '{{count, number}} de integrantes',
  memberCount_other: '{{count, number}} integrantes',
  omittedCount: '+{{count, number}}',
  unassignedCount_one: '{{count, number}} unidad no tiene equipo.',
  unassignedCount_many: '{{count, number}} de unidades no tienen equipo.',
  unassignedCount_other: '{{count, number}} unidades no tienen equipo.',
  editor: {
    selectAll: 'Marcar todo',
    clearAll: 'Desmarcar todo',
    inTeam: 'En {{name}}',
    movesFromTeam: 'Saldrá de {{name}}',
    submitNew: 'Crear equipo',
    submitChanges: 'Guardar equipo',
    saved: 'Se guardó el equipo {{name}}',
  },
  recipients: {
    selectAll: 'Todo el equipo {{total}}',
    empty: 'Nadie de este equipo usa la app',
  },
  removal: {
    action: 'Eliminar equipo',
    title: '¿Eliminar el equipo {{name}}?',
    description:
      'Solo se elimina el equipo. Sus personas y vehículos se conservan con todo su historial.',
    done: 'Se eliminó el equipo {{name}}',
  },
};

export const teamsErrors = {
  teamNameTaken: 'Ya hay otro equipo con este nombre.',
};
