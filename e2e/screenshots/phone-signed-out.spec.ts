import { submitSignInForm } from '../support/user-actions';
import { phoneClient } from './support/phone-client';
import { defineScenes } from './support/scenes';

const signInToSuspendedCompany = page =>
  submitSignInForm(page, {
    login: 'sven.maas',
    password: process.env.E2E_DEMO_PASSWORD,
  });

defineScenes(phoneClient, null, [
  { name: 'sign-in', isStatic: true },
  {
    name: 'sign-in-refused',
    steps: [signInToSuspendedCompany],
    isStatic: true,
  },
  {
    name: 'activation',
    steps: ['I have an invitation code'],
    isStatic: true,
  },
]);
