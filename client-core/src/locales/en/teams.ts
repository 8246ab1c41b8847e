export const teams = {
  title: 'Teams',
  description:
    'Group people and vehicles, then filter the map, reports and group messages by team.',
  filter: {
    label: 'Team',
    selection: 'Team: {{name}}',
    all: 'All teams',
    deleted: 'Deleted team',
  },
  empty: 'No teams yet',
  search: 'Search teams',
  create: 'New team',
  createFirst: 'Create a team',
  edit: 'Edit team',
  showOnMap: 'Show on map',
  name: 'Team name',
  members: 'Members',
  personCount_one: '{{count, number}} person',
  personCount_other: '{{count, number}} people',
  vehicleCount_one: '{{count, number}} vehicle',
  vehicleCount_other: '{{count, number}} vehicles',
  noMembers: 'No members yet',
  memberCount_one: '{{count, number}} member',
  memberCount_other: '{{count, number}} members',
  omittedCount: '+{{count, number}}',
  unassignedCount_one: '{{count, number}} unit is not in a team.',
  unassignedCount_other: '{{count, number}} units are not in a team.',
  editor: {
    selectAll: 'Select all',
    clearAll: 'Clear all',
    inTeam: 'In {{name}}',
    movesFromTeam: 'Moves from {{name}}',
    submitNew: 'Create team',
    submitChanges: 'Save team',
    saved: '{{name}} saved',
  },
  recipients: {
    selectAll: 'Whole team {{total}}',
    empty: 'Nobody in this team uses the app',
  },
  removal: {
    action: 'Delete team',
    title: 'Delete {{name}}?',
    description:
      'Only the team goes. Its people and vehicles stay, with all their history.',
    done: '{{name}} deleted',
  },
} as const;

export const teamsErrors = {
  teamNameTaken: 'Another team already has this name.',
} as const;
