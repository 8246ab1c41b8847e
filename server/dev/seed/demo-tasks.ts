import type { TaskState } from '../../src/tasks/task-schemas.ts';

export type TransitionState = Exclude<TaskState, 'sent'>;

/** Ages and due times are relative to the first start. */
export interface CurrentTask {
  assigneeName: string;
  title: string;
  note?: string;
  ageMinutes: number;
  dueInMinutes?: number;
  transitions?: [state: TransitionState, ageMinutes: number][];
}

export const CURRENT_TASKS: CurrentTask[] = [
  {
    assigneeName: 'Jonas Weber',
    title: 'Replace boiler valve',
    note: 'The spare valve is at reception.',
    ageMinutes: 55,
    dueInMinutes: 45,
    transitions: [['accepted', 50]],
  },
  {
    assigneeName: 'Jonas Weber',
    title: 'Inspect heat pump',
    ageMinutes: 9,
    dueInMinutes: 170,
  },
  {
    assigneeName: 'Amira Haddad',
    title: 'No hot water, second floor',
    note: 'Ring the bell marked Okafor. The boiler shows fault F22.',
    ageMinutes: 22,
    dueInMinutes: 30,
    transitions: [['accepted', 18]],
  },
  {
    assigneeName: 'Sofia Marin',
    title: 'Install underfloor heating manifold',
    note: 'The site manager has the key to the plant room.',
    ageMinutes: 110,
    dueInMinutes: 240,
    transitions: [
      ['accepted', 104],
      ['arrived', 14],
    ],
  },
  {
    assigneeName: 'Pieter Smit',
    title: 'Fix leaking expansion vessel',
    ageMinutes: 130,
    dueInMinutes: -35,
    transitions: [['accepted', 121]],
  },
  {
    assigneeName: 'Tomasz Nowak',
    title: 'Move two radiators',
    ageMinutes: 140,
    dueInMinutes: 60,
    transitions: [
      ['accepted', 133],
      ['cancelled', 67],
    ],
  },
  {
    assigneeName: 'Tomasz Nowak',
    title: 'Quote for a new boiler',
    ageMinutes: 5,
  },
  {
    assigneeName: 'Lena Hoffmann',
    title: 'Fit 200-litre hot water cylinder',
    note: 'A two-person lift: take Deniz.',
    ageMinutes: 42,
    dueInMinutes: 200,
    transitions: [['accepted', 38]],
  },
];

export const COMPLETED_TASK_TITLES = [
  'Annual boiler service',
  'Balance radiators',
  'Check gas pressure',
  'Clear blocked condensate pipe',
  'Descale heat exchanger',
  'Fit smart thermostat',
  'Flush heating circuit',
  'Replace circulation pump',
  'Replace ignition electrode',
  'Test flue gases',
];
