import {
  phoneClient,
  phoneClientWithoutMap,
  reloadMessaging,
} from './support/phone-client';
import { defineScenes } from './support/scenes';

const search = (placeholder, query) => page =>
  page.getByPlaceholder(placeholder).fill(query);
const openUnit = name => [
  'Units',
  search('Search people and vehicles', name),
  name,
];
const openCluster = page =>
  page
    .getByLabel(/^\d+ units$/)
    .first()
    .dispatchEvent('click');

const UNIT_DETAIL = openUnit('Amira Haddad');
const HISTORY = [...UNIT_DETAIL, 'History'];

// The two detail screens keep their record in the error and loading states.
defineScenes(phoneClient, 'marta.roth', [
  { name: 'map', emptyPath: /^\/units$/ },
  { name: 'map-sheet', steps: [openCluster], isStatic: true },
  { name: 'unit-detail', steps: UNIT_DETAIL, emptyPath: /tasks|track/ },
  { name: 'unit-detail-vehicle', steps: openUnit('Van 05'), isStatic: true },
  {
    name: 'unit-detail-basic-phone',
    steps: openUnit('Oskar Lund'),
    isStatic: true,
  },
  { name: 'unit-detail-no-fix', steps: openUnit('Nora Klein'), isStatic: true },
  { name: 'route', steps: [...UNIT_DETAIL, 'Route'], isStatic: true },
  {
    name: 'history',
    steps: HISTORY,
    refetchSteps: ['Previous period'],
    emptyPath: /track|fixes/,
  },
  {
    name: 'history-range',
    steps: [...HISTORY, /^Change period/],
    isStatic: true,
  },
  {
    name: 'history-unit-picker',
    steps: [...HISTORY, /^Change unit/],
    isStatic: true,
  },
  {
    name: 'task-detail',
    steps: ['Tasks', 'Accepted'],
  },
  {
    name: 'task-place-picker',
    steps: ['New task', 'Pick on the map'],
    isStatic: true,
  },
]);

defineScenes(phoneClientWithoutMap, 'marta.roth', [
  { name: 'map-unavailable', isStatic: true },
  { name: 'alerts', steps: ['Units', /^Alerts/], emptyPath: /alerts/ },
  { name: 'alert-settings', steps: ['Units', /^Alerts/, 'Alert settings'] },
  { name: 'units', steps: ['Units'], emptyPath: /^\/units$/ },
  { name: 'tasks', steps: ['Tasks'], emptyPath: /tasks/ },
  { name: 'task-editor', steps: ['New task'], isStatic: true },
  {
    name: 'task-assignee-picker',
    steps: ['New task', 'Choose a person or vehicle'],
    isStatic: true,
  },
  {
    name: 'date-picker',
    steps: ['New task', 'Date and time (optional)'],
    isStatic: true,
  },
  {
    name: 'chats',
    steps: ['Chats'],
    refetchSteps: [reloadMessaging],
    emptyPath: /conversations/,
  },
  {
    name: 'conversation',
    steps: ['Chats', 'Jonas Weber'],
    refetchSteps: [reloadMessaging],
  },
  {
    name: 'conversation-empty',
    steps: ['Chats', 'New message', 'Nora Klein'],
    isStatic: true,
  },
  {
    name: 'new-conversation',
    steps: ['Chats', 'New message'],
    emptyPath: /contacts/,
  },
  {
    name: 'group-message',
    steps: ['Chats', 'New message', 'Group message'],
    emptyPath: /units/,
  },
]);
