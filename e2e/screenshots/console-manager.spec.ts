import { consoleClient } from './support/console-client';
import { clickMap } from './support/console-steps';
import { addNextPage } from './support/response-states';
import { defineScenes } from './support/scenes';

defineScenes(consoleClient, 'marta.roth', [
  { name: 'tasks', path: '/tasks', emptyPath: /tasks/ },
  {
    name: 'tasks-partly-loaded',
    path: '/chats',
    steps: [addNextPage('/tasks'), page => page.reload(), 'Tasks'],
    isStatic: true,
  },
  { name: 'task-detail', path: '/tasks', steps: ['Replace boiler valve'] },
  {
    name: 'cancel-task',
    path: '/tasks',
    steps: ['Replace boiler valve', 'Cancel task'],
    isStatic: true,
  },
  {
    name: 'task-editor',
    path: '/tasks?task=new',
    steps: [clickMap('left')],
    isStatic: true,
  },
  {
    name: 'task-due-time',
    path: '/tasks?task=new',
    steps: ['Date and time (optional)'],
    isStatic: true,
  },
  { name: 'chats', path: '/chats', emptyPath: /conversations/ },
  { name: 'conversation', path: '/chats', steps: ['Jonas Weber'] },
  {
    name: 'conversation-empty',
    path: '/chats?dialog=new',
    steps: ['Nora Klein'],
    isStatic: true,
  },
  {
    name: 'new-conversation',
    path: '/chats?dialog=new',
    emptyPath: /contacts/,
  },
  { name: 'group-message', path: '/chats?dialog=group', emptyPath: /units/ },
  { name: 'alerts', path: '/alerts', emptyPath: /alerts/ },
  { name: 'report-mileage', path: '/reports/mileage', emptyPath: /reports/ },
  {
    name: 'report-timesheet',
    path: '/reports/timesheet',
    emptyPath: /reports/,
  },
  {
    name: 'report-timesheet-days',
    path: '/reports/timesheet?view=rows',
    isStatic: true,
  },
  { name: 'report-visits', path: '/reports/visits', emptyPath: /reports/ },
  {
    name: 'report-visits-end',
    path: '/reports/visits',
    steps: [page => page.getByLabel('Next page').scrollIntoViewIfNeeded()],
    isStatic: true,
  },
  {
    name: 'report-export',
    path: '/reports/tasks?view=unitTotals',
    steps: ['Export'],
    isStatic: true,
  },
  { name: 'report-tasks', path: '/reports/tasks', emptyPath: /reports/ },
]);
