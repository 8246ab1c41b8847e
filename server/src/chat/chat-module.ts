import type { ServerModule } from '../server-module.ts';

export const chatModule: ServerModule = {};
