import { consoleClient } from './support/console-client';
import { defineScenes } from './support/scenes';

defineScenes(consoleClient, null, [
  { name: 'sign-in', path: '/sign-in', isStatic: true },
  { name: 'activation', path: '/activate', isStatic: true },
]);
