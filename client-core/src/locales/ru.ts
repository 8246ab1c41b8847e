import { admin } from './ru/admin';
import { alerts } from './ru/alerts';
import { auth } from './ru/auth';
import { chat } from './ru/chat';
import { common } from './ru/common';
import { errors } from './ru/errors';
import { format } from './ru/format';
import { geo } from './ru/geo';
import { geofences } from './ru/geofences';
import { history } from './ru/history';
import { imports } from './ru/imports';
import { map } from './ru/map';
import { navigation } from './ru/navigation';
import { privacy } from './ru/privacy';
import { reports } from './ru/reports';
import { settings } from './ru/settings';
import { sharing } from './ru/sharing';
import { tasks } from './ru/tasks';
import { teams } from './ru/teams';
import { units } from './ru/units';
import { webConsole } from './ru/web-console';
import type { Translation } from './translation';

export const ru: Translation<'few' | 'many'> = {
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
