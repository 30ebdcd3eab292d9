import express, { type Express, type RequestHandler, type Router } from 'express';
import helmet from 'helmet';
import type { AppContext } from '../context.js';
import type { Feature } from '../feature.js';
import { requestDurations } from '../metrics.js';
import { createErrorHandler } from './error-handler.js';
import { AppError } from './errors.js';
import { buildOpenApiDocument } from './openapi.js';
import type { Route } from './route.js';

const MAX_BODY_BYTES = 128_000;

function mountRoute(router: Router, context: AppContext, route: Route): void {
  router[route.method](route.path, (request, response) => {
    const startTime = performance.now();
    // The app derives its offset from the server's clock from this header.
    response.setHeader('X-Server-Time', Date.now());
    // Only the operation is logged: URLs, headers and bodies carry tokens and user text.
    response.once('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      requestDurations.observe(
        { operation: route.operationId, status: response.statusCode },
        durationMs / 1000,
      );
      context.logger.info({
        operationId: route.operationId,
        status: response.statusCode,
        durationMs,
      });
    });
    return route.handleRequest(context, request, response);
  });
}

const getFirstSegment = (path: string) => path.split('/', 2)[1];

/** Express tests routes one by one, so they are grouped by the first segment of their path. */
function createDispatcher(context: AppContext, routes: Route[]): RequestHandler {
  const routers = new Map(routes.map(({ path }) => [getFirstSegment(path), express.Router()]));
  routers.forEach((router, segment) =>
    routes
      .filter(({ path }) => getFirstSegment(path) === segment)
      .forEach((route) => mountRoute(router, context, route)),
  );
  return (request, response, next) => {
    const router = routers.get(getFirstSegment(request.path));
    return router ? router(request, response, next) : next();
  };
}

export function createApp(
  context: AppContext,
  features: Record<string, Feature>,
  extraRouter?: Router,
): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(helmet());
  if (extraRouter) app.use(extraRouter);
  // Providers sign the exact bytes of a notification, so its body stays unparsed.
  app.use('/provider-notifications', express.text({ type: '*/*', limit: MAX_BODY_BYTES }));
  app.use('/delete-account', express.urlencoded({ limit: MAX_BODY_BYTES }));
  app.use(express.json({ limit: MAX_BODY_BYTES }));

  app.use(
    createDispatcher(
      context,
      Object.values(features).flatMap((feature) => feature.routes ?? []),
    ),
  );
  const openApiDocument = buildOpenApiDocument(features);
  app.get('/openapi.json', (_request, response) => response.json(openApiDocument));

  app.use((request) => {
    throw new AppError(404, 'not_found', `No operation matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
