import { z } from 'zod';
import { defineJob } from '../../jobs/job.js';

const payloadSchema = z.object({ mediaId: z.uuid() });

export const processMediaJob = defineJob('process_media', payloadSchema);

/** Handled by the `review` feature, which updates the content that uses the upload. */
export const applyMediaDecisionJob = defineJob('apply_media_decision', payloadSchema);
