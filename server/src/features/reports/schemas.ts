import { z } from 'zod';
import { reportCategorySchema } from '../cases/schemas.js';
import { createExemptTextSchema } from '../text-check/schemas.js';
import { contentTypeSchema } from '../visibility/schemas.js';

export const reportInputSchema = z
  .object({
    targetType: contentTypeSchema,
    targetId: z.uuid(),
    category: reportCategorySchema,
    note: createExemptTextSchema('read by staff only, and may quote the abuse', 500, 0).default(''),
  })
  .meta({ id: 'ReportInput' });
export type ReportInput = z.infer<typeof reportInputSchema>;
