import type { Feature } from '../../feature.js';
import { handleJob } from '../../jobs/job.js';
import { setUpStarJob } from '../users/jobs.js';

export const fanGroupsFeature: Feature = {
  jobs: [handleJob(setUpStarJob, () => Promise.resolve())],
};
