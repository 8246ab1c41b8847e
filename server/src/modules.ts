import { alertModule } from './alerts/alert-module.ts';
import { auditModule } from './audit/audit-module.ts';
import { authModule } from './auth/auth-module.ts';
import { basicPhoneModule } from './basic-phones/basic-phone-module.ts';
import { chatModule } from './chat/chat-module.ts';
import { companyModule } from './companies/company-module.ts';
import { driverModule } from './drivers/driver-module.ts';
import { fixModule } from './fixes/fix-module.ts';
import { gatewayModule } from './gateway/gateway-module.ts';
import { geoModule } from './geo/geo-module.ts';
import { geofenceModule } from './geofences/geofence-module.ts';
import { healthModule } from './health/health-module.ts';
import { importModule } from './imports/import-module.ts';
import { privacyModule } from './privacy/privacy-module.ts';
import { realtimeModule } from './realtime/realtime-module.ts';
import { reportModule } from './reports/report-module.ts';
import type { ServerModule } from './server-module.ts';
import { shiftModule } from './shifts/shift-module.ts';
import { taskModule } from './tasks/task-module.ts';
import { teamModule } from './teams/team-module.ts';
import { trackModule } from './tracks/track-module.ts';
import { unitModule } from './units/unit-module.ts';
import { userModule } from './users/user-module.ts';

export const serverModules: ServerModule[] = [
  alertModule,
  auditModule,
  authModule,
  basicPhoneModule,
  chatModule,
  companyModule,
  driverModule,
  fixModule,
  gatewayModule,
  geoModule,
  geofenceModule,
  healthModule,
  importModule,
  privacyModule,
  realtimeModule,
  reportModule,
  shiftModule,
  taskModule,
  teamModule,
  trackModule,
  unitModule,
  userModule,
];
