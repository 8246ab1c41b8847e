import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from '../../src/components/display/Text';
import { AppProviders } from '../../src/components/providers/AppProviders';
import { addCleanup } from '../support/cleanup';
import { startTestApi } from '../support/test-api';
import { startPhone } from '../support/test-phone';
import { pressButton } from '../support/user-actions';

const RENDER_ERROR = new Error('Render failed');

async function renderCrashingScreen() {
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  addCleanup(() => consoleError.mockRestore());
  const { runtime, services } = await startPhone(await startTestApi());
  const CrashingScreen = jest.fn(() => {
    throw RENDER_ERROR;
  });
  await renderAsync(
    <AppProviders runtime={runtime}>
      <CrashingScreen />
    </AppProviders>,
  );
  return { services, CrashingScreen };
}

it('reports a render error to the crash reporter', async () => {
  const { services } = await renderCrashingScreen();

  expect(services.crashReporter.recordError).toHaveBeenCalledWith(RENDER_ERROR);
});

it('mounts the screens again on Restart', async () => {
  const { CrashingScreen } = await renderCrashingScreen();
  CrashingScreen.mockImplementation(() => <Text>Recovered</Text>);

  await pressButton('Restart');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
