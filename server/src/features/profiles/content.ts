import { and, eq } from 'drizzle-orm';
import { starProfiles } from '../../db/schema/stars.js';
import { users } from '../../db/schema/users.js';
import type { ContentHandlers } from '../cases/content-handler.js';
import { applyPendingAvatar } from './service.js';

export const profileContentHandlers: ContentHandlers<'profile'> = {
  profile: {
    async findContent(context, id) {
      const [row] = await context.db
        .select({ user: users, star: starProfiles })
        .from(users)
        .leftJoin(
          starProfiles,
          and(eq(starProfiles.userId, users.id), eq(starProfiles.status, 'verified')),
        )
        .where(eq(users.id, id));
      return (
        row && {
          authorId: id,
          text: [row.user.displayName, row.star?.bio].filter(Boolean).join('\n'),
          mediaIds: row.user.avatarMediaId ? [row.user.avatarMediaId] : [],
          visibility: 'visible',
          path: row.star ? `/stars/${id}` : '/profile',
          audienceCount: row.star?.followerCount,
        }
      );
    },
    onMediaDecided: applyPendingAvatar,
  },
};
