import { z } from 'zod';
import { defineJob } from '../../jobs/job.js';

/** Enqueued when staff verify a star. Handled by `fan-groups`, which creates the star's group. */
export const setUpStarJob = defineJob('set_up_star', z.object({ starId: z.uuid() }));
