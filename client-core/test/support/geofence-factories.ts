import { randomUUID } from 'node:crypto';

export const CENTER = { lat: 52.05, lon: 7.35 };

export const buildCircle = (center = CENTER, radiusM = 100) => ({
  type: 'circle' as const,
  center,
  radiusM,
});

export const buildGeofence = (overrides = {}) => ({
  id: randomUUID(),
  name: 'Depot',
  address: 'Hafenweg 2, Veldmark',
  shape: buildCircle(),
  hasAlerts: true,
  ...overrides,
});
