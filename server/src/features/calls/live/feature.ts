import { z } from 'zod';
import type { Feature } from '../../../feature.js';
import { MESSAGE_RATE_LIMIT } from '../../../http/rate-limit.js';
import { defineRoute } from '../../../http/route.js';
import { handleJob } from '../../../jobs/job.js';
import { addMinute, enterLobby, hangUp, promptNextTopic } from './actions.js';
import { liveCallChangedEvent, liveCallNotifications } from './events.js';
import { consentToPhoto, declinePhoto, takeCallPhoto, takeCallPhotoJob } from './photo.js';
import { getCallRecord, getLiveCall } from './queries.js';
import {
  callRecordSchema,
  extraMinutesInputSchema,
  liveCallSchema,
  lobbyInputSchema,
} from './schemas.js';
import { syncCall, syncCallJob } from './sync.js';

const participantRoute = { access: 'user', params: z.object({ slotId: z.uuid() }) } as const;

export const liveCallsFeature: Feature = {
  routes: [
    defineRoute({
      ...participantRoute,
      method: 'get',
      path: '/calls/:slotId/live',
      operationId: 'getLiveCall',
      response: liveCallSchema,
      handler: ({ context, user, params }) => getLiveCall(context, { ...params, userId: user.id }),
    }),
    defineRoute({
      ...participantRoute,
      method: 'get',
      path: '/calls/:slotId/record',
      operationId: 'getCallRecord',
      response: callRecordSchema,
      handler: ({ context, user, params }) =>
        getCallRecord(context, { ...params, userId: user.id }),
    }),
    defineRoute({
      ...participantRoute,
      method: 'post',
      path: '/calls/:slotId/lobby',
      operationId: 'enterCallLobby',
      body: lobbyInputSchema,
      handler: ({ context, user, params, body }) =>
        enterLobby(context, { ...params, userId: user.id }, body.timeZone),
    }),
    defineRoute({
      ...participantRoute,
      method: 'post',
      path: '/calls/:slotId/hang-up',
      operationId: 'hangUpCall',
      handler: ({ context, user, params }) => hangUp(context, { ...params, userId: user.id }),
    }),
    defineRoute({
      ...participantRoute,
      method: 'post',
      path: '/calls/:slotId/topic-prompts',
      operationId: 'promptNextTopic',
      rateLimit: MESSAGE_RATE_LIMIT,
      handler: ({ context, user, params }) =>
        promptNextTopic(context, { ...params, userId: user.id }),
    }),
    defineRoute({
      ...participantRoute,
      method: 'put',
      path: '/calls/:slotId/extra-minutes',
      operationId: 'addCallMinute',
      body: extraMinutesInputSchema,
      handler: ({ context, user, params, body }) =>
        addMinute(context, { ...params, userId: user.id }, body.extraMinutes),
    }),
    defineRoute({
      ...participantRoute,
      method: 'put',
      path: '/calls/:slotId/photo-consent',
      operationId: 'consentToCallPhoto',
      rateLimit: MESSAGE_RATE_LIMIT,
      handler: ({ context, user, params }) =>
        consentToPhoto(context, { ...params, userId: user.id }),
    }),
    defineRoute({
      ...participantRoute,
      method: 'delete',
      path: '/calls/:slotId/photo-consent',
      operationId: 'declineCallPhoto',
      handler: ({ context, user, params }) => declinePhoto(context, { ...params, userId: user.id }),
    }),
  ],
  jobs: [
    handleJob(syncCallJob, (context, { roomId }) => syncCall(context, roomId)),
    handleJob(takeCallPhotoJob, takeCallPhoto),
  ],
  events: [liveCallChangedEvent],
  notifications: liveCallNotifications,
};
