import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.js';
import { defineRoute, type Route } from '../../http/route.js';
import { requireGroupReader } from '../group-access/access.js';
import { groupParamsSchema } from '../group-access/schemas.js';
import { listMutes, muteMember, unmuteMember, updateGroupSettings } from './controls.js';
import { getGroup, listGroups } from './group-queries.js';
import { joinGroup, leaveGroup, markGroupRead } from './membership.js';
import {
  groupPageSchema,
  groupQuerySchema,
  groupSchema,
  groupSettingsSchema,
  muteInputSchema,
  mutePageSchema,
} from './schemas.js';

const muteParamsSchema = groupParamsSchema.extend({ userId: z.uuid() });

export const groupRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/groups',
    operationId: 'listFanGroups',
    access: 'user',
    query: groupQuerySchema,
    response: groupPageSchema,
    handler: ({ context, user, query }) => listGroups(context, user, query),
  }),
  defineRoute({
    method: 'get',
    path: '/groups/:groupId',
    operationId: 'getFanGroup',
    access: 'user',
    params: groupParamsSchema,
    response: groupSchema,
    handler: ({ context, user, params }) => getGroup(context, user, params.groupId),
  }),
  defineRoute({
    method: 'patch',
    path: '/groups/:groupId',
    operationId: 'updateFanGroup',
    access: 'user',
    params: groupParamsSchema,
    body: groupSettingsSchema,
    response: groupSchema,
    async handler({ context, user, params, body }) {
      await updateGroupSettings(context, user, params.groupId, body);
      return getGroup(context, user, params.groupId);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/groups/:groupId/membership',
    operationId: 'joinFanGroup',
    access: 'user',
    params: groupParamsSchema,
    handler: ({ context, user, params }) => joinGroup(context, user, params.groupId),
  }),
  defineRoute({
    method: 'delete',
    path: '/groups/:groupId/membership',
    operationId: 'leaveFanGroup',
    access: 'user',
    params: groupParamsSchema,
    handler: ({ context, user, params }) => leaveGroup(context, user.id, params.groupId),
  }),
  defineRoute({
    method: 'put',
    path: '/groups/:groupId/read-marker',
    operationId: 'markFanGroupRead',
    access: 'user',
    params: groupParamsSchema,
    async handler({ context, user, params }) {
      await requireGroupReader(context, user, params.groupId);
      await markGroupRead(context, user.id, params.groupId);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/groups/:groupId/mutes',
    operationId: 'listGroupMutes',
    access: 'user',
    params: groupParamsSchema,
    query: pageQuerySchema,
    response: mutePageSchema,
    handler: ({ context, user, params, query }) => listMutes(context, user, params.groupId, query),
  }),
  defineRoute({
    method: 'put',
    path: '/groups/:groupId/mutes/:userId',
    operationId: 'muteGroupMember',
    access: 'user',
    params: muteParamsSchema,
    body: muteInputSchema,
    handler: ({ context, user, params, body }) =>
      muteMember(context, user, params, body.durationMinutes),
  }),
  defineRoute({
    method: 'delete',
    path: '/groups/:groupId/mutes/:userId',
    operationId: 'unmuteGroupMember',
    access: 'user',
    params: muteParamsSchema,
    handler: ({ context, user, params }) => unmuteMember(context, user, params),
  }),
];
