import { addUser, startTestApi } from './test-api';
import { renderSignedIn } from './test-phone';
import { pressButton, pressControl } from './user-actions';

/** `arrangeApi(api, user)` runs before the app's first request. */
export async function openSettings(role, arrangeApi?) {
  const api = await startTestApi();
  const user = addUser(api, role);
  arrangeApi?.(api, user);
  const phone = await renderSignedIn(api, user);
  await pressControl(role === 'employee' ? 'tab' : 'button', 'Settings');
  return { api, user, phone };
}

export async function openAdmin(arrangeApi?) {
  const context = await openSettings('admin', arrangeApi);
  await pressButton('Admin');
  return context;
}
