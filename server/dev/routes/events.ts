import type { Route } from '../../src/http/route.js';

export const eventsDevRoutes: Route[] = [];
