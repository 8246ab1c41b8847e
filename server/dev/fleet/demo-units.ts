/** What a unit is doing when the server starts. */
interface Scenario {
  activity: 'driving' | 'atCustomer' | 'atDepot' | 'offShift' | 'neverReported';
  /** Began `ageMinutes` earlier, and lasts for the rest of the workday. */
  condition?: {
    kind: 'paused' | 'signalLost' | 'approximate';
    ageMinutes: number;
  };
}

export interface DemoPhone extends Scenario {
  source: 'app';
  /** The employee's display name. */
  name: string;
  batteryPct: number;
  /** Gets the first start's history only, so that a developer can run its shifts in the app. */
  isReserved?: boolean;
}

export interface DemoTracker extends Scenario {
  source: 'tracker';
  name: string;
  deviceId: string;
  /** The vehicle takes the same routes as this employee. */
  driverName?: string;
}

export interface DemoBasicPhone extends Scenario {
  source: 'network';
  name: string;
  phoneNumber: string;
}

export type DemoUnit = DemoPhone | DemoTracker | DemoBasicPhone;

const PHONES: Omit<DemoPhone, 'source'>[] = [
  { name: 'Amira Haddad', activity: 'driving', batteryPct: 88 },
  { name: 'Clara Jansen', activity: 'offShift', batteryPct: 69 },
  { name: 'Deniz Kaya', activity: 'atDepot', batteryPct: 14 },
  {
    name: 'Elif Demir',
    activity: 'atCustomer',
    batteryPct: 77,
    condition: { kind: 'paused', ageMinutes: 6 },
  },
  { name: 'Felix Brandt', activity: 'offShift', batteryPct: 52 },
  {
    name: 'Jonas Weber',
    activity: 'offShift',
    batteryPct: 72,
    isReserved: true,
  },
  { name: 'Kwame Mensah', activity: 'driving', batteryPct: 81 },
  { name: 'Lena Hoffmann', activity: 'atDepot', batteryPct: 64 },
  { name: 'Mateo Ruiz', activity: 'driving', batteryPct: 46 },
  { name: 'Nora Klein', activity: 'neverReported', batteryPct: 100 },
  {
    name: 'Pieter Smit',
    activity: 'driving',
    batteryPct: 41,
    condition: { kind: 'signalLost', ageMinutes: 26 },
  },
  { name: 'Sofia Marin', activity: 'atCustomer', batteryPct: 91 },
  { name: 'Tomasz Nowak', activity: 'driving', batteryPct: 57 },
];

const TRACKERS: Omit<DemoTracker, 'source'>[] = [
  { name: 'Parts truck', deviceId: 'VH-2001', activity: 'driving' },
  { name: 'Van 02', deviceId: 'VH-1002', activity: 'driving' },
  { name: 'Van 03', deviceId: 'VH-1003', activity: 'atCustomer' },
  {
    name: 'Van 04',
    deviceId: 'VH-1004',
    activity: 'atDepot',
    driverName: 'Lena Hoffmann',
  },
  {
    name: 'Van 05',
    deviceId: 'VH-1005',
    activity: 'driving',
    driverName: 'Mateo Ruiz',
  },
  {
    name: 'Van 07',
    deviceId: 'VH-1007',
    activity: 'driving',
    driverName: 'Pieter Smit',
  },
  { name: 'Van 08', deviceId: 'VH-1008', activity: 'driving' },
  {
    name: 'Van 09',
    deviceId: 'VH-1009',
    activity: 'offShift',
    driverName: 'Jonas Weber',
  },
  {
    name: 'Van 11',
    deviceId: 'VH-1011',
    activity: 'atCustomer',
    condition: { kind: 'signalLost', ageMinutes: 122 },
  },
];

/** The numbers are from the range that the United Kingdom reserves for fiction. */
const BASIC_PHONES: Omit<DemoBasicPhone, 'source'>[] = [
  {
    name: 'Oskar Lund',
    phoneNumber: '+447700900142',
    activity: 'atCustomer',
    condition: { kind: 'approximate', ageMinutes: 30 },
  },
  {
    name: 'Rosa Ferreira',
    phoneNumber: '+447700900318',
    activity: 'atCustomer',
  },
  // FakeGateway never reports consent for a number that ends in 000.
  {
    name: 'Yusuf Aydin',
    phoneNumber: '+447700900000',
    activity: 'neverReported',
  },
];

export const DEMO_UNITS: DemoUnit[] = [
  ...PHONES.map(unit => ({ ...unit, source: 'app' as const })),
  ...TRACKERS.map(unit => ({ ...unit, source: 'tracker' as const })),
  ...BASIC_PHONES.map(unit => ({ ...unit, source: 'network' as const })),
];
