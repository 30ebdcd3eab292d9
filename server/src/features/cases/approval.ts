import { z } from 'zod';
import { createCheckedTextSchema } from '../text-check/schemas.js';

/** A staff decision on a submission. The submitter reads `reason`. */
export const approvalInputSchema = z
  .discriminatedUnion('decision', [
    z.object({ decision: z.literal('approve') }),
    z.object({ decision: z.literal('reject'), reason: createCheckedTextSchema(300) }),
  ])
  .meta({ id: 'ApprovalInput' });
export type ApprovalInput = z.infer<typeof approvalInputSchema>;
