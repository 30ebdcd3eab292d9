import cors from 'cors';
import express, { type Router } from 'express';
import type { AppContext } from '../../src/context.js';
import type { FakeProviders } from '../fakes/providers.js';
import { createAccountDevRoutes } from './accounts.js';
import { auditionsDevRoutes } from './auditions.js';
import { callsDevRoutes } from './calls.js';
import { eventsDevRoutes } from './events.js';
import { fanGroupsDevRoutes } from './fan-groups.js';
import { greetingsDevRoutes } from './greetings.js';
import { quizzesDevRoutes } from './quizzes.js';
import { shopDevRoutes } from './shop.js';
import { createPaymentDevRoutes } from './payments.js';
import { postsDevRoutes } from './posts.js';

/** Serves `/dev/*`, and lets the browser preview call the API from its own origin. */
export function createDevRouter(context: AppContext, providers: FakeProviders): Router {
  const routes = [
    ...createAccountDevRoutes(providers),
    ...createPaymentDevRoutes(providers),
    ...postsDevRoutes,
    ...callsDevRoutes,
    ...quizzesDevRoutes,
    ...fanGroupsDevRoutes,
    ...eventsDevRoutes,
    ...greetingsDevRoutes,
    ...shopDevRoutes,
    ...auditionsDevRoutes,
  ];
  const router = express
    .Router()
    .use(cors({ exposedHeaders: ['X-Server-Time'], maxAge: 7200 }))
    .use('/dev', express.json());
  for (const route of routes) {
    router[route.method](route.path, (request, response) =>
      route.handleRequest(context, request, response),
    );
  }
  return router;
}
