import { screen } from '@testing-library/react-native';
import {
  buildCircle,
  buildGeofence,
  CENTER,
} from '../../client-core/test/support/geofence-factories';
import { buildLocatedUnit } from '../../client-core/test/support/unit-factories';
import { startChatBackend } from '../support/chat-backend';
import { renderFleet } from '../support/render-fleet';
import { fillField, pressButton, pressControl } from '../support/user-actions';

describe('a geofence', () => {
  it('is drawn on the Map with its name', async () => {
    const unit = buildLocatedUnit();
    const { lat, lon } = unit.position;
    const geofence = buildGeofence({ shape: buildCircle({ lat, lon }, 120) });

    await renderFleet([unit], {
      handlers: { listGeofences: () => [geofence] },
    });

    expect(await screen.findByLabelText('Site: Depot')).toBeOnTheScreen();
    expect(screen.getByTestId('map-circle')).toHaveProp('radiusM', 120);
  });

  it('becomes the target of a task', async () => {
    const { api, manager, renderPhone } = await startChatBackend();
    api.data.geofences.push(buildGeofence());
    await renderPhone(manager);
    await pressButton('New task');
    await fillField('Title', 'Collect parts');
    await pressButton('Choose a person or vehicle');
    await pressControl('radio', /Jonas Weber/);

    await pressButton('Depot');
    await pressButton('Send task');

    await screen.findByText('Task sent to Jonas Weber');
    expect(api.getRequestInputs('createTask')).toMatchObject([
      {
        targetAddress: 'Depot, Hafenweg 2, Veldmark',
        targetLat: CENTER.lat,
        targetLon: CENTER.lon,
      },
    ]);
  });
});
