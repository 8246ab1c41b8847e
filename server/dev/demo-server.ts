import { createApp } from '../src/app.ts';
import type { AppContext } from '../src/app-context.ts';
import { SECOND_MS } from '../src/clock.ts';
import { startPollingJob } from '../src/jobs/job-runner.ts';
import { openDemoState, type DemoState } from './demo-state.ts';
import { FakeGateway } from './fake-gateway.ts';
import { FleetSimulator } from './fleet/fleet-simulator.ts';
import type { ServiceArea } from './fleet/service-area.ts';
import { seedAccounts } from './seed/seed-accounts.ts';
import { seedFeatures } from './seed/seed-features.ts';

const SEED_TIME_KEY = 'seedTimeMs';
const GATEWAY_RESPONSE_DELAY_MS = 4 * SECOND_MS;
const FLEET_UPLOAD_INTERVAL_MS = 2 * SECOND_MS;

interface DemoServerOptions extends Pick<
  AppContext,
  'database' | 'pool' | 'clock' | 'logger'
> {
  host: string;
  port: number;
  gatewayToken: string;
  serviceArea: ServiceArea;
  historyDayCount: number;
}

interface DemoServer {
  url: string;
  /** The caller then closes the pool. */
  close(): Promise<void>;
}

async function getSeedTimeMs(state: DemoState, now: Date): Promise<number> {
  const seedTimeMs =
    (await state.readValue<number>(SEED_TIME_KEY)) ?? now.getTime();
  await state.writeValue(SEED_TIME_KEY, seedTimeMs);
  return seedTimeMs;
}

/** Starts the app on a migrated database, and resolves once the demo data is complete and the fleet is driving. */
export async function startDemoServer(
  options: DemoServerOptions,
): Promise<DemoServer> {
  const { serviceArea, historyDayCount } = options;
  const state = await openDemoState(options.pool);
  const seedTimeMs = await getSeedTimeMs(state, options.clock.now());
  const fleet = new FleetSimulator({ ...options, state, seedTimeMs });
  const gateway = new FakeGateway({
    ...options,
    responseDelayMs: GATEWAY_RESPONSE_DELAY_MS,
    locatePhone: phoneNumber => fleet.locatePhone(phoneNumber),
  });
  const app = createApp({
    ...options,
    gateway,
    transportPolicy: { isTlsRequired: false },
  });
  await seedAccounts(app.context);

  const url = await app.listen(options.port, options.host);
  gateway.connect(url);
  fleet.connect(url, options.gatewayToken);
  await seedFeatures(
    { appContext: app.context, serviceArea, seedTimeMs, historyDayCount },
    state,
  );
  await fleet.advanceToNow();
  await app.startJobs();
  const fleetJob = startPollingJob(app.context, {
    name: 'advance-demo-fleet',
    intervalMs: FLEET_UPLOAD_INTERVAL_MS,
    run: () => fleet.advanceToNow(),
  });

  return {
    url,
    async close() {
      gateway.close();
      await fleetJob.stop();
      await app.close();
    },
  };
}
