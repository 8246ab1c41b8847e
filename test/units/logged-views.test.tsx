import { act, screen, waitFor } from '@testing-library/react-native';
import { buildSampleTrack } from '../../client-core/test/support/track-factories';
import { buildLocatedUnit } from '../../client-core/test/support/unit-factories';
import { renderFleet } from '../support/render-fleet';
import { pressButton, pressControl } from '../support/user-actions';

async function openUnitDetail() {
  const fleet = await renderFleet([buildLocatedUnit({ name: 'Van 04' })], {
    handlers: { getTrack: () => buildSampleTrack() },
  });
  await pressControl('tab', 'Units');
  await pressButton(/Van 04/);
  await screen.findByText('3.5 km');
  const countRequests = operationId =>
    fleet.api.getRequestInputs(operationId).length;

  /** Resolves once every refetch that the event causes has finished. */
  async function publishResync({ isPurgeRequired = false } = {}) {
    const listRequestCount = countRequests('listUnits');
    fleet.socketServer.replayEvents({
      name: 'cache:resync',
      payload: { isPurgeRequired },
    });
    await waitFor(() => {
      expect(countRequests('listUnits')).toBeGreaterThan(listRequestCount);
      expect(
        Object.values(fleet.phone.runtime.store.getState().api.queries),
      ).not.toContainEqual(expect.objectContaining({ status: 'pending' }));
    });
  }

  const setForeground = isForeground =>
    act(async () => fleet.phone.services.appState.setForeground(isForeground));

  return { countRequests, publishResync, setForeground };
}

it('does not request an open unit again at a resync', async () => {
  const { countRequests, publishResync } = await openUnitDetail();

  await publishResync();

  expect(countRequests('getUnit')).toBe(1);
});

it('requests an open unit again after a deletion', async () => {
  const { countRequests, publishResync } = await openUnitDetail();

  await publishResync({ isPurgeRequired: true });

  expect(countRequests('getUnit')).toBe(2);
});

it('requests no track for a covered screen', async () => {
  const { countRequests, publishResync } = await openUnitDetail();
  await pressButton('Route');

  await publishResync();

  expect(countRequests('getTrack')).toBe(1);
});

it('keeps the track without requesting it while the app is in the background', async () => {
  const { countRequests, publishResync, setForeground } =
    await openUnitDetail();
  await setForeground(false);

  await publishResync();

  expect(countRequests('getTrack')).toBe(1);
  expect(screen.getByText('3.5 km')).toBeOnTheScreen();
});

it('requests the track when the app returns to the foreground', async () => {
  const { countRequests, setForeground } = await openUnitDetail();
  await setForeground(false);

  await setForeground(true);

  await waitFor(() => expect(countRequests('getTrack')).toBe(2));
});
