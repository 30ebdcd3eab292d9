import { pageQuerySchema } from '../../db/pagination.js';
import { MESSAGE_RATE_LIMIT } from '../../http/rate-limit.js';
import { defineRoute, type Route } from '../../http/route.js';
import { requireGroupReader } from '../group-access/access.js';
import { REACTION_RATE_LIMIT } from '../group-access/posting-rules.js';
import { groupParamsSchema } from '../group-access/schemas.js';
import { getMessage, listMessages } from './message-queries.js';
import { deleteMessage, sendMessage } from './messages.js';
import { setReaction } from './reactions.js';
import {
  messageInputSchema,
  messagePageSchema,
  messageParamsSchema,
  messageSchema,
  reactionInputSchema,
} from './schemas.js';

export const messageRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/groups/:groupId/messages',
    operationId: 'listGroupMessages',
    access: 'user',
    params: groupParamsSchema,
    query: pageQuerySchema,
    response: messagePageSchema,
    async handler({ context, user, params, query }) {
      await requireGroupReader(context, user, params.groupId);
      return listMessages(context, user, params.groupId, query);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/groups/:groupId/messages/:messageId',
    operationId: 'getGroupMessage',
    access: 'user',
    params: messageParamsSchema,
    response: messageSchema,
    async handler({ context, user, params }) {
      await requireGroupReader(context, user, params.groupId);
      return getMessage(context, user, params);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/groups/:groupId/messages/:messageId',
    operationId: 'sendGroupMessage',
    access: 'user',
    rateLimit: MESSAGE_RATE_LIMIT,
    params: messageParamsSchema,
    body: messageInputSchema,
    response: messageSchema,
    handler: ({ context, user, params, body, isTextHeld }) =>
      sendMessage(context, user, { ...params, ...body, isTextHeld }),
  }),
  defineRoute({
    method: 'delete',
    path: '/groups/:groupId/messages/:messageId',
    operationId: 'deleteGroupMessage',
    access: 'user',
    params: messageParamsSchema,
    handler: ({ context, user, params }) => deleteMessage(context, user, params),
  }),
  defineRoute({
    method: 'put',
    path: '/groups/:groupId/messages/:messageId/reactions',
    operationId: 'setGroupReaction',
    access: 'user',
    rateLimit: REACTION_RATE_LIMIT,
    params: messageParamsSchema,
    body: reactionInputSchema,
    handler: ({ context, user, params, body }) => setReaction(context, user, params, body),
  }),
];
