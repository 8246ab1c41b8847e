import { phoneClient } from './support/phone-client';
import {
  openTask,
  scrollToEnd,
  selectAddress,
  typeText,
} from './support/phone-steps';
import { defineScenes } from './support/scenes';
import { toScrolledScenes, toStaticScenes } from './support/phone-scenes';

const openUnit = name => [
  'Units',
  typeText('Search people and vehicles', name),
  name,
];
const openMapTab = page => page.getByRole('tab', { name: 'Map' }).click();
const openCluster = page =>
  page
    .getByLabel(/^\d+ units$/)
    .first()
    .dispatchEvent('click');

const UNIT_DETAIL = openUnit('Amira Haddad');
const HISTORY = [...UNIT_DETAIL, 'History'];

defineScenes(phoneClient, 'marta.roth', [
  { name: 'map', emptyPath: /^\/units$/ },
  ...toScrolledScenes({ 'unit-detail-vehicle': openUnit('Van 05') }),
  ...toStaticScenes({
    'map-sheet': [openMapTab, openCluster],
    'map-unmapped-sheet': [openMapTab, /^Not on map/],
    'map-no-matches': [openMapTab, typeText('Search by name', 'Zebedee')],
  }),
  {
    name: 'unit-detail',
    steps: UNIT_DETAIL,
    states: ['offline', 'long'],
  },
  {
    name: 'unit-detail-end',
    steps: [...UNIT_DETAIL, scrollToEnd],
    refetchSteps: [scrollToEnd],
    emptyPath: /tasks|track/,
    states: ['empty', 'error', 'loading'],
  },
  {
    name: 'history',
    steps: HISTORY,
    refetchSteps: ['Previous period'],
    emptyPath: /track|fixes/,
  },
  {
    name: 'task-detail',
    steps: [openTask('Replace boiler valve')],
    refetchSteps: ['Back', openTask('Replace boiler valve')],
  },
  ...toStaticScenes({
    'unit-detail-basic-phone': openUnit('Oskar Lund'),
    'unit-detail-no-fix': openUnit('Nora Klein'),
    route: [...UNIT_DETAIL, 'Route'],
    'route-result': [
      ...UNIT_DETAIL,
      'Route',
      selectAddress('Search for an address'),
    ],
    'history-playback': [...HISTORY, 'Position in the track'],
    'history-week': [...HISTORY, /^Change period/, '7 days', 'Timeline'],
    'history-range': [...HISTORY, /^Change period/],
    'history-unit-picker': [...HISTORY, /^Change unit/],
    'task-place-picker': ['New task', 'Pick on the map'],
    'task-editor-filled': [
      'New task',
      typeText('Title', 'Replace circulation pump'),
      selectAddress('Place'),
    ],
  }),
]);

defineScenes(
  phoneClient,
  'emma.lind',
  toStaticScenes({ 'map-new-company': [] }),
);
