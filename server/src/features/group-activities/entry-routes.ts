import { MESSAGE_RATE_LIMIT } from '../../http/rate-limit.js';
import { defineRoute, type Route } from '../../http/route.js';
import { REACTION_RATE_LIMIT } from '../group-access/posting-rules.js';
import { deleteEntry, postEntry, setEntryLiked } from './entries.js';
import { listEntries } from './entry-queries.js';
import { getActivity } from './queries.js';
import {
  activityParamsSchema,
  entryInputSchema,
  entryLikeInputSchema,
  entryPageSchema,
  entryParamsSchema,
  entryQuerySchema,
  entrySchema,
} from './schemas.js';

export const entryRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/group-activities/:activityId/entries',
    operationId: 'listGroupEntries',
    access: 'user',
    params: activityParamsSchema,
    query: entryQuerySchema,
    response: entryPageSchema,
    async handler({ context, user, params, query }) {
      await getActivity(context, user, params.activityId);
      return listEntries(context, user, params.activityId, query);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/group-activities/:activityId/entries/:entryId',
    operationId: 'postGroupEntry',
    access: 'user',
    rateLimit: MESSAGE_RATE_LIMIT,
    params: entryParamsSchema,
    body: entryInputSchema,
    response: entrySchema,
    handler: ({ context, user, params, body, isTextHeld }) =>
      postEntry(context, user, { ...params, ...body, isTextHeld }),
  }),
  defineRoute({
    method: 'delete',
    path: '/group-activities/:activityId/entries/:entryId',
    operationId: 'deleteGroupEntry',
    access: 'user',
    params: entryParamsSchema,
    handler: ({ context, user, params }) => deleteEntry(context, user, params),
  }),
  defineRoute({
    method: 'put',
    path: '/group-activities/:activityId/entries/:entryId/like',
    operationId: 'setGroupEntryLiked',
    access: 'user',
    rateLimit: REACTION_RATE_LIMIT,
    params: entryParamsSchema,
    body: entryLikeInputSchema,
    handler: ({ context, user, params, body }) =>
      setEntryLiked(context, user, params, body.isLiked),
  }),
];
