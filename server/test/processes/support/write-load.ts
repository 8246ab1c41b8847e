import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { HOUR_MS } from '../../../src/clock.ts';
import { emitMessage } from '../../support/chat-factories.ts';
import {
  createShift,
  createTracker,
  ORIGIN,
} from '../../support/tracking-factories.ts';

const ATTEMPT_INTERVAL_MS = 10;

/**
 * Writes items 0, 1, 2... As a client behind a load balancer does, it repeats an
 * unacknowledged item on the next server. `writeItem` resolves to a status.
 */
function startWriter(servers, writeItem) {
  const state = { acknowledgedCount: 0, failures: [], isStopping: false };
  let isTestRunning = true;
  onTestFinished(() => {
    isTestRunning = false;
  });

  async function writeItems() {
    while (isTestRunning) {
      const server = servers[state.failures.length % servers.length];
      const status = await writeItem(server, state.acknowledgedCount).catch(
        () => 'connectionError',
      );
      if (status === 200) {
        state.acknowledgedCount += 1;
        if (state.isStopping) {
          return;
        }
      } else {
        state.failures.push(status);
      }
      await delay(ATTEMPT_INTERVAL_MS);
    }
  }

  return Object.assign(state, { completion: writeItems() });
}

function createMessageWriter(sender, recipient) {
  const messageIds = [];
  let socket;
  onTestFinished(() => {
    socket?.disconnect();
  });
  return async (server, index) => {
    if (!socket?.connected) {
      socket = await server.createClient(sender).openSocket();
    }
    messageIds[index] ??= randomUUID();
    const reply = await emitMessage(socket, recipient, {
      id: messageIds[index],
      text: String(index),
    });
    return reply.status ?? 200;
  };
}

/** Writes phone fixes, tracker records and messages concurrently, starting on the first of `servers`. */
export async function startWriteLoad(
  { pool },
  servers,
  { companyId, admin, manager, employee },
) {
  await createShift(servers[0], employee);
  const { id: trackerId, deviceId } = await createTracker(admin);
  // An item's index is stored as its offset from this time, or as its text.
  const startTimeMs = Date.now() - HOUR_MS;

  async function writePhoneFix(server, index) {
    const fix = {
      ...ORIGIN,
      accuracyM: 10,
      recordedAt: new Date(startTimeMs + index),
    };
    return (
      await server.createClient(employee).post('/fixes', { fixes: [fix] })
    ).status;
  }

  async function writeTrackerRecord({ gatewayClient }, index) {
    const record = { ...ORIGIN, deviceId, ts: startTimeMs + index };
    return (await gatewayClient.post('/gateway/tracker-records', record))
      .status;
  }

  async function listFixIndexes(unitId) {
    const { rows } = await pool.query(
      'SELECT recorded_at FROM fixes WHERE unit_id = $1 ORDER BY 1',
      [unitId],
    );
    return rows.map(row => row.recorded_at.getTime() - startTimeMs);
  }

  async function listMessageIndexes() {
    const { rows } = await pool.query(
      'SELECT text FROM messages WHERE company_id = $1 ORDER BY sequence',
      [companyId],
    );
    return rows.map(row => Number(row.text));
  }

  const writers = [
    writePhoneFix,
    writeTrackerRecord,
    createMessageWriter(employee, manager),
  ].map(writeItem => startWriter(servers, writeItem));

  return {
    /** Waits until each writer has `itemCount` more acknowledgements. */
    async waitForProgress(itemCount) {
      await Promise.all(
        writers.map(writer => {
          const expectedCount = writer.acknowledgedCount + itemCount;
          return expect
            .poll(() => writer.acknowledgedCount)
            .toBeGreaterThanOrEqual(expectedCount);
        }),
      );
    },

    /** Stops the writers, and returns the indexes that each had acknowledged and that the database holds. */
    async stop() {
      writers.forEach(writer => (writer.isStopping = true));
      await Promise.all(writers.map(writer => writer.completion));
      return {
        acknowledgedIndexes: writers.map(writer => [
          ...Array(writer.acknowledgedCount).keys(),
        ]),
        storedIndexes: [
          await listFixIndexes(employee.user.unitId),
          await listFixIndexes(trackerId),
          await listMessageIndexes(),
        ],
        failures: new Set(writers.flatMap(writer => writer.failures)),
      };
    },
  };
}
