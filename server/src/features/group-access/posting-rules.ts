import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { AppError } from '../../http/errors.js';
import type { RateLimit } from '../../http/rate-limit.js';
import { addMilliseconds, DAY_MS, SECOND_MS } from '../../lib/time.js';
import { toSearchName } from '../users/search-name.js';
import { requireGroupReader, type GroupAccess, type Viewer } from './access.js';

export const REACTION_RATE_LIMIT: RateLimit = {
  name: 'reactions',
  maxCount: 120,
  windowSeconds: 60,
};
export const MAX_SLOW_MODE_SECONDS = 300;
const REPEAT_INTERVAL_SECONDS = 60;
/** Raid mode applies to those who joined after it started, or within this time before. */
const NEW_MEMBER_PERIOD_MS = DAY_MS;

interface RecentPost {
  text: string;
  createdAt: Date;
}

interface PostAttempt {
  author: Viewer;
  groupId: string;
  text: string;
  /** The author's posts of the same kind in the group, in any visibility. */
  listPostsSince: (since: Date) => Promise<RecentPost[]>;
}

/** Ignores case, accents, spacing and punctuation. Text without letters is compared as it is. */
const normalizePost = (text: string) => toSearchName(text).replaceAll(' ', '') || text;

function getRemainingSeconds(posts: RecentPost[], intervalSeconds: number): number {
  const latestTime = Math.max(0, ...posts.map((post) => post.createdAt.getTime()));
  return Math.ceil((latestTime - Date.now()) / SECOND_MS + intervalSeconds);
}

function assertNotThrottled({ group, role }: GroupAccess, text: string, posts: RecentPost[]): void {
  const slowModeDelay = getRemainingSeconds(posts, group.slowModeSeconds);
  if (role === 'member' && group.slowModeSeconds > 0 && slowModeDelay > 0) {
    throw new AppError(429, 'slow_mode', `slowModeSeconds is ${group.slowModeSeconds}`, {
      retryAfterSeconds: slowModeDelay,
    });
  }

  const normalizedText = normalizePost(text);
  const repeatedPosts = posts.filter((post) => normalizePost(post.text) === normalizedText);
  const repeatDelay = getRemainingSeconds(repeatedPosts, REPEAT_INTERVAL_SECONDS);
  if (text !== '' && repeatDelay > 0) {
    throw new AppError(
      429,
      'message_repeated',
      `text repeats a post of the last ${REPEAT_INTERVAL_SECONDS} seconds`,
      { retryAfterSeconds: repeatDelay },
    );
  }
}

export function isHeldByRaidMode({ group, joinedAt }: Omit<GroupAccess, 'role'>): boolean {
  if (!group.raidModeStartedAt || !joinedAt) return false;
  return joinedAt > addMilliseconds(group.raidModeStartedAt, -NEW_MEMBER_PERIOD_MS);
}

/** Serializes one author's posts, so that parallel requests cannot pass a throttle together. */
export function lockAuthorPosts(context: AppContext, authorId: string): Promise<void> {
  return lockId(context, `group_posts:${authorId}`);
}

/**
 * Enforces membership, mutes, slow mode and the repeat throttle. Returns whether raid mode holds
 * the post. Call it after `lockAuthorPosts`, in the transaction that saves the post.
 */
export async function checkPostingRules(
  context: AppContext,
  { author, groupId, text, listPostsSince }: PostAttempt,
): Promise<{ isHeld: boolean }> {
  const access = await requireGroupReader(context, author, groupId);
  if (access.role === 'staff') {
    throw new AppError(403, 'forbidden', `Staff user ${author.id} cannot post in a group`);
  }
  if (access.mutedUntil) {
    throw new AppError(403, 'group_muted', `User ${author.id} is muted in group ${groupId}`, {
      mutedUntil: access.mutedUntil,
    });
  }
  const since = addMilliseconds(new Date(), -MAX_SLOW_MODE_SECONDS * SECOND_MS);
  assertNotThrottled(access, text, await listPostsSince(since));
  return { isHeld: isHeldByRaidMode(access) };
}
