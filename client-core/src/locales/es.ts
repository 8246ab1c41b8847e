import { admin, adminErrors } from './es/admin';
import { alerts } from './es/alerts';
import { auth } from './es/auth';
import { chat, chatErrors } from './es/chat';
import { common, commonErrors } from './es/common';
import { format } from './es/format';
import { geo, geoErrors } from './es/geo';
import { geofences, geofencesErrors } from './es/geofences';
import { history, historyErrors } from './es/history';
import { imports, importsErrors } from './es/imports';
import { map } from './es/map';
import { navigation } from './es/navigation';
import { privacy } from './es/privacy';
import { reports, reportsErrors } from './es/reports';
import { settings } from './es/settings';
import { sharing, sharingErrors } from './es/sharing';
import { tasks, tasksErrors } from './es/tasks';
import { teams, teamsErrors } from './es/teams';
import { units, unitsErrors } from './es/units';
import { webConsole } from './es/web-console';
import type { Translation } from './translation';

export const es: Translation<'many'> = {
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
