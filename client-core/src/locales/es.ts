import { admin } from './es/admin';
import { alerts } from './es/alerts';
import { auth } from './es/auth';
import { chat } from './es/chat';
import { common } from './es/common';
import { errors } from './es/errors';
import { format } from './es/format';
import { geo } from './es/geo';
import { geofences } from './es/geofences';
import { history } from './es/history';
import { imports } from './es/imports';
import { map } from './es/map';
import { navigation } from './es/navigation';
import { privacy } from './es/privacy';
import { reports } from './es/reports';
import { settings } from './es/settings';
import { sharing } from './es/sharing';
import { tasks } from './es/tasks';
import { teams } from './es/teams';
import { units } from './es/units';
import { webConsole } from './es/web-console';
import type { Translation } from './translation';

export const es: Translation<'many'> = {
  admin,
  alerts,
  auth,
  chat,
  common,
  errors,
  format,
  geo,
  geofences,
  history,
  imports,
  map,
  navigation,
  privacy,
  reports,
  settings,
  sharing,
  tasks,
  teams,
  units,
  webConsole,
};
