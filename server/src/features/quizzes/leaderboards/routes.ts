import { pageQuerySchema } from '../../../db/pagination.js';
import { defineRoute, type Route } from '../../../http/route.js';
import { resolveBoard, resolvePeriod } from './board.js';
import { getPeriodRange, listEntries } from './entries.js';
import { listGroupRankings, listOwnGroups } from './groups.js';
import {
  boardPageQuerySchema,
  boardQuerySchema,
  groupPageSchema,
  groupRankingPageSchema,
  groupRankingQuerySchema,
  leaderboardPageSchema,
  periodQuerySchema,
  periodRangeSchema,
  standingSchema,
} from './schemas.js';
import { getStanding } from './standing.js';

export const leaderboardRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/quiz-leaderboard',
    operationId: 'listLeaderboardEntries',
    access: 'user',
    query: boardPageQuerySchema,
    response: leaderboardPageSchema,
    handler: async ({ context, user, query }) =>
      listEntries(context, user.id, await resolveBoard(context, user.id, query), query),
  }),
  defineRoute({
    method: 'get',
    path: '/quiz-leaderboard/standing',
    operationId: 'getQuizStanding',
    access: 'user',
    query: boardQuerySchema,
    response: standingSchema,
    handler: async ({ context, user, query }) =>
      getStanding(context, user.id, await resolveBoard(context, user.id, query)),
  }),
  defineRoute({
    method: 'get',
    path: '/quiz-leaderboard/period',
    operationId: 'getQuizPeriodRange',
    access: 'user',
    query: periodQuerySchema,
    response: periodRangeSchema,
    handler: ({ context, query }) => getPeriodRange(context, resolvePeriod(query)),
  }),
  defineRoute({
    method: 'get',
    path: '/quiz-leaderboard/own-groups',
    operationId: 'listOwnQuizGroups',
    access: 'user',
    query: pageQuerySchema,
    response: groupPageSchema,
    handler: ({ context, user, query }) => listOwnGroups(context, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/quiz-leaderboard/groups',
    operationId: 'listQuizGroupRankings',
    access: 'user',
    query: groupRankingQuerySchema,
    response: groupRankingPageSchema,
    handler: ({ context, user, query }) =>
      listGroupRankings(context, user.id, resolvePeriod(query), query),
  }),
];
