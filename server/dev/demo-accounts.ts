import type { Role } from '../src/auth/caller.ts';
import type { Company } from '../src/companies/company-schemas.ts';

export const DEMO_PASSWORD = 'crewlight-demo';
export const ADMIN_NAME = 'Ines Vogel';
export const MANAGER_NAME = 'Marta Roth';

export interface DemoCompany extends Pick<Company, 'name' | 'serviceStatus'> {
  displayNames: Partial<Record<Role, string[]>>;
}

export const DEMO_COMPANIES: DemoCompany[] = [
  {
    name: 'Veldmark Heating',
    serviceStatus: 'active',
    displayNames: {
      admin: [ADMIN_NAME],
      manager: [MANAGER_NAME, 'Henrik Dahl'],
      employee: [
        'Amira Haddad',
        'Clara Jansen',
        'Deniz Kaya',
        'Elif Demir',
        'Felix Brandt',
        'Jonas Weber',
        'Kwame Mensah',
        'Lena Hoffmann',
        'Mateo Ruiz',
        'Nora Klein',
        'Pieter Smit',
        'Sofia Marin',
        'Tomasz Nowak',
      ],
    },
  },
  {
    name: 'Northgate Couriers',
    serviceStatus: 'active',
    displayNames: { admin: ['Emma Lind'] },
  },
  {
    name: 'Brookside Lifts',
    serviceStatus: 'suspended',
    displayNames: { admin: ['Sven Maas'] },
  },
];

const LOGIN_DESCRIPTIONS = {
  'ines.vogel': 'admin',
  'marta.roth': 'manager',
  'jonas.weber': 'employee',
  'emma.lind': 'admin of an empty company',
  'sven.maas': 'admin of a suspended company',
};

/** Returns "ines.vogel" for "Ines Vogel". */
export function getDemoLogin(displayName: string): string {
  return displayName.toLowerCase().replaceAll(' ', '.');
}

export function formatDemoLogins(): string {
  return [
    `Demo logins (password: ${DEMO_PASSWORD})`,
    ...Object.entries(LOGIN_DESCRIPTIONS).map(
      ([login, description]) => `  ${login.padEnd(13)}${description}`,
    ),
  ].join('\n');
}
