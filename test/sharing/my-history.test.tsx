import { screen, waitFor } from '@testing-library/react-native';
import { addUser, startTestApi } from '../support/test-api';
import { renderAppAs, renderSignedIn } from '../support/test-phone';
import { pressButton, pressControl } from '../support/user-actions';
import { buildShift } from './support/shift-factories';

async function renderHistoryWithShift() {
  const api = await startTestApi();
  const user = addUser(api, 'employee');
  api.data.shifts.push(buildShift({ unitId: user.unitId }));
  await renderSignedIn(api, user);
  await pressControl('tab', 'My History');
  return { api, user };
}

it('explains an empty history', async () => {
  await renderAppAs('employee');

  await pressControl('tab', 'My History');

  expect(await screen.findByText('No shifts yet')).toBeVisible();
});

it('shows the hours and totals of a day', async () => {
  await renderHistoryWithShift();

  const dayCard = await screen.findByRole('button', { name: /4 Mar 2025/ });

  expect(dayCard).toHaveTextContent(/08:00 – 12:00.*4 h.*12\.4 km/);
});

it('opens the track of that day', async () => {
  const { api, user } = await renderHistoryWithShift();

  await pressButton(/4 Mar 2025/);

  await waitFor(() =>
    expect(api.getRequestInputs('getTrack')[0]).toMatchObject({
      id: user.unitId,
      from: '2025-03-04T00:00:00.000Z',
      to: '2025-03-05T00:00:00.000Z',
    }),
  );
});
