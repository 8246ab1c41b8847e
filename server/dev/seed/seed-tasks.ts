import assert from 'node:assert';
import type { AppContext } from '../../src/app-context.ts';
import { DAY_MS, MINUTE_MS } from '../../src/clock.ts';
import { getVisibleTask } from '../../src/tasks/task-query-service.ts';
import { changeTaskState, createTask } from '../../src/tasks/task-service.ts';
import { MANAGER_NAME } from '../demo-accounts.ts';
import { pickDurationMs } from '../fleet/itineraries.ts';
import type { Site } from '../fleet/service-area.ts';
import { planWorkday, type UnitPlan } from '../fleet/unit-plan.ts';
import {
  createLiveWorkday,
  listRegularWorkdays,
  LIVE_WORKDAY_OFFSET_MS,
} from '../fleet/workdays.ts';
import { createSeededRandom, createSeededUuid } from '../seeded-random.ts';
import {
  COMPLETED_TASK_TITLES,
  CURRENT_TASKS,
  type CurrentTask,
  type TransitionState,
} from './demo-tasks.ts';
import {
  getDemoCaller,
  type SeedContext,
  type SeedEvent,
} from './seed-context.ts';

const DUE_TIME_STEP_MS = 15 * MINUTE_MS;
/** Per employee and workday. */
const COMPLETED_TASK_PROBABILITY = 0.25;

interface PlannedTask {
  assigneeName: string;
  title: string;
  note?: string;
  site: Site;
  sentMs: number;
  dueMs?: number;
  transitions: [state: TransitionState, timeMs: number][];
}

/** A task that its assignee has arrived at targets the site where they are. */
function planCurrentTask(
  { seedTimeMs, serviceArea }: SeedContext,
  livePlans: UnitPlan[],
  { ageMinutes, dueInMinutes, transitions = [], ...task }: CurrentTask,
): PlannedTask {
  const hasArrived = transitions.some(([state]) => state === 'arrived');
  const lastVisit = livePlans
    .find(plan => plan.unit.name === task.assigneeName)
    ?.visits.at(-1);
  return {
    ...task,
    site:
      hasArrived && lastVisit
        ? lastVisit.site
        : createSeededRandom(task.title).pickItem(serviceArea.customerSites),
    sentMs: seedTimeMs - ageMinutes * MINUTE_MS,
    dueMs:
      dueInMinutes === undefined
        ? undefined
        : seedTimeMs + dueInMinutes * MINUTE_MS,
    transitions: transitions.map(([state, transitionAgeMinutes]) => [
      state,
      seedTimeMs - transitionAgeMinutes * MINUTE_MS,
    ]),
  };
}

/** Derives a task from a visit, so that it matches a stop in the employee's history. */
function planCompletedTasks(
  { seedTimeMs }: SeedContext,
  plans: UnitPlan[],
): PlannedTask[] {
  const random = createSeededRandom('completed tasks');
  return plans.flatMap(({ unit, visits }): PlannedTask[] => {
    const pastVisits = visits
      .slice(1, -1)
      .filter(visit => visit.departureMs < seedTimeMs - DUE_TIME_STEP_MS);
    if (
      unit.source !== 'app' ||
      pastVisits.length === 0 ||
      !random.nextBoolean(COMPLETED_TASK_PROBABILITY)
    ) {
      return [];
    }
    const { site, arrivalMs, departureMs } = random.pickItem(pastVisits);
    return [
      {
        assigneeName: unit.name,
        title: random.pickItem(COMPLETED_TASK_TITLES),
        site,
        sentMs: arrivalMs - pickDurationMs(random, [15, 50]),
        dueMs: departureMs + pickDurationMs(random, [-20, 60]),
        transitions: [
          ['accepted', arrivalMs - pickDurationMs(random, [8, 12])],
          ['arrived', arrivalMs + MINUTE_MS],
          ['done', departureMs - MINUTE_MS],
        ],
      },
    ];
  });
}

function getTaskId({ assigneeName, sentMs }: PlannedTask): string {
  return createSeededUuid(`task ${assigneeName} ${sentMs}`);
}

async function sendTask(context: AppContext, task: PlannedTask): Promise<void> {
  const { assigneeName, title, note, site, dueMs } = task;
  const { unitId } = await getDemoCaller(context, assigneeName);
  assert(unitId, `Demo user ${assigneeName} has no unit`);
  await createTask(context, await getDemoCaller(context, MANAGER_NAME), {
    id: getTaskId(task),
    unitId,
    title,
    note,
    targetLat: site.lat,
    targetLon: site.lon,
    targetAddress: site.formattedAddress,
    dueAt: dueMs
      ? new Date(Math.ceil(dueMs / DUE_TIME_STEP_MS) * DUE_TIME_STEP_MS)
      : null,
  });
}

async function advanceTask(
  context: AppContext,
  task: PlannedTask,
  state: TransitionState,
): Promise<void> {
  const caller = await getDemoCaller(
    context,
    state === 'cancelled' ? MANAGER_NAME : task.assigneeName,
  );
  const { id, transitions } = await getVisibleTask(
    context,
    caller,
    getTaskId(task),
  );
  if (transitions.every(transition => transition.state !== state)) {
    await changeTaskState(context, caller, id, { state });
  }
}

export function listTaskEvents(seed: SeedContext): SeedEvent[] {
  const { seedTimeMs, serviceArea, historyDayCount } = seed;
  const liveStartMs = seedTimeMs - LIVE_WORKDAY_OFFSET_MS;
  const livePlans = planWorkday(createLiveWorkday(liveStartMs), serviceArea);
  const pastPlans = listRegularWorkdays({
    startMs: liveStartMs - historyDayCount * DAY_MS,
    endMs: liveStartMs,
  }).flatMap(workday => planWorkday(workday, serviceArea));
  return [
    ...planCompletedTasks(seed, [...pastPlans, ...livePlans]),
    ...CURRENT_TASKS.map(task => planCurrentTask(seed, livePlans, task)),
  ].flatMap((task): SeedEvent[] => [
    { timeMs: task.sentMs, run: context => sendTask(context, task) },
    ...task.transitions.map(([state, timeMs]): SeedEvent => ({
      timeMs,
      run: context => advanceTask(context, task, state),
    })),
  ]);
}
