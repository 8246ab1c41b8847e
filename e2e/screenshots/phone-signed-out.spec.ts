import { submitSignInForm } from '../support/user-actions';
import { phoneClient } from './support/phone-client';
import { defineScenes } from './support/scenes';
import { toStaticScenes } from './support/phone-scenes';

const signInToSuspendedCompany = page =>
  submitSignInForm(page, {
    login: 'sven.maas',
    password: process.env.E2E_DEMO_PASSWORD,
  });

defineScenes(
  phoneClient,
  null,
  toStaticScenes({
    'sign-in': [],
    'sign-in-invalid': ['Sign in'],
    'sign-in-refused': [signInToSuspendedCompany],
    activation: ['I have an invitation code'],
  }),
);
