import { admin, adminErrors } from './ru/admin';
import { alerts } from './ru/alerts';
import { auth } from './ru/auth';
import { chat, chatErrors } from './ru/chat';
import { common, commonErrors } from './ru/common';
import { format } from './ru/format';
import { geo, geoErrors } from './ru/geo';
import { geofences, geofencesErrors } from './ru/geofences';
import { history, historyErrors } from './ru/history';
import { imports, importsErrors } from './ru/imports';
import { map } from './ru/map';
import { navigation } from './ru/navigation';
import { privacy } from './ru/privacy';
import { reports, reportsErrors } from './ru/reports';
import { settings } from './ru/settings';
import { sharing, sharingErrors } from './ru/sharing';
import { tasks, tasksErrors } from './ru/tasks';
import { teams, teamsErrors } from './ru/teams';
import { units, unitsErrors } from './ru/units';
import { webConsole } from './ru/web-console';
import type { Translation } from './translation';

export const ru: Translation<'few' | 'many'> = {
  admin,
  alerts,
  auth,
  chat,
  common,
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
  errors: {
    ...adminErrors,
    ...chatErrors,
    ...commonErrors,
    ...geoErrors,
    ...geofencesErrors,
    ...historyErrors,
    ...importsErrors,
    ...reportsErrors,
    ...sharingErrors,
    ...tasksErrors,
    ...teamsErrors,
    ...unitsErrors,
  },
};
