import { admin } from './en/admin';
import { alerts } from './en/alerts';
import { auth } from './en/auth';
import { chat } from './en/chat';
import { common } from './en/common';
import { errors } from './en/errors';
import { format } from './en/format';
import { geo } from './en/geo';
import { geofences } from './en/geofences';
import { history } from './en/history';
import { imports } from './en/imports';
import { map } from './en/map';
import { navigation } from './en/navigation';
import { privacy } from './en/privacy';
import { reports } from './en/reports';
import { settings } from './en/settings';
import { sharing } from './en/sharing';
import { tasks } from './en/tasks';
import { teams } from './en/teams';
import { units } from './en/units';
import { webConsole } from './en/web-console';

export const en = {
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
} as const;
