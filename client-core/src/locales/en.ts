import { admin, adminErrors } from './en/admin';
import { alerts } from './en/alerts';
import { auth } from './en/auth';
import { chat, chatErrors } from './en/chat';
import { common, commonErrors } from './en/common';
import { format } from './en/format';
import { geo, geoErrors } from './en/geo';
import { geofences, geofencesErrors } from './en/geofences';
import { history, historyErrors } from './en/history';
import { imports, importsErrors } from './en/imports';
import { map } from './en/map';
import { navigation } from './en/navigation';
import { privacy } from './en/privacy';
import { reports, reportsErrors } from './en/reports';
import { settings } from './en/settings';
import { sharing, sharingErrors } from './en/sharing';
import { tasks, tasksErrors } from './en/tasks';
import { teams, teamsErrors } from './en/teams';
import { units, unitsErrors } from './en/units';
import { webConsole } from './en/web-console';

export const en = {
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
} as const;
