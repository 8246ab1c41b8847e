import type { Socket } from 'socket.io';
import type { AppContext } from '../app-context.ts';
import { limitRequestRate } from '../auth/rate-limits.ts';
import { trackBackgroundTask } from '../background-tasks.ts';
import { ApiError, type ErrorBody } from '../http/api-error.ts';
import { toApiError } from '../http/error-handler.ts';
import { parseInput } from '../http/parse-input.ts';
import { assertStructureLimits } from '../http/structure-limits.ts';
import { authenticateSocket } from './socket-authentication.ts';
import type { ClientEvent } from './socket-event.ts';

export const MAX_QUEUED_EVENT_COUNT = 256;

interface Failure {
  status: number;
  error: ErrorBody;
}

type Reply = { result: unknown } | Failure;
type Acknowledge = (reply: Reply) => void;

export function toFailure({ logger }: AppContext, error: unknown): Failure {
  const { status, body } = toApiError(error, logger);
  return { status, error: body };
}

function createQueueFullError(): ApiError {
  return new ApiError(
    429,
    'tooManyRequests',
    `More than ${MAX_QUEUED_EVENT_COUNT} unacknowledged events on one socket`,
    { retryAfterS: 1 },
  );
}

async function handleClientEvent(
  context: AppContext,
  socket: Socket,
  event: ClientEvent,
  input: unknown,
): Promise<Reply> {
  try {
    const caller = await authenticateSocket(context, socket);
    await limitRequestRate(context, caller);
    assertStructureLimits(input);
    const payload = parseInput(event.payload, input);
    return { result: await event.handler({ context, caller, payload }) };
  } catch (error) {
    return toFailure(context, error);
  }
}

function findAcknowledgement(
  eventArguments: unknown[],
): Acknowledge | undefined {
  const callback = eventArguments.at(-1);
  return typeof callback === 'function' ? (callback as Acknowledge) : undefined;
}

/** Handles a socket's events one at a time, so they commit in the order they were sent. */
export function registerClientEvents(
  context: AppContext,
  socket: Socket,
  events: ClientEvent[],
): void {
  let queueTail = Promise.resolve();
  let queuedEventCount = 0;
  for (const event of events) {
    socket.on(event.name, (...eventArguments: unknown[]) => {
      const [input] = eventArguments;
      const acknowledge = findAcknowledgement(eventArguments);
      if (queuedEventCount >= MAX_QUEUED_EVENT_COUNT) {
        acknowledge?.(toFailure(context, createQueueFullError()));
        return;
      }
      queuedEventCount += 1;
      queueTail = queueTail.then(async () => {
        const reply = await handleClientEvent(context, socket, event, input);
        queuedEventCount -= 1;
        acknowledge?.(reply);
      });
      trackBackgroundTask(context, queueTail);
    });
  }
}
