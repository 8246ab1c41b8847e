import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { AppContext } from '../app-context.ts';
import { SECOND_MS } from '../clock.ts';
import { createMetricsHandler } from '../metrics/metrics-handler.ts';
import { getMetrics } from '../metrics/metrics.ts';
import { ApiError } from './api-error.ts';
import { createApiRouter } from './api-router.ts';
import {
  createConsoleRouter,
  DEFAULT_CONSOLE_DIRECTORY,
} from './console-router.ts';
import { createErrorHandler } from './error-handler.ts';
import type { Route } from './route.ts';
import { createTlsGuard, type TransportPolicy } from './transport-policy.ts';

export interface HttpOptions {
  transportPolicy: TransportPolicy;
  consoleDirectory?: string;
  /** Without it, GET /metrics does not exist. */
  metricsToken?: string;
}

const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      baseUri: ["'none'"],
      connectSrc: ["'self'"],
      fontSrc: ["'self'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      scriptSrc: ["'self'"],
      // Mantine writes its theme variables into a <style> element.
      styleSrc: ["'self'", "'unsafe-inline'"],
      workerSrc: ["'self'"],
    },
  },
  // With no-referrer, browsers send "Origin: null", which fails the cookie's origin check.
  referrerPolicy: { policy: 'same-origin' },
});

const compressResponse = compression();

/** The middleware costs an upload a tenth of its time, although its response is too short to compress. */
const compressGetResponse: RequestHandler = (request, response, next) =>
  request.method === 'GET' ? compressResponse(request, response, next) : next();

/** Records the operation instead of the URL, because a query string can hold coordinates or an address. */
function createRequestRecorder(context: AppContext): RequestHandler {
  const { requestDuration } = getMetrics(context);
  return ({ method }, response, next) => {
    const startTimeMs = performance.now();
    response.on('finish', () => {
      const operationId = response.locals.operationId as string | undefined;
      const status = response.statusCode;
      const durationMs = performance.now() - startTimeMs;
      requestDuration.observe(
        { operation: operationId ?? 'other', status },
        durationMs / SECOND_MS,
      );
      context.logger.info(
        { method, operationId, status, durationMs: Math.round(durationMs) },
        'request completed',
      );
    });
    next();
  };
}

export function createExpressApp(
  context: AppContext,
  routes: Route[],
  {
    transportPolicy,
    metricsToken,
    consoleDirectory = DEFAULT_CONSOLE_DIRECTORY,
  }: HttpOptions,
): Express {
  const assertTls = createTlsGuard(transportPolicy);
  const app = express();
  app.set('trust proxy', transportPolicy.trustProxy ?? false);
  app.set('etag', false);
  app.use(createRequestRecorder(context));
  app.use(setSecurityHeaders);
  app.use((request, _response, next) => {
    assertTls(request);
    next();
  });
  app.use(compressGetResponse);
  app.use(createApiRouter(context, routes));
  if (metricsToken !== undefined) {
    app.get('/metrics', createMetricsHandler(context, metricsToken));
  }
  app.use('/console', createConsoleRouter(consoleDirectory));
  app.get('/', (_request, response) => response.redirect('/console/'));
  app.use(request => {
    throw new ApiError(
      404,
      'routeNotFound',
      `No route matches ${request.method} ${request.path}`,
    );
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
