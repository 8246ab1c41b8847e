import type { AppContext } from '../../src/app-context.ts';
import { DAY_MS } from '../../src/clock.ts';
import { ApiResponseError } from '../api-client.ts';
import type { DemoState } from '../demo-state.ts';
import type { NetworkPosition } from '../fake-gateway.ts';
import { createSeededRandom } from '../seeded-random.ts';
import { DEMO_UNITS, type DemoUnit } from './demo-units.ts';
import { createFakeDevice, type FakeDevice } from './fake-devices.ts';
import type { ServiceArea } from './service-area.ts';
import { planWorkday, type UnitPlan } from './unit-plan.ts';
import {
  createLiveWorkday,
  listRegularWorkdays,
  LIVE_WORKDAY_OFFSET_MS,
  type Period,
  type Workday,
} from './workdays.ts';

const CHECKPOINT_KEY = 'fleetCheckpoint';
/** After a longer downtime, a new live workday starts. Twice the offset keeps it clear of an interrupted upload. */
const MAX_CATCH_UP_MS = 2 * LIVE_WORKDAY_OFFSET_MS;
const UNPLANNED_PHONE_RADIUS_M = 350;

interface Checkpoint {
  liveStartMs: number;
  uploadedUntilMs: number;
}

interface FleetSimulatorOptions extends Pick<AppContext, 'clock' | 'logger'> {
  state: DemoState;
  serviceArea: ServiceArea;
  /** When the server first started on this database. */
  seedTimeMs: number;
  historyDayCount: number;
}

/**
 * Uploads the units' plans up to the current time. History, the catch-up after a
 * restart and live movement are all the same operation, and repeating it is harmless.
 */
export class FleetSimulator {
  private readonly options: FleetSimulatorOptions;
  private readonly devices = new Map<DemoUnit, FakeDevice>();
  private livePlans: UnitPlan[] | undefined;

  constructor(options: FleetSimulatorOptions) {
    this.options = options;
  }

  connect(serverUrl: string, gatewayToken: string): void {
    for (const unit of DEMO_UNITS) {
      this.devices.set(unit, createFakeDevice(unit, serverUrl, gatewayToken));
    }
  }

  async advanceToNow(): Promise<void> {
    const nowMs = this.options.clock.now().getTime();
    const { liveStartMs, uploadedUntilMs } =
      await this.prepareLiveWorkday(nowMs);
    this.livePlans ??= this.planWorkday(createLiveWorkday(liveStartMs));
    await this.uploadPlans(this.livePlans, {
      startMs: uploadedUntilMs,
      endMs: nowMs,
    });
    await this.options.state.writeValue(CHECKPOINT_KEY, {
      liveStartMs,
      uploadedUntilMs: nowMs,
    });
  }

  /** A basic phone that an admin added has no plan, and stays at one customer. */
  locatePhone(phoneNumber: string): NetworkPosition {
    const { clock, serviceArea } = this.options;
    const nowMs = clock.now().getTime();
    const lastFix = this.livePlans
      ?.find(
        ({ unit }) =>
          unit.source === 'network' && unit.phoneNumber === phoneNumber,
      )
      ?.fixes.findLast(fix => fix.timeMs <= nowMs);
    const { lat, lon } =
      lastFix ??
      createSeededRandom(phoneNumber).pickItem(serviceArea.customerSites);
    return {
      lat,
      lon,
      radiusM: lastFix?.accuracyM ?? UNPLANNED_PHONE_RADIUS_M,
    };
  }

  /** Returns the checkpoint of the live workday, after replacing one that has expired. */
  private async prepareLiveWorkday(nowMs: number): Promise<Checkpoint> {
    const { state, seedTimeMs } = this.options;
    const checkpoint =
      (await state.readValue<Checkpoint>(CHECKPOINT_KEY)) ??
      (await this.startLiveWorkday(seedTimeMs, -Infinity));
    const { liveStartMs, uploadedUntilMs } = checkpoint;
    const workday = createLiveWorkday(liveStartMs);
    if (nowMs < workday.endMs && nowMs - uploadedUntilMs < MAX_CATCH_UP_MS) {
      return checkpoint;
    }
    const truncatedPlans = this.planWorkday({
      ...workday,
      endMs: uploadedUntilMs,
    });
    await this.uploadPlans(truncatedPlans, {
      startMs: uploadedUntilMs,
      endMs: Infinity,
    });
    return this.startLiveWorkday(nowMs, uploadedUntilMs);
  }

  /** Also uploads the regular workdays between `previousEndMs` and the new live workday. */
  private async startLiveWorkday(
    nowMs: number,
    previousEndMs: number,
  ): Promise<Checkpoint> {
    const { state, historyDayCount } = this.options;
    const liveStartMs = Math.max(previousEndMs, nowMs - LIVE_WORKDAY_OFFSET_MS);
    const historyStartMs = Math.max(
      previousEndMs,
      liveStartMs - historyDayCount * DAY_MS,
    );
    for (const workday of listRegularWorkdays({
      startMs: historyStartMs,
      endMs: liveStartMs,
    })) {
      await this.uploadPlans(this.planWorkday(workday), {
        startMs: workday.startMs,
        endMs: Infinity,
      });
    }
    const checkpoint = { liveStartMs, uploadedUntilMs: liveStartMs };
    await state.writeValue(CHECKPOINT_KEY, checkpoint);
    this.livePlans = undefined;
    return checkpoint;
  }

  private planWorkday(workday: Workday): UnitPlan[] {
    const { serviceArea, seedTimeMs } = this.options;
    const plans = planWorkday(workday, serviceArea);
    return workday.startMs < seedTimeMs
      ? plans
      : plans.filter(({ unit }) => !(unit.source === 'app' && unit.isReserved));
  }

  private async uploadPlans(plans: UnitPlan[], period: Period): Promise<void> {
    await Promise.all(plans.map(plan => this.uploadPlan(plan, period)));
  }

  /** A 4xx follows a developer's action, such as a password reset, and stops only that device. */
  private async uploadPlan(plan: UnitPlan, period: Period): Promise<void> {
    try {
      await this.devices.get(plan.unit)?.uploadPeriod(plan, period);
    } catch (error) {
      if (!(error instanceof ApiResponseError) || error.status >= 500) {
        throw error;
      }
      this.devices.delete(plan.unit);
      this.options.logger.warn(
        { unitName: plan.unit.name, reason: error.message },
        'fake device stopped until the next restart',
      );
    }
  }
}
