import { submitSignInForm } from '../support/user-actions';
import { consoleClient } from './support/console-client';
import { defineScenes } from './support/scenes';

const signInToSuspendedCompany = page =>
  submitSignInForm(page, {
    login: 'sven.maas',
    password: process.env.E2E_DEMO_PASSWORD,
  });

defineScenes(consoleClient, null, [
  { name: 'sign-in', path: '/sign-in', isStatic: true },
  {
    name: 'sign-in-refused',
    path: '/sign-in',
    steps: [signInToSuspendedCompany],
    isStatic: true,
  },
  { name: 'activation', path: '/activate', isStatic: true },
]);
