import { screen, waitFor } from '@testing-library/react-native';
import { buildDeletionRequest } from '../../dev/api-stand-in/factories';
import { openSettings } from '../support/open-settings';
import { pressButton } from '../support/user-actions';

const HISTORY_VIEW = {
  id: '1',
  action: 'historyViewed',
  occurredAt: new Date().toISOString(),
  actorName: 'Marta Roth',
  isActorSubject: false,
  subjectName: 'Jonas Weber',
};

it("shows the company's own tracking notice", async () => {
  await openSettings('employee', api => {
    api.data.trackingNotice.text = 'We locate you to plan jobs.';
  });

  await pressButton('Tracking notice');

  expect(
    await screen.findByText('We locate you to plan jobs.'),
  ).toBeOnTheScreen();
});

it("lists who viewed the employee's history", async () => {
  const { api } = await openSettings('employee');
  api.handlers.listAccessEvents = () => ({
    events: [HISTORY_VIEW],
    nextCursor: null,
  });

  await pressButton('Who viewed my location');

  expect(await screen.findByText('Viewed your history')).toBeOnTheScreen();
  expect(screen.getByText('Marta Roth')).toBeOnTheScreen();
});

it('loads the view log on Retry after a failure', async () => {
  const { api, phone } = await openSettings('employee');
  api.handlers.listAccessEvents = () => ({ events: [], nextCursor: null });
  phone.setOnline(false);
  await pressButton('Who viewed my location');
  await screen.findByText('Could not load this');

  phone.setOnline(true);
  await pressButton('Retry');

  expect(await screen.findByText('Nothing so far')).toBeOnTheScreen();
});

it('opens the data download in the browser', async () => {
  const { api, phone } = await openSettings('employee');
  api.handlers.createExportLink = () => ({
    path: '/privacy/exports/abc',
    expiresAt: new Date().toISOString(),
  });

  await pressButton('Download my data');

  await waitFor(() =>
    expect(phone.services.externalApps.openUrl).toHaveBeenCalledWith(
      `${api.url}/privacy/exports/abc`,
    ),
  );
});

it('says when the data download fails', async () => {
  const { phone } = await openSettings('employee');
  phone.setOnline(false);

  await pressButton('Download my data');

  expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen();
});

it('replaces the request button with the pending state', async () => {
  await openSettings('employee');
  await pressButton('Delete my data');

  await pressButton('Request deletion');
  await pressButton('Send request');

  await screen.findByText('Your request is pending');
  expect(screen.queryByRole('button', { name: 'Request deletion' })).toBeNull();
});

it('shows the reason for a rejected deletion request', async () => {
  await openSettings('employee', (api, user) => {
    api.data.deletionRequests.push(
      buildDeletionRequest({
        userId: user.id,
        state: 'rejected',
        note: 'Open insurance claim',
      }),
    );
  });

  await pressButton('Delete my data');

  expect(await screen.findByText(/Open insurance claim/)).toBeOnTheScreen();
});
