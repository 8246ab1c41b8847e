import { createFormControl } from 'react-hook-form';
import { createSubmitHandler } from '../../src/forms/submit-handler';
import { createI18n } from '../../src/locales/i18n';

const { t } = createI18n('en');

/** Submits a form with one field, `login`, and returns the form. */
async function submitForm(onSubmit) {
  const form = createFormControl({ defaultValues: { login: 'marta' } });
  await createSubmitHandler(form, t, onSubmit)();
  return form;
}

function rejectWithFailure(failure) {
  return jest
    .fn()
    .mockRejectedValue({ status: 409, message: 'Refused', ...failure });
}

it("passes the form's values to onSubmit", async () => {
  const onSubmit = jest.fn().mockResolvedValue(undefined);

  await submitForm(onSubmit);

  expect(onSubmit).toHaveBeenCalledWith({ login: 'marta' });
});

it('shows a failure on the field that the server named', async () => {
  const form = await submitForm(
    rejectWithFailure({ code: 'loginTaken', field: 'login' }),
  );

  expect(form.getFieldState('login').error.message).toBe(
    'This login is taken. Choose another.',
  );
});

it('shows a failure on the whole form when it lacks the named field', async () => {
  const form = await submitForm(
    rejectWithFailure({ code: 'invalidInput', field: 'role' }),
  );

  expect(form.getFieldState('root').error.message).toBe(
    'Check what you entered and try again.',
  );
});

it('shows the general sentence for a code without one', async () => {
  const form = await submitForm(rejectWithFailure({ code: 'unlistedCode' }));

  expect(form.getFieldState('root').error.message).toBe(
    'Something went wrong on our side. Try again.',
  );
});
