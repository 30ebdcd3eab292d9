import { fanGroups } from '../../db/schema/fan-groups.js';
import type { Feature } from '../../feature.js';
import { handleJob } from '../../jobs/job.js';
import { setUpStarJob } from '../users/jobs.js';

export const fanGroupsFeature: Feature = {
  jobs: [
    handleJob(setUpStarJob, ({ db }, { starId }) =>
      db.insert(fanGroups).values({ id: starId }).onConflictDoNothing(),
    ),
  ],
};
