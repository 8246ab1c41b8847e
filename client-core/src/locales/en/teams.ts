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
  noMatches: 'No team matches your search',
  create: 'New team',
  edit: 'Edit team',
  name: 'Team name',
  members: 'Members',
  people: 'People',
  vehicles: 'Vehicles',
  noMembers: 'No members yet',
  memberCount_one: '{{count, number}} member',
  memberCount_other: '{{count, number}} members',
  memberNames_one: '{{names}} and {{count, number}} more',
  memberNames_other: '{{names}} and {{count, number}} more',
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
