import type { AppContext } from '../../src/context.js';
import { users } from '../../src/db/schema/users.js';
import { runTransaction } from '../../src/db/transaction.js';
import { seedAds } from './ads.js';
import { seedAuditions } from './auditions.js';
import { seedCalls } from './calls.js';
import { seedEarnings } from './earnings.js';
import { seedFanGroups } from './fan-groups.js';
import { seedGreetings } from './greetings.js';
import { seedGroupActivities } from './group-activities.js';
import { seedLearningSessions } from './learning-sessions.js';
import { seedMeetups } from './meetups.js';
import { seedModeration } from './moderation.js';
import { seedOversight } from './oversight.js';
import { seedPeople } from './people.js';
import { seedPosts } from './posts.js';
import { seedQa } from './qa.js';
import { seedQuizzes } from './quizzes.js';
import { seedShop } from './shop.js';

const SEED_STEPS = [
  seedPosts,
  seedCalls,
  seedFanGroups,
  seedGroupActivities,
  seedQuizzes,
  seedLearningSessions,
  seedMeetups,
  seedGreetings,
  seedQa,
  seedShop,
  seedAuditions,
  seedAds,
  seedModeration,
  seedEarnings,
  seedOversight,
];

/** Fills an empty database with demo content, with times relative to now. */
export async function seedDatabase(context: AppContext): Promise<void> {
  if ((await context.db.$count(users)) > 0) return;
  await runTransaction(context, async (context) => {
    const people = await seedPeople(context);
    for (const seedStep of SEED_STEPS) await seedStep(context, people);
  });
}
