import { screen } from '@testing-library/react-native';
import { buildDeletionRequest } from '../../dev/api-stand-in/factories';
import { openAdmin } from '../support/open-settings';
import { fillField, pressButton } from '../support/user-actions';

async function openQueue() {
  const request = buildDeletionRequest({ subjectName: 'Jonas Weber' });
  await openAdmin(api => api.data.deletionRequests.push(request));
  await pressButton('Deletion requests');
  return request;
}

it('completes a request after a confirmation', async () => {
  const request = await openQueue();

  await pressButton('Delete data');
  await pressButton('Delete permanently');

  await screen.findByText('Deleted');
  expect(request.state).toBe('done');
});

it('does not reject a request without a reason', async () => {
  const request = await openQueue();
  await pressButton('Reject');

  await fillField('Reason', '  ');
  await pressButton('Reject request');

  await screen.findByText('Fill in this field.');
  expect(request.state).toBe('pending');
});

it('rejects a request with its reason', async () => {
  const request = await openQueue();
  await pressButton('Reject');

  await fillField('Reason', 'Open insurance claim');
  await pressButton('Reject request');

  await screen.findByText('Rejected');
  expect(request).toMatchObject({
    state: 'rejected',
    note: 'Open insurance claim',
  });
});
