import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../db/pagination.js';
import { TERM_KINDS } from '../../db/schema/text-check.js';
import type { Feature } from '../../feature.js';
import { defineRoute } from '../../http/route.js';
import { userSummarySchema } from '../users/summary.js';
import { checkText } from './check-text.js';
import { createExemptTextSchema, textRuleSchema } from './schemas.js';
import {
  deleteTerm,
  getTextCheckSettings,
  listTerms,
  saveTerm,
  subscribeToTermChanges,
} from './terms.js';

const termKindSchema = z.enum(TERM_KINDS).meta({ id: 'TextTermKind' });

const termSchema = z
  .object({
    id: z.string(),
    kind: termKindSchema,
    text: z.string(),
    author: userSummarySchema,
    createdAt: z.date(),
  })
  .meta({ id: 'TextTerm' });

const verdictSchema = z
  .object({
    result: z.enum(['allow', 'warn', 'block']),
    rule: textRuleSchema.optional(),
    spans: z.array(z.object({ start: z.number(), end: z.number() }).meta({ id: 'TextSpan' })),
    score: z.number(),
  })
  .meta({ id: 'TextVerdict' });

export const textCheckFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/staff/terms',
      operationId: 'listTextTerms',
      access: 'staff',
      query: pageQuerySchema.extend({ kind: termKindSchema }),
      response: createPageSchema(termSchema).meta({ id: 'TextTermPage' }),
      handler: ({ context, query }) => listTerms(context, query),
    }),
    defineRoute({
      method: 'put',
      path: '/staff/terms',
      operationId: 'saveTextTerm',
      access: 'staff',
      body: z
        .object({
          kind: termKindSchema,
          text: createExemptTextSchema('configures the check; read by staff only', 60),
        })
        .meta({ id: 'TextTermInput' }),
      handler: ({ context, user, body }) => saveTerm(context, user.id, body),
    }),
    defineRoute({
      method: 'delete',
      path: '/staff/terms/:termId',
      operationId: 'deleteTextTerm',
      access: 'staff',
      params: z.object({ termId: z.uuid() }),
      handler: ({ context, user, params }) => deleteTerm(context, user.id, params.termId),
    }),
    defineRoute({
      method: 'post',
      path: '/staff/text-checks',
      operationId: 'previewTextCheck',
      access: 'staff',
      body: z
        .object({ text: createExemptTextSchema('a sample that is not stored', 2000) })
        .meta({ id: 'TextSample' }),
      response: verdictSchema,
      handler: async ({ context, body }) =>
        checkText(body.text, 'message', await getTextCheckSettings(context)),
    }),
  ],
  start(context) {
    const unsubscribe = subscribeToTermChanges(context);
    return Promise.resolve(() => Promise.resolve(unsubscribe()));
  },
};
