import { waitUntilIdle } from './support/capture';
import { consoleClient } from './support/console-client';
import { defineScenes } from './support/scenes';

const selectOption = name => page =>
  page.getByRole('option', { name }).first().click();

const clickMap = button => async page => {
  await waitUntilIdle(page);
  await page
    .locator('canvas')
    .click({ position: { x: 120, y: 180 }, button, force: true });
};

const selectUnit = selectOption('Amira Haddad');

defineScenes(consoleClient, 'marta.roth', [
  { name: 'map', path: '/map', emptyPath: /^\/units$/ },
  { name: 'map-unit', path: '/map', steps: [selectUnit] },
  {
    name: 'map-basic-phone',
    path: '/map?search=Oskar',
    steps: [selectOption('Oskar Lund')],
    isStatic: true,
  },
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
  { name: 'history-start', path: '/history', isStatic: true },
  {
    name: 'history',
    path: '/map',
    steps: [selectUnit, 'Open history'],
    emptyPath: /track|fixes/,
  },
  { name: 'tasks', path: '/tasks', emptyPath: /tasks/ },
  { name: 'task-detail', path: '/tasks', steps: ['Replace boiler valve'] },
  { name: 'task-editor', path: '/tasks?task=new', isStatic: true },
  { name: 'chats', path: '/chats', emptyPath: /conversations/ },
  {
    name: 'conversation',
    path: '/chats',
    steps: ['Jonas Weber'],
  },
  {
    name: 'conversation-empty',
    path: '/chats?dialog=new',
    steps: ['Nora Klein'],
    isStatic: true,
  },
  { name: 'new-conversation', path: '/chats?dialog=new', isStatic: true },
  { name: 'group-message', path: '/chats?dialog=group', isStatic: true },
  { name: 'alerts', path: '/alerts', emptyPath: /alerts/ },
  { name: 'sites', path: '/sites', emptyPath: /geofence/ },
  {
    name: 'site-detail',
    path: '/sites',
    steps: [selectOption(/depot/i)],
    emptyPath: /visits|occupancy/,
  },
  { name: 'site-editor', path: '/sites?edit=true', isStatic: true },
  { name: 'report-mileage', path: '/reports/mileage', emptyPath: /reports/ },
  {
    name: 'report-timesheet',
    path: '/reports/timesheet',
    emptyPath: /reports/,
  },
  { name: 'report-visits', path: '/reports/visits', emptyPath: /reports/ },
  { name: 'report-tasks', path: '/reports/tasks', emptyPath: /reports/ },
  {
    name: 'report-presence',
    path: '/reports/presence',
    steps: [page => page.locator('canvas').click()],
    emptyPath: /reports/,
  },
]);
