import type { ServerModule } from '../server-module.ts';

export const auditModule: ServerModule = {};
