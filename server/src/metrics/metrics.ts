import { Counter, Gauge, Histogram, Registry } from 'prom-client';
import { defineSingleton } from '../app-context.ts';

/** No label identifies a company, user or unit. */
export const getMetrics = defineSingleton(({ pool }) => {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestDuration: new Histogram({
      name: 'crewlight_http_request_duration_seconds',
      help: 'Duration of HTTP requests.',
      labelNames: ['operation', 'status'],
      registers,
    }),
    ingestedRecords: new Counter({
      name: 'crewlight_ingested_records_total',
      help: 'Position records from phones and the gateway.',
      labelNames: ['outcome'],
      registers,
    }),
    jobRuns: new Counter({
      name: 'crewlight_job_runs_total',
      help: 'Finished runs of background jobs.',
      labelNames: ['name', 'outcome'],
      registers,
    }),
    connectedSockets: new Gauge({
      name: 'crewlight_connected_sockets',
      help: 'Authenticated sockets.',
      registers,
    }),
    poolClients: new Gauge({
      name: 'crewlight_database_pool_clients',
      help: 'Active and idle database connections, and callers waiting for one.',
      labelNames: ['state'],
      registers,
      collect() {
        this.set({ state: 'active' }, pool.totalCount - pool.idleCount);
        this.set({ state: 'idle' }, pool.idleCount);
        this.set({ state: 'waiting' }, pool.waitingCount);
      },
    }),
  };
});
