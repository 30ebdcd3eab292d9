import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { auditionRounds } from '../../src/db/schema/auditions.js';
import { definePublicRoute, type Route } from '../../src/http/route.js';

export const auditionsDevRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/dev/auditions/:auditionId/rounds/:round/close',
    operationId: 'closeDevAuditionRound',
    params: z.object({ auditionId: z.uuid(), round: z.coerce.number().int() }),
    async handler({ context, params: { auditionId, round } }) {
      await context.db
        .update(auditionRounds)
        .set({ closesAt: new Date() })
        .where(and(eq(auditionRounds.auditionId, auditionId), eq(auditionRounds.round, round)));
    },
  }),
];
