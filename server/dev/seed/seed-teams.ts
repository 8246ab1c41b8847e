import { listTeams } from '../../src/teams/team-repository.ts';
import { createTeam } from '../../src/teams/team-service.ts';
import { ADMIN_NAME } from '../demo-accounts.ts';
import {
  getDemoCaller,
  listDemoUnits,
  type SeedContext,
} from './seed-context.ts';

/** Nora Klein and Yusuf Aydin have no team. */
const MEMBER_NAMES_BY_TEAM = {
  'Emergency repairs': [
    'Amira Haddad',
    'Kwame Mensah',
    'Pieter Smit',
    'Van 02',
    'Van 07',
  ],
  Installations: [
    'Elif Demir',
    'Felix Brandt',
    'Mateo Ruiz',
    'Oskar Lund',
    'Van 03',
    'Van 05',
    'Van 11',
  ],
  Maintenance: [
    'Clara Jansen',
    'Jonas Weber',
    'Lena Hoffmann',
    'Rosa Ferreira',
    'Sofia Marin',
    'Van 04',
    'Van 08',
    'Van 09',
  ],
  Warehouse: ['Deniz Kaya', 'Tomasz Nowak', 'Parts truck'],
};

export async function seedTeams({ appContext }: SeedContext): Promise<void> {
  const admin = await getDemoCaller(appContext, ADMIN_NAME);
  const units = await listDemoUnits(appContext);
  const teams = await listTeams(appContext.database, admin.companyId);
  for (const [name, memberNames] of Object.entries(MEMBER_NAMES_BY_TEAM)) {
    if (!teams.some(team => team.name === name)) {
      const unitIds = units
        .filter(unit => memberNames.includes(unit.name))
        .map(({ id }) => id);
      await createTeam(appContext, admin, { name, unitIds });
    }
  }
}
