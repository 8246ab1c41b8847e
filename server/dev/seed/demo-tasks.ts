import type { TaskState } from '../../src/tasks/task-schemas.ts';

export type TransitionState = Exclude<TaskState, 'sent'>;

/** Ages and due times are relative to the first start. */
export interface CurrentTask {
  assigneeName: string;
  title: string;
  note?: string;
  ageMin: number;
  dueInMin?: number;
  transitions?: [state: TransitionState, ageMin: number][];
}

export const CURRENT_TASKS: CurrentTask[] = [
  {
    assigneeName: 'Jonas Weber',
    title: 'Replace boiler valve',
    note: 'The spare valve is at reception.',
    ageMin: 55,
    dueInMin: 45,
    transitions: [['accepted', 50]],
  },
  {
    assigneeName: 'Jonas Weber',
    title: 'Inspect heat pump',
    ageMin: 9,
    dueInMin: 170,
  },
  {
    assigneeName: 'Amira Haddad',
    title: 'No hot water, second floor',
    note: 'Ring the bell marked Okafor. The boiler shows fault F22.',
    ageMin: 22,
    dueInMin: 30,
    transitions: [['accepted', 18]],
  },
  {
    assigneeName: 'Sofia Marin',
    title: 'Install underfloor heating manifold',
    note: 'The site manager has the key to the plant room.',
    ageMin: 110,
    dueInMin: 240,
    transitions: [
      ['accepted', 104],
      ['arrived', 14],
    ],
  },
  {
    assigneeName: 'Pieter Smit',
    title: 'Fix leaking expansion vessel',
    ageMin: 130,
    dueInMin: -35,
    transitions: [['accepted', 121]],
  },
  {
    assigneeName: 'Tomasz Nowak',
    title: 'Move two radiators',
    ageMin: 140,
    dueInMin: 60,
    transitions: [
      ['accepted', 133],
      ['cancelled', 67],
    ],
  },
  { assigneeName: 'Tomasz Nowak', title: 'Quote for a new boiler', ageMin: 5 },
  {
    assigneeName: 'Lena Hoffmann',
    title: 'Fit 200-litre hot water cylinder',
    note: 'A two-person lift: take Deniz.',
    ageMin: 42,
    dueInMin: 200,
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
