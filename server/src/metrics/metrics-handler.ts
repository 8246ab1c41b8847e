import type { RequestHandler } from 'express';
import { collectDefaultMetrics } from 'prom-client';
import type { AppContext } from '../app-context.ts';
import { assertToken } from '../auth/authenticator.ts';
import { readBearerToken } from '../auth/authorize-request.ts';
import { getMetrics } from './metrics.ts';

/** Serves this process's metrics, in Prometheus text format, to the bearer of `metricsToken`. */
export function createMetricsHandler(
  context: AppContext,
  metricsToken: string,
): RequestHandler {
  const { registry } = getMetrics(context);
  collectDefaultMetrics({ register: registry });
  return async (request, response) => {
    assertToken(readBearerToken(request), metricsToken);
    response
      .type(registry.contentType)
      .set('Cache-Control', 'no-store')
      .send(await registry.metrics());
  };
}
