import {
  consoleClient,
  consoleClientWithoutMap,
} from './support/console-client';
import {
  clickMap,
  fillInput,
  selectOption,
  waitForText,
} from './support/console-steps';
import { interceptRequests } from './support/response-states';
import { defineScenes } from './support/scenes';

const selectUnit = selectOption('Amira Haddad');

const openCluster = page =>
  page
    .getByLabel(/^\d+ units here$/)
    .first()
    .dispatchEvent('click');

const seekToMiddle = page => page.getByRole('slider').click();

defineScenes(consoleClient, 'marta.roth', [
  { name: 'map', path: '/map', emptyPath: /^\/units$/ },
  { name: 'map-no-matches', path: '/map?search=zz', isStatic: true },
  { name: 'map-unit', path: '/map', steps: [selectUnit] },
  {
    name: 'map-basic-phone',
    path: '/map?search=Oskar',
    steps: [selectOption('Oskar Lund')],
    isStatic: true,
  },
  { name: 'map-cluster', path: '/map', steps: [openCluster], states: ['long'] },
  {
    name: 'map-point',
    path: '/map',
    steps: [clickMap('right')],
    isStatic: true,
  },
  {
    name: 'map-route',
    path: '/map',
    steps: [selectUnit, 'Route', clickMap('left')],
    isStatic: true,
  },
  {
    name: 'map-unmapped-units',
    path: '/map',
    steps: [/^Not on map/],
    isStatic: true,
  },
  {
    name: 'map-vehicle',
    path: '/map?search=Van',
    steps: [selectOption('Van 02')],
    isStatic: true,
  },
  { name: 'map-address-search', path: '/map?search=Salt+Road', isStatic: true },
  {
    name: 'map-address-search-failed',
    path: '/map',
    steps: [
      interceptRequests('/geo/geocode', 'error'),
      fillInput('Search units or places', 'Salt Road'),
      waitForText('Crewlight is unavailable'),
    ],
    isStatic: true,
  },
  { name: 'history-start', path: '/history', isStatic: true },
  {
    name: 'history-unit-picker',
    path: '/history',
    steps: ['Choose a unit'],
    isStatic: true,
  },
  {
    name: 'history',
    path: '/map',
    steps: [selectUnit, 'Open history', seekToMiddle],
    emptyPath: /track|fixes/,
  },
  {
    name: 'history-range',
    path: '/map',
    steps: [
      selectUnit,
      'Open history',
      '7 days',
      page => page.locator('button[title]').first().click(),
    ],
    isStatic: true,
  },
  { name: 'sites', path: '/sites', emptyPath: /geofence/ },
  {
    name: 'site-detail',
    path: '/sites',
    steps: [selectOption(/depot/i)],
    emptyPath: /visits|occupancy/,
  },
  {
    name: 'site-editor',
    path: '/sites',
    steps: [selectOption(/depot/i), 'Edit'],
    isStatic: true,
  },
  { name: 'new-site', path: '/sites?edit=true', isStatic: true },
  {
    name: 'remove-site',
    path: '/sites',
    steps: [selectOption(/depot/i), 'Remove'],
    isStatic: true,
  },
  {
    name: 'report-presence',
    path: '/reports/presence',
    steps: [page => page.locator('canvas').click()],
    emptyPath: /reports/,
  },
]);

defineScenes(consoleClientWithoutMap, 'marta.roth', [
  { name: 'map-unavailable', path: '/map', states: ['long'] },
  { name: 'sites-map-unavailable', path: '/sites', isStatic: true },
]);
