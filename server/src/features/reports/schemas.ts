import { z } from 'zod';
import { REPORT_CATEGORIES } from '../../db/schema/cases.js';
import { createExemptTextSchema } from '../text-check/schemas.js';
import { contentTypeSchema } from '../visibility/schemas.js';

export const reportCategorySchema = z.enum(REPORT_CATEGORIES).meta({ id: 'ReportCategory' });

export const reportInputSchema = z
  .object({
    targetType: contentTypeSchema,
    targetId: z.uuid(),
    category: reportCategorySchema,
    note: createExemptTextSchema('read by staff only, and may quote the abuse', 500, 0).default(''),
  })
  .meta({ id: 'ReportInput' });
