import type { DemoState } from '../demo-state.ts';
import { replayEvents, type SeedContext } from './seed-context.ts';
import { seedDeletionRequests } from './seed-deletion-requests.ts';
import { seedDrivers } from './seed-drivers.ts';
import { seedGeofences } from './seed-geofences.ts';
import { listMessageEvents } from './seed-messages.ts';
import { listTaskEvents } from './seed-tasks.ts';
import { seedTeams } from './seed-teams.ts';
import { seedUnits } from './seed-units.ts';

/** Task cards and messages share conversations, so they are replayed as one sequence. */
function seedConversations(seed: SeedContext): Promise<void> {
  return replayEvents(seed.appContext, [
    ...listTaskEvents(seed),
    ...listMessageEvents(seed),
  ]);
}

/**
 * The steps run in this order, before the fleet uploads its history. An
 * interrupted step runs again on the next start, so each must be idempotent.
 */
const SEED_STEPS: Record<string, (seed: SeedContext) => Promise<void>> = {
  seedUnits,
  seedDrivers,
  seedTeams,
  seedConversations,
  seedDeletionRequests,
  seedGeofences,
};

/** Runs the steps that have not completed on this database. */
export async function seedFeatures(
  seed: SeedContext,
  state: DemoState,
): Promise<void> {
  for (const [stepName, runStep] of Object.entries(SEED_STEPS)) {
    if (!(await state.readValue(stepName))) {
      await runStep(seed);
      await state.writeValue(stepName, true);
    }
  }
}
