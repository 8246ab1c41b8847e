import { screen } from '@testing-library/react-native';
import { openAdmin } from '../support/open-settings';
import { fillField, pressButton, pressControl } from '../support/user-actions';

async function selectRetention(label) {
  const { api } = await openAdmin();
  api.handlers.previewRetention = () => ({
    cutoffAt: new Date().toISOString(),
    fixCount: 12_345,
    shiftCount: 67,
  });
  await pressButton('Keep history');
  await pressControl('radio', label);
  return api;
}

it('says how much a retention period deletes before saving it', async () => {
  const api = await selectRetention('90 days');

  expect(await screen.findByText('12,345')).toBeOnTheScreen();
  expect(api.data.settings.retentionDays).toBeNull();
});

it('saves a confirmed retention period', async () => {
  const api = await selectRetention('1 year');

  await pressButton('Delete older history');

  await screen.findByRole('button', { name: '1 year' });
  expect(api.data.settings.retentionDays).toBe(365);
});

it('changes the time zone to a searched city', async () => {
  const { api } = await openAdmin();
  await pressButton('Time zone');

  await fillField('Search by city', 'são paulo');
  await pressControl('radio', 'Sao Paulo');
  await pressButton('Change time zone');

  await screen.findByRole('button', { name: 'Sao Paulo' });
  expect(api.data.settings.timeZone).toBe('America/Sao_Paulo');
});

it("publishes the company's own notice", async () => {
  const { api } = await openAdmin();
  await pressButton('Tracking notice');

  await fillField('Notice text', 'We locate you to plan jobs.');
  await pressButton('Publish notice');

  await screen.findByText('Your own');
  expect(api.data.settings.noticeText).toBe('We locate you to plan jobs.');
});

it('stores the standard notice as null', async () => {
  const { api } = await openAdmin(({ data }) => {
    data.settings.noticeText = 'We locate you to plan jobs.';
  });
  await pressButton('Tracking notice');

  await pressButton('Use the standard text');
  await pressButton('Publish notice');

  await screen.findByText('Standard');
  expect(api.data.settings.noticeText).toBeNull();
});

it('filters the audit log by category', async () => {
  const { api } = await openAdmin();
  const event = {
    id: '1',
    occurredAt: new Date().toISOString(),
    actorName: 'Ines Vogel',
    isActorSubject: false,
    subjectName: 'Van 04',
  };
  api.handlers.listAuditEvents = ({ category }) => ({
    events: [
      {
        ...event,
        action: category === 'administration' ? 'unitAdded' : 'historyViewed',
      },
    ],
    nextCursor: null,
  });
  await pressButton('Audit log');
  await screen.findByText('Ines Vogel viewed the history of Van 04');

  await pressControl('radio', 'Admin actions');

  expect(await screen.findByText('Ines Vogel added Van 04')).toBeOnTheScreen();
});

it('keeps the settings on screen, marked as saved data, while offline', async () => {
  const { phone } = await openAdmin();
  await screen.findByText('Forever');

  phone.setOnline(false);

  expect(await screen.findByText(/Showing saved data/)).toBeOnTheScreen();
  expect(screen.getByText('Forever')).toBeOnTheScreen();
});
